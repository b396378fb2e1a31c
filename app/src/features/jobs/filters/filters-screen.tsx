import type { Filters } from "@local-job-map/core/rules/filters";
import { useMemo, useState } from "react";
import { useGo } from "../../../navigation/routes";
import { Button } from "../../../ui/button";
import { Row, Rule } from "../../../ui/layout";
import { Screen } from "../../../ui/screen";
import { AlertButton } from "../../alerts/alert-button";
import { tidy, useFilters, useHome } from "../search/preferences";
import { useStrings } from "../strings";
import {
  CategoryControl,
  CommuteControl,
  DistanceControl,
  ExperienceControl,
  HoursControl,
  PayControl,
} from "./controls";
import { ShowButton } from "./show-button";

export function FiltersScreen() {
  const t = useStrings();
  const go = useGo();
  const [applied, setFilters] = useFilters();
  const [draft, setDraft] = useState(applied);
  // The pay field holds its own half-typed text, which a new key clears.
  const [resets, setResets] = useState(0);
  const radiusMiles = useHome()?.radiusMiles;
  const filters = useMemo(() => tidy(draft, radiusMiles), [draft, radiusMiles]);
  const control = { filters, change: (changes: Filters) => setDraft({ ...filters, ...changes }) };

  function reset() {
    setDraft({});
    setFilters(undefined);
    setResets(resets + 1);
  }
  function apply() {
    setFilters(filters);
    go.back();
  }
  const footer = (
    <Row>
      <Button variant="secondary" label={t("reset")} onPress={reset} />
      <ShowButton filters={filters} onPress={apply} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <CommuteControl {...control} />
      <DistanceControl {...control} />
      <Rule heavy />
      <PayControl key={resets} {...control} />
      <Rule heavy />
      <CategoryControl {...control} />
      <HoursControl {...control} />
      <ExperienceControl {...control} />
      <Rule heavy />
      <AlertButton filters={filters} />
    </Screen>
  );
}
