import type { JobRow } from "@local-job-map/core/contract/jobs";
import { useFormat } from "../../i18n/format";
import { useGo } from "../../navigation/routes";
import { Icon } from "../../ui/icon";
import { Row, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/list-row";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import type { Marks } from "../saved/marks";
import { MODE_ICONS, useLastVisit, useTravelMode } from "./search/preferences";
import { useStrings } from "./strings";

/** Pay first, then the job and who offers it. */
export function JobFacts({ job, marks, large }: { job: JobRow; marks: Marks; large?: boolean }) {
  const t = useStrings();
  const [isNew, applied] = [job.liveAt > useLastVisit(), marks.applied.has(job.id)];
  return (
    <Stack gap={0}>
      <Row wrap>
        <Text variant={large ? "title" : "heading"}>{useFormat().pay(job)}</Text>
        {applied ? (
          <Tag label={t("applied")} tone="good" icon="check" />
        ) : (
          isNew && <Tag label={t("new")} tone="accent" />
        )}
        {!large && marks.saved.has(job.id) && <Icon name="bookmark" size={16} filled label={t("saved")} />}
      </Row>
      <Text variant={large ? "strong" : "body"}>{job.title}</Text>
      <Text variant="small" color="muted">
        {job.employerName} · {job.city}
      </Text>
    </Stack>
  );
}

/** Minutes by the seeker's own mode, and the distance. */
export function Trip({ job: { minutes, approximate, distanceMiles } }: { job: JobRow }) {
  const t = useStrings();
  const format = useFormat();
  const [mode] = useTravelMode();
  const about = approximate || mode === "transit" ? "≈ " : "";
  return minutes === null ? (
    <>
      <Text variant="strong">{format.miles(distanceMiles)}</Text>
      <Text variant="small" color="muted">
        {t("areaOnly")}
      </Text>
    </>
  ) : (
    <>
      <Row gap={4}>
        <Icon name={MODE_ICONS[mode]} color="accent" label={t(mode)} />
        <Text variant="strong" color="accent">
          {about + format.minutes(minutes)}
        </Text>
      </Row>
      <Text variant="small" color="muted">
        {format.miles(distanceMiles)}
      </Text>
    </>
  );
}

export function JobListRow({ job, marks, onOpen }: { job: JobRow; marks: Marks; onOpen?(): void }) {
  const go = useGo();
  function open() {
    onOpen?.();
    go.to("Job", { id: job.id });
  }
  return (
    <ListRow onPress={open} trailing={<Trip job={job} />}>
      <JobFacts job={job} marks={marks} />
    </ListRow>
  );
}
