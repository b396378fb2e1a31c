import type { Application } from "@local-job-map/core/contract/applications";
import { STATUS_NAMES } from "@local-job-map/core/rules/application-status";
import { usePhrase } from "../../i18n/language";
import { Badge } from "../../ui/badge";
import { Row } from "../../ui/layout";
import { Tag } from "../../ui/tag";
import { useStrings } from "./strings";

type Standing = Pick<Application, "status" | "outcome"> & { unread?: number; forEmployer?: boolean };

export function StatusTags({ status, outcome, unread = 0, forEmployer }: Standing) {
  const t = useStrings();
  const phrase = usePhrase();
  const isNew = forEmployer && status === "sent";
  return (
    <Row wrap justify="end" gap={4}>
      {unread > 0 && !isNew && <Badge count={unread} label={t("unread", { count: unread })} />}
      <Tag
        label={isNew ? t("new") : phrase(STATUS_NAMES[status])}
        tone={isNew || (status === "replied" && !forEmployer) ? "accent" : "neutral"}
      />
      {outcome && <Tag label={phrase(STATUS_NAMES[outcome])} tone={outcome === "hired" ? "good" : "neutral"} />}
    </Row>
  );
}
