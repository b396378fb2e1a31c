import { useState } from "react";
import type { OutputOf } from "../../api/procedures";
import { useRead } from "../../api/reads";
import { useGo, useParams } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { ListRow } from "../../ui/list-row";
import { QueryWait } from "../../ui/query-state";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Heading, Text } from "../../ui/text";
import { toast } from "../../ui/toast";
import { Bubble } from "../messages/bubble";
import { useStrings as useReportStrings } from "../reports/strings";
import { NOT_KEPT, useStaffWrite } from "./queries";
import { ReasonSheet, type Sanction } from "./reason-sheet";
import { useStrings } from "./strings";

export function ReportScreen() {
  const read = useRead("reports.get", { id: useParams("Report").id }, { ...NOT_KEPT, once: true });
  if (read.data) return <Report report={read.data} />;
  return (
    <Screen>
      <QueryWait query={read} shape="page" />
    </Screen>
  );
}

function Report({ report }: { report: OutputOf<"reports.get"> }) {
  const [t, reasons] = [useStrings(), useReportStrings()];
  const go = useGo();
  const [sanction, setSanction] = useState<Sanction>();
  const dismissal = useStaffWrite("reports.dismiss");
  const { id, postingId, title, employerName, reason, details, messages, reportedUserId, reportedName, reportedRole } =
    report;

  function dismiss() {
    dismissal.mutate(
      { id },
      {
        onSuccess() {
          toast(t("dismissReportDone"), { tone: "good" });
          go.back();
        },
      },
    );
  }
  const footer = (
    <>
      <Banner tone="bad" text={dismissal.error?.message} />
      <Button label={t("dismissReport")} busy={dismissal.isPending} onPress={dismiss} />
    </>
  );
  return (
    <Screen footer={footer} gap={20}>
      <Heading variant="title">{reasons(reason)}</Heading>
      {details !== "" && <Text>{details}</Text>}
      <Section title={t("posting")} gap={0}>
        <ListRow title={title} detail={employerName} onPress={() => go.to("Review", { id: postingId })} />
      </Section>
      {messages.length > 0 && (
        <Section title={t("conversation")} gap={12}>
          {messages.map((message) => (
            <Bubble key={message.id} message={message} own={message.sender === "employer"} author={t(message.sender)} />
          ))}
        </Section>
      )}
      <Section title={t("moreActions")} hint={t("reported", { name: reportedName || t("deleted") })} gap={8}>
        {reportedRole === "employer" && (
          <Button variant="danger" label={t("remove")} onPress={() => setSanction({ action: "remove", postingId })} />
        )}
        <Button
          variant="danger"
          label={t("suspend")}
          onPress={() => setSanction({ action: "suspend", userId: reportedUserId })}
        />
      </Section>
      {sanction && <ReasonSheet sanction={sanction} onClose={() => setSanction(undefined)} onDone={go.back} />}
    </Screen>
  );
}
