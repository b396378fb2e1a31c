import { Dollars } from "@local-job-map/core/contract/fields";
import type { Filters } from "@local-job-map/core/rules/filters";
import { CATEGORIES, EMPLOYMENT_TYPES, SHIFTS } from "@local-job-map/core/rules/job-terms";
import { NO_EXPERIENCE } from "@local-job-map/core/rules/job-wording";
import { PAY_TYPES, type PayUnit } from "@local-job-map/core/rules/pay";
import { TRAVEL_MODES, type TravelMode } from "@local-job-map/core/rules/travel";
import { useState } from "react";
import * as v from "valibot";
import { useFormat } from "../../../i18n/format";
import { useLanguage } from "../../../i18n/language";
import { ChoiceGroup, MultiChoiceGroup } from "../../../ui/choice-group";
import { Slider } from "../../../ui/slider";
import { Switch } from "../../../ui/switch";
import { TextField } from "../../../ui/text-field";
import { useTermOptions } from "../../job-text/term-options";
import { MODE_ICONS, useHome, useTravelMode } from "../search/preferences";
import { useStrings } from "../strings";

/** Each control edits its part of the filters, on the Filters screen and in its own chip's sheet. */
export interface ControlProps {
  filters: Filters;
  change(changes: Filters): void;
}

const COMMUTE_MINUTES = [10, 15, 20, 30, 45, 60];

export function CommuteControl({ filters: { commute }, change }: ControlProps) {
  const t = useStrings();
  const format = useFormat();
  const [usualMode, setUsualMode] = useTravelMode();
  const mode = commute?.mode ?? usualMode;
  function chooseMode(next: TravelMode) {
    setUsualMode(next);
    if (commute) change({ commute: { ...commute, mode: next } });
  }
  return (
    <>
      <ChoiceGroup
        label={t("mode")}
        options={TRAVEL_MODES.map((value) => ({ value, label: t(value), icon: MODE_ICONS[value] }))}
        value={mode}
        onChange={chooseMode}
      />
      <ChoiceGroup
        label={t("longestTrip")}
        options={[
          { value: 0, label: t("any") },
          ...COMMUTE_MINUTES.map((value) => ({ value, label: format.minutes(value) })),
        ]}
        value={commute?.maxMinutes ?? 0}
        onChange={(maxMinutes) => change({ commute: maxMinutes ? { mode, maxMinutes } : undefined })}
      />
    </>
  );
}

export function PayControl({ filters: { minPay, payType }, change }: ControlProps) {
  const t = useStrings();
  const lang = useLanguage();
  const options = useTermOptions();
  const [typed, setTyped] = useState(minPay ? String(minPay.amount) : "");
  const [unit, setUnit] = useState(minPay?.unit ?? "hourly");
  const read = (text: string) => v.safeParse(Dollars, text.trim() || 0, { lang });

  function update(text: string, per: PayUnit) {
    setTyped(text);
    setUnit(per);
    const { success, output } = read(text);
    change({ minPay: success && output > 0 ? { amount: output, unit: per } : undefined });
  }
  return (
    <>
      <TextField
        label={t("minPay")}
        kind="money"
        prefix="$"
        value={typed}
        onChange={(text) => update(text, unit)}
        error={read(typed).issues?.[0].message}
      />
      <ChoiceGroup
        label={t("payUnit")}
        hideLabel
        layout="segments"
        options={[
          { value: "hourly", label: t("perHour") },
          { value: "yearly", label: t("perYear") },
        ]}
        value={unit}
        onChange={(per) => update(typed, per)}
      />
      <ChoiceGroup
        label={t("payType")}
        options={[{ value: null, label: t("any") }, ...options(PAY_TYPES)]}
        value={payType ?? null}
        onChange={(next) => change({ payType: next ?? undefined })}
      />
    </>
  );
}

export function DistanceControl({ filters: { maxMiles }, change }: ControlProps) {
  const t = useStrings();
  const format = useFormat();
  const radius = useHome()?.radiusMiles ?? 1;
  return (
    <Slider
      label={t("maxMiles")}
      min={1}
      max={radius}
      value={maxMiles ?? radius}
      onChange={(miles) => change({ maxMiles: miles })}
      format={(miles) => (miles < radius ? format.miles(miles) : t("wholeRadius", { miles: format.miles(miles) }))}
    />
  );
}

export function CategoryControl({ filters: { categories = [] }, change }: ControlProps) {
  const options = useTermOptions();
  return (
    <MultiChoiceGroup
      label={useStrings()("categories")}
      options={options(CATEGORIES)}
      value={categories}
      onChange={(next) => change({ categories: next })}
    />
  );
}

export function HoursControl({ filters: { employmentType, shifts = [] }, change }: ControlProps) {
  const t = useStrings();
  const options = useTermOptions();
  return (
    <>
      <ChoiceGroup
        label={t("hours")}
        options={[{ value: null, label: t("any") }, ...options(EMPLOYMENT_TYPES)]}
        value={employmentType ?? null}
        onChange={(next) => change({ employmentType: next ?? undefined })}
      />
      <MultiChoiceGroup
        label={t("shifts")}
        options={options(SHIFTS)}
        value={shifts}
        onChange={(next) => change({ shifts: next })}
      />
    </>
  );
}

export function ExperienceControl({ filters: { noExperience = false }, change }: ControlProps) {
  return (
    <Switch
      label={NO_EXPERIENCE[useLanguage()]}
      value={noExperience}
      onChange={(next) => change({ noExperience: next })}
    />
  );
}
