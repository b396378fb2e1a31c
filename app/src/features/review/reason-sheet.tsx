import { MAX_REASON_LENGTH, Reason } from "@local-job-map/core/contract/review";
import * as v from "valibot";
import { useSchemaForm } from "../../ui/form";
import { FormFooter } from "../../ui/form-footer";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { toast } from "../../ui/toast";
import { useStaffWrite } from "./queries";
import { useStrings } from "./strings";

const ReasonForm = v.object({ reason: Reason });

export type Sanction =
  | { action: "reject"; postingId: string; version: number }
  | { action: "remove"; postingId: string }
  | { action: "withdrawTrust" | "suspend" | "restore"; userId: string };

interface ReasonSheetProps {
  sanction: Sanction;
  onClose(): void;
  onDone?(): void;
}

/** Asks why, says what will follow, and does it. */
export function ReasonSheet({ sanction, onClose, onDone }: ReasonSheetProps) {
  const t = useStrings();
  const [decide, remove] = [useStaffWrite("reviews.decide"), useStaffWrite("reviews.remove")];
  const [distrust, suspend] = [useStaffWrite("reviews.withdrawTrust"), useStaffWrite("reviews.suspend")];
  const { action } = sanction;

  function carryOut(reason: string) {
    if (sanction.action === "reject") return decide.mutateAsync({ ...sanction, decision: "reject", reason });
    if (sanction.action === "remove") return remove.mutateAsync({ ...sanction, reason });
    if (action === "withdrawTrust") return distrust.mutateAsync({ ...sanction, reason });
    return suspend.mutateAsync({ ...sanction, suspended: action === "suspend", reason });
  }
  const form = useSchemaForm(ReasonForm, {
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await carryOut(reason);
      toast(t(`${action}Done`), { tone: "good" });
      onClose();
      onDone?.();
    },
  });
  return (
    <Sheet title={t(action)} onClose={onClose} footer={<FormFooter form={form} label={t(action)} />}>
      <TextField
        label={t("reason")}
        hint={t(`${action}Effect`)}
        lines={3}
        limit={MAX_REASON_LENGTH}
        {...form.field("reason")}
      />
    </Sheet>
  );
}
