import type { Interview, Thread } from "@local-job-map/core/contract/applications";
import { useState } from "react";
import { useWrite } from "../../api/writes";
import { useLanguage } from "../../i18n/language";
import { saveFile } from "../../platform/files";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { ChoiceGroup } from "../../ui/choice-group";
import { Plate } from "../../ui/layout";
import { Heading, Text } from "../../ui/text";
import { useSides, useThreadWrite } from "./queries";
import { useStrings } from "./strings";

/** Times are on the clock of the job's location, and say so. */
const WHEN = {
  weekday: "short",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
  timeZoneName: "short",
} as const;

export function InterviewCard({ thread, interview }: { thread: Thread; interview: Interview }) {
  const t = useStrings();
  const { mine, otherName } = useSides(thread);
  const language = useLanguage();
  const [time, setTime] = useState<number>();
  const pick = useThreadWrite("interviews.pick");
  const calendar = useWrite("interviews.calendar");
  const { place, times, chosenTime, timeZone } = interview;
  const when = (moment: number) => new Date(moment).toLocaleString(`${language}-US`, { ...WHEN, timeZone });
  const ahead = times.filter((moment) => moment > Date.now());
  const applicationId = thread.id;
  const download = () =>
    calendar.mutate(
      { applicationId },
      { onSuccess: ({ ics }) => saveFile({ name: "interview.ics", type: "text/calendar", content: ics }) },
    );

  function body() {
    if (chosenTime) {
      return (
        <>
          <Text variant="strong">{when(chosenTime)}</Text>
          <Button
            variant="secondary"
            icon="calendar-check"
            label={t("calendar")}
            busy={calendar.isPending}
            onPress={download}
          />
        </>
      );
    }
    if (ahead.length === 0) return <Text color="muted">{t("timesPassed")}</Text>;
    if (mine === "employer") {
      return (
        <>
          <Text variant="strong">{ahead.map(when).join("\n")}</Text>
          <Text variant="small" color="muted">
            {t("waiting", { name: otherName })}
          </Text>
        </>
      );
    }
    return (
      <>
        <ChoiceGroup
          label={t("pickTime")}
          layout="rows"
          options={ahead.map((value) => ({ value, label: when(value) }))}
          value={time}
          onChange={setTime}
        />
        <Button
          label={t("book")}
          disabled={!time}
          busy={pick.isPending}
          onPress={() => time && pick.mutate({ applicationId, time })}
        />
      </>
    );
  }
  return (
    <Plate>
      <Heading>{t(chosenTime ? "interviewBooked" : "interviewOffered")}</Heading>
      <Text selectable>{place}</Text>
      {body()}
      <Banner tone="bad" text={(pick.error ?? calendar.error)?.message} />
    </Plate>
  );
}
