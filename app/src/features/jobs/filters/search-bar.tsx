import { MAX_SEARCH_LENGTH } from "@local-job-map/core/contract/filters";
import type { Filters } from "@local-job-map/core/rules/filters";
import { NO_EXPERIENCE } from "@local-job-map/core/rules/job-wording";
import { useEffect, useState } from "react";
import { useLanguage } from "../../../i18n/language";
import { useGo } from "../../../navigation/routes";
import { Chip, ChipBar } from "../../../ui/chip";
import { IconButton } from "../../../ui/icon-button";
import { Row, Stack } from "../../../ui/layout";
import { Sheet } from "../../../ui/sheet";
import { TextField } from "../../../ui/text-field";
import { MODE_ICONS, useFilters, useTravelMode } from "../search/preferences";
import { useStrings } from "../strings";
import {
  CategoryControl,
  CommuteControl,
  type ControlProps,
  DistanceControl,
  HoursControl,
  PayControl,
} from "./controls";
import { useDescribeFilters } from "./describe";
import { ShowButton } from "./show-button";

const CONTROLS = {
  commute: CommuteControl,
  pay: PayControl,
  categories: CategoryControl,
  hours: HoursControl,
  maxMiles: DistanceControl,
};
type Part = keyof typeof CONTROLS;

/** The search field and the chips. A chip opens its own control, and changes show at once. */
export function SearchBar({ floating }: { floating?: boolean }) {
  const t = useStrings();
  const go = useGo();
  const language = useLanguage();
  const [filters, setFilters] = useFilters();
  const [mode] = useTravelMode();
  const [open, setOpen] = useState<Part>();
  const described = useDescribeFilters()(filters);
  const change = (changes: Filters) => setFilters({ ...filters, ...changes });
  const Control = open && CONTROLS[open];
  const setCount = Object.values({ ...described, text: "" }).filter(Boolean).length;
  const close = () => setOpen(undefined);

  return (
    <Stack gap={0} style={{ paddingTop: 12, pointerEvents: "box-none" }}>
      <Row padX={16} style={{ pointerEvents: "box-none" }}>
        <Stack grow>
          <WordSearch {...{ filters, change, floating }} />
        </Stack>
        <Chip
          icon="sliders-horizontal"
          label={setCount > 0 ? String(setCount) : t("filters")}
          aria-label={setCount > 0 ? t("filtersSet", { count: setCount }) : t("filters")}
          selected={setCount > 0}
          floating={floating}
          onPress={() => go.to("Filters")}
        />
      </Row>
      <ChipBar>
        {(Object.keys(CONTROLS) as Part[]).map((part) => (
          <Chip
            key={part}
            label={described[part] || t(part)}
            icon={part === "commute" ? MODE_ICONS[mode] : undefined}
            trailingIcon="chevron-down"
            selected={described[part] !== ""}
            floating={floating}
            onPress={() => setOpen(part)}
          />
        ))}
        <Chip
          role="checkbox"
          label={NO_EXPERIENCE[language]}
          selected={filters.noExperience}
          floating={floating}
          onPress={() => change({ noExperience: !filters.noExperience })}
        />
      </ChipBar>
      {Control && (
        <Sheet
          visible
          title={t(open)}
          onClose={close}
          footer={
            <Row>
              <ShowButton filters={filters} onPress={close} />
            </Row>
          }
        >
          <Control filters={filters} change={change} />
        </Sheet>
      )}
    </Stack>
  );
}

/** Searches on Enter, since half a word matches nothing and would empty the map. */
function WordSearch({ filters: { text = "" }, change, floating }: ControlProps & { floating?: boolean }) {
  const t = useStrings();
  const [typed, setTyped] = useState(text);
  useEffect(() => setTyped(text), [text]);
  function search(words: string) {
    setTyped(words);
    change({ text: words.trim() });
  }
  return (
    <TextField
      label={t("search")}
      hideLabel
      kind="search"
      icon="search"
      placeholder={t("search")}
      floating={floating}
      value={typed}
      onChange={(next) => (next ? setTyped(next.slice(0, MAX_SEARCH_LENGTH)) : search(""))}
      onSubmit={() => search(typed)}
      trailing={typed !== "" && <IconButton icon="x" label={t("clearSearch")} onPress={() => search("")} />}
    />
  );
}
