import { SORTS, type Sort } from "@local-job-map/core/rules/filters";
import { useStoredState } from "../../api/stored-state";
import { ChoiceGroup } from "../../ui/choice-group";
import { Rule, Stack } from "../../ui/layout";
import { List } from "../../ui/list";
import { AlertButton } from "../alerts/alert-button";
import { useMarks } from "../saved/marks";
import { JobListRow } from "./job-row";
import { ResultCount, useNoMatchAction } from "./result-count";
import { useFilters } from "./search/preferences";
import { useJobRows } from "./search/queries";
import { useStrings } from "./strings";

/** The map's results as rows. `quietWhenEmpty` is for beside the map, whose panel says it all. */
export function JobList({ quietWhenEmpty }: { quietWhenEmpty?: boolean }) {
  const t = useStrings();
  const [filters] = useFilters();
  const [sort, setSort] = useStoredState<Sort>("sort", "distance");
  const { rows, query } = useJobRows(filters, { sort });
  const marks = useMarks();
  const action = useNoMatchAction();
  const header = (
    <>
      <Stack gap={8} padX={16} padY={12}>
        <ResultCount>
          <AlertButton filters={filters} iconOnly />
        </ResultCount>
        <ChoiceGroup
          label={t("sort")}
          hideLabel
          layout="segments"
          options={SORTS.map((value) => ({ value, label: t(value) }))}
          value={sort}
          onChange={setSort}
        />
      </Stack>
      <Rule heavy />
    </>
  );
  return (
    <List
      query={query}
      items={rows}
      keyOf={({ id }) => id}
      renderItem={(job) => <JobListRow job={job} marks={marks} />}
      header={header}
      empty={quietWhenEmpty ? undefined : { icon: "search", title: t("noMatch"), action }}
    />
  );
}
