import type { Bbox } from "@local-job-map/core/rules/distance";
import { useGo } from "../../../navigation/routes";
import { Button } from "../../../ui/button";
import { IconButton } from "../../../ui/icon-button";
import { Row, Stack } from "../../../ui/layout";
import { Press } from "../../../ui/press";
import { QueryWait } from "../../../ui/query-state";
import { Sheet } from "../../../ui/sheet";
import { Skeleton } from "../../../ui/skeleton";
import { Text } from "../../../ui/text";
import { useMarks, useSetSaved } from "../../saved/marks";
import { JobFacts, JobListRow, Trip } from "../job-row";
import { useFilters } from "../search/preferences";
import { useJobRows } from "../search/queries";
import { useStrings } from "../strings";

/** A tapped pin, or a tapped cluster whose jobs share an address. */
export interface Selection {
  id: string;
  bbox: Bbox;
  count: number;
}

interface SelectionProps {
  selection: Selection;
  onClose(): void;
}

export function JobCard({ selection, onClose }: SelectionProps) {
  const t = useStrings();
  const go = useGo();
  const marks = useMarks();
  const setSaved = useSetSaved();
  const { rows, query } = useJobRows(useFilters()[0], { bbox: selection.bbox });
  const job = rows?.find(({ id }) => id === selection.id);
  const saved = marks.saved.has(selection.id);
  const absence = rows ? t("closed") : query?.error?.message;
  return (
    <Row gap={0} align="start">
      {job ? (
        <Press onPress={() => go.to("Job", { id: job.id })} style={{ flex: 1, gap: 8 }}>
          <JobFacts job={job} marks={marks} large />
          <Row>
            <Trip job={job} />
          </Row>
        </Press>
      ) : (
        <Stack grow>{absence ? <Text role="alert">{absence}</Text> : <Skeleton rows={1} />}</Stack>
      )}
      <Stack gap={8}>
        <IconButton icon="x" label={t("close")} onPress={onClose} />
        {job && (
          <IconButton
            icon="bookmark"
            filled={saved}
            label={t(saved ? "unsave" : "save")}
            onPress={() => setSaved(job.id, !saved, { ...job, open: true })}
          />
        )}
      </Stack>
    </Row>
  );
}

export function JobsHere({ selection: { bbox, count }, onClose }: SelectionProps) {
  const t = useStrings();
  const marks = useMarks();
  const { rows, query } = useJobRows(useFilters()[0], { bbox, sort: "pay" });
  return (
    <Sheet visible title={t("here", { count })} onClose={onClose} gap={0}>
      {rows?.map((job) => <JobListRow key={job.id} job={job} marks={marks} onOpen={onClose} />) ??
        (query && <QueryWait query={query} />)}
      {query?.hasNextPage && (
        <Button variant="quiet" label={t("more")} busy={query.isFetchingNextPage} onPress={query.loadMore} />
      )}
    </Sheet>
  );
}
