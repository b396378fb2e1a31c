import { REPORT_FIELDS, REPORT_REASONS } from "@local-job-map/core/contract/reports";
import { MAX_REASON_LENGTH } from "@local-job-map/core/contract/review";
import * as v from "valibot";
import { useWrite } from "../../api/writes";
import { Banner } from "../../ui/banner";
import { ChoiceGroup } from "../../ui/choice-group";
import { useSchemaForm } from "../../ui/form";
import { FormFooter } from "../../ui/form-footer";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";

const ReportForm = v.object(REPORT_FIELDS);

interface ReportSheetProps {
  about: { postingId: string } | { applicationId: string };
  visible: boolean;
  onClose(): void;
}

export function ReportSheet({ about, visible, onClose }: ReportSheetProps) {
  const t = useStrings();
  const report = useWrite("reports.create");
  const isThread = "applicationId" in about;
  const form = useSchemaForm(ReportForm, {
    defaultValues: { details: "" },
    async onSubmit(why) {
      await report.mutateAsync({ ...about, ...why });
      toast(t("thanks"), { tone: "good" });
      onClose();
    },
  });
  return (
    <Sheet
      visible={visible}
      title={t(isThread ? "reportThread" : "reportJob")}
      onClose={onClose}
      footer={<FormFooter form={form} label={t("send")} />}
    >
      <ChoiceGroup
        label={t("why")}
        layout="rows"
        options={REPORT_REASONS.map((value) => ({ value, label: t(value) }))}
        {...form.field("reason")}
      />
      <TextField
        label={t("details")}
        lines={3}
        limit={MAX_REASON_LENGTH}
        {...form.field("details", { optional: true })}
      />
      {isThread && <Banner tone="neutral" text={t("staffWillRead")} />}
    </Sheet>
  );
}
