import type { Dossier } from "@local-job-map/core/contract/review";
import { addressOf } from "@local-job-map/core/rules/job-wording";
import { APPROVALS_FOR_TRUST } from "@local-job-map/core/rules/posting-status";
import { useFormat } from "../../i18n/format";
import { Row, Stack } from "../../ui/layout";
import { Section } from "../../ui/section";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { ActionRow } from "./action-row";
import { useStrings } from "./strings";

export function EmployerDetails({ dossier: { employer, employerName, location, history } }: { dossier: Dossier }) {
  const t = useStrings();
  const { name, email, createdAt, trusted, suspended, approvedCount } = employer;
  return (
    <>
      <Section title={t("employer")} gap={8}>
        <Stack gap={0}>
          <Text variant="strong">{employerName || t("deleted")}</Text>
          <Text selectable>{addressOf(location, "en")}</Text>
          <Text selectable>{[name, email].filter(Boolean).join(" · ")}</Text>
          <Text color="muted">{t("joined", { date: useFormat().date(createdAt) })}</Text>
        </Stack>
        <Row wrap>
          <Tag
            tone={trusted ? "good" : "neutral"}
            label={trusted ? t("trusted") : t("approvals", { approved: approvedCount, needed: APPROVALS_FOR_TRUST })}
          />
          {suspended && <Tag tone="bad" label={t("suspended")} />}
        </Row>
      </Section>
      <Section title={t("history")} hint={history.length === 0 ? t("noHistory") : undefined} gap={0}>
        {history.map((action) => (
          <ActionRow key={action.id} entry={action} />
        ))}
      </Section>
    </>
  );
}
