import { MAX_MESSAGE_LENGTH, MessageText, type Thread } from "@local-job-map/core/contract/applications";
import { MAX_INTERVIEW_TIMES, OFFER_FIELDS } from "@local-job-map/core/contract/interviews";
import { addDays, dateIn } from "@local-job-map/core/rules/calendar";
import * as v from "valibot";
import { useFormat } from "../../i18n/format";
import { Button } from "../../ui/button";
import { ChoiceGroup } from "../../ui/choice-group";
import { DateTimeField } from "../../ui/date-time-field";
import { useSchemaForm } from "../../ui/form";
import { FormFooter } from "../../ui/form-footer";
import { Row } from "../../ui/layout";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { useSides, useThreadWrite } from "./queries";
import { useStrings } from "./strings";

const OfferForm = v.object(OFFER_FIELDS);
const DecisionForm = v.object({ message: MessageText });
const LENGTHS = [15, 30, 60];
const DAYS_AHEAD = 90;

interface SheetProps {
  thread: Thread;
  onClose(): void;
}

export function OfferSheet({ thread, onClose }: SheetProps) {
  const t = useStrings();
  const format = useFormat();
  const offer = useThreadWrite("interviews.offer");
  const today = dateIn(thread.timeZone, Date.now());
  const dayAfter = (time: string) => addDays(time.slice(0, 10), 1) + time.slice(10);
  const form = useSchemaForm(OfferForm, {
    defaultValues: {
      place: thread.interview?.place ?? thread.address ?? "",
      times: [dayAfter(`${today}T10:00`)],
      minutes: 30,
    },
    async onSubmit(fields) {
      await offer.mutateAsync({ applicationId: thread.id, ...fields });
      onClose();
    },
  });
  const { times } = form.values;
  return (
    <Sheet title={t("offer")} onClose={onClose} footer={<FormFooter form={form} label={t("sendOffer")} />}>
      <TextField label={t("place")} hint={t("placeHint")} {...form.field("place")} />
      {[...times.keys()].map((index) => (
        <DateTimeField
          key={index}
          label={t("time", { number: index + 1 })}
          min={today}
          max={addDays(today, DAYS_AHEAD)}
          {...form.field(`times.${index}`)}
        />
      ))}
      <Row wrap>
        {times.length < MAX_INTERVIEW_TIMES && (
          <Button
            compact
            variant="quiet"
            icon="plus"
            label={t("addTime")}
            onPress={() => form.set("times", [...times, ...times.slice(-1).map(dayAfter)])}
          />
        )}
        {times.length > 1 && (
          <Button
            compact
            variant="quiet"
            icon="minus"
            label={t("removeTime")}
            onPress={() => form.set("times", times.slice(0, -1))}
          />
        )}
      </Row>
      <ChoiceGroup
        label={t("length")}
        layout="segments"
        options={LENGTHS.map((value) => ({ value, label: format.minutes(value) }))}
        {...form.field("minutes")}
      />
    </Sheet>
  );
}

export function DecisionSheet({ thread, outcome, onClose }: SheetProps & { outcome: "hired" | "declined" }) {
  const t = useStrings();
  const { otherName } = useSides(thread);
  const decide = useThreadWrite("applications.decide");
  const form = useSchemaForm(DecisionForm, {
    defaultValues: { message: t(`${outcome}Text`) },
    async onSubmit({ message }) {
      await decide.mutateAsync({ id: thread.id, outcome, message });
      onClose();
    },
  });
  const label = t(outcome === "hired" ? "hire" : "decline");
  return (
    <Sheet title={label} onClose={onClose} footer={<FormFooter form={form} label={label} />}>
      <TextField
        label={t("messageTo", { name: otherName })}
        lines={4}
        limit={MAX_MESSAGE_LENGTH}
        {...form.field("message")}
      />
    </Sheet>
  );
}
