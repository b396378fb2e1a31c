import type { Location } from "@local-job-map/core/contract/business";
import { TEXT_LIMITS } from "@local-job-map/core/contract/posting-form";
import { addDays } from "@local-job-map/core/rules/calendar";
import { CATEGORIES, EMPLOYMENT_TYPES, MINIMUM_AGES, SHIFTS } from "@local-job-map/core/rules/job-terms";
import { addressOf } from "@local-job-map/core/rules/job-wording";
import { PAY_TYPES } from "@local-job-map/core/rules/pay";
import { asksForAge, STATE_EXPECTS } from "@local-job-map/core/rules/posting-checks";
import { APPLY_BY_DAYS } from "@local-job-map/core/rules/posting-status";
import { Banner } from "../../../ui/banner";
import { CalendarField } from "../../../ui/calendar-field";
import { ChoiceGroup, MultiChoiceGroup } from "../../../ui/choice-group";
import { Row, Stack } from "../../../ui/layout";
import { Section } from "../../../ui/section";
import { Select } from "../../../ui/select";
import { Switch } from "../../../ui/switch";
import { Text } from "../../../ui/text";
import { TextField } from "../../../ui/text-field";
import { useTermOptions } from "../../job-text/term-options";
import { useStrings } from "../strings";
import type { EditorFormState } from "./use-editor";

interface SectionProps {
  form: EditorFormState;
}

export function JobSection({ form }: SectionProps) {
  const t = useStrings();
  const options = useTermOptions();
  return (
    <>
      <TextField label={t("title")} {...form.field("title")} />
      <ChoiceGroup label={t("category")} options={options(CATEGORIES)} {...form.field("category")} />
      <TextField label={t("description")} lines={5} limit={TEXT_LIMITS.description} {...form.field("description")} />
      {asksForAge({ otherPay: "", benefits: "", ...form.values }) && (
        <Banner tone="warn" text={`${t("asksAge")} ${t("notAdvice")}`} />
      )}
      <Switch
        label={t("noExperience")}
        value={form.values.noExperience ?? false}
        onChange={(on) => form.set("noExperience", on)}
      />
      <ChoiceGroup
        label={t("minimumAge")}
        hint={t("minimumAgeHint")}
        layout="segments"
        options={MINIMUM_AGES.map((value) => ({ value, label: `${value}+` }))}
        {...form.field("minimumAge")}
      />
    </>
  );
}

export function PaySection({ form, states }: SectionProps & { states: string[] }) {
  const t = useStrings();
  const options = useTermOptions();
  const prompting = (Object.keys(STATE_EXPECTS) as (keyof typeof STATE_EXPECTS)[]).filter((state) =>
    states.includes(state),
  );
  const lacksBenefits = !form.values.benefits?.trim() && prompting.some((state) => STATE_EXPECTS[state].benefits);
  const prompt = [
    ...prompting.map((state) => t(`expects${state}`)),
    ...(lacksBenefits ? [t("addBenefits")] : []),
    t("notAdvice"),
  ].join(" ");
  return (
    <Section title={t("pay")}>
      <ChoiceGroup
        label={t("payType")}
        hideLabel
        layout="segments"
        options={options(PAY_TYPES)}
        {...form.field("payType")}
      />
      <Row align="start">
        <Stack grow>
          <TextField
            label={t("payMin")}
            kind="money"
            prefix="$"
            {...form.field("payMin", { optional: true })}
            optional={false}
          />
        </Stack>
        <Stack grow>
          <TextField label={t("payMax")} kind="money" prefix="$" {...form.field("payMax", { optional: true })} />
        </Stack>
      </Row>
      <TextField label={t("otherPay")} hint={t("otherPayHint")} {...form.field("otherPay")} optional />
      <TextField label={t("benefits")} lines={2} {...form.field("benefits")} optional />
      {prompting.length > 0 && <Banner tone={lacksBenefits ? "accent" : "neutral"} text={prompt} />}
    </Section>
  );
}

export function WhenSection({ form, today }: SectionProps & { today: string }) {
  const t = useStrings();
  const options = useTermOptions();
  return (
    <Section title={t("when")}>
      <TextField label={t("schedule")} placeholder={t("scheduleExample")} {...form.field("schedule")} />
      <ChoiceGroup
        label={t("hours")}
        options={[...options(EMPLOYMENT_TYPES), { value: null, label: t("either") }]}
        {...form.field("employmentType")}
      />
      <MultiChoiceGroup
        label={t("shifts")}
        options={options(SHIFTS)}
        {...form.field("shifts")}
        value={form.values.shifts ?? []}
        optional
      />
      <CalendarField
        label={t("applyBy")}
        min={today}
        max={addDays(today, APPLY_BY_DAYS.most)}
        {...form.field("applyBy")}
      />
    </Section>
  );
}

/** A posting that has been submitted is at one location. A new one may go to several. */
export function WhereSection({ form, locations, several }: SectionProps & { locations: Location[]; several: boolean }) {
  const t = useStrings();
  const options = locations.map((location) => ({
    value: location.id,
    label: location.name,
    hint: addressOf(location, "en"),
  }));
  const field = form.field("locationIds");
  function picker() {
    if (options.length === 1) return <Text>{options[0]?.hint}</Text>;
    if (several)
      return (
        <MultiChoiceGroup label={t("locations")} hint={t("locationsHint")} layout="rows" options={options} {...field} />
      );
    return (
      <Select label={t("location")} options={options} value={field.value[0]} onChange={(id) => field.onChange([id])} />
    );
  }
  return (
    <Section title={t("where")}>
      {picker()}
      <Switch
        label={t("areaOnly")}
        hint={t("areaOnlyHint")}
        value={!form.values.showFullAddress}
        onChange={(on) => form.set("showFullAddress", !on)}
      />
    </Section>
  );
}
