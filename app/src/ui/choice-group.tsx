import { useId } from "react";
import { View } from "react-native";
import { Chip } from "./chip";
import { describedAs, Field, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { arrowsAmongRadios } from "./keys";
import { Row, Stack } from "./layout";
import { Press } from "./press";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown in rows only. */
  hint?: string;
  icon?: IconName;
}

interface GroupProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  /** Chips wrap, segments share one line, and rows have room for a hint. */
  layout?: "chips" | "segments" | "rows";
}

/** Exactly one of a few options. */
export function ChoiceGroup<const Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: NoInfer<Value> | null | undefined; onChange(value: NoInfer<Value>): void }) {
  return <Choices {...group} kind="radio" isChosen={(option) => option === value} onChoose={onChange} />;
}

/** Any number of a few options. */
export function MultiChoiceGroup<const Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & {
  value: readonly NoInfer<Value>[] | null | undefined;
  onChange(value: NoInfer<Value>[]): void;
}) {
  const chosen = value ?? [];
  const toggle = (option: Value) =>
    onChange(chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option]);
  return <Choices {...group} kind="checkbox" isChosen={(option) => chosen.includes(option)} onChoose={toggle} />;
}

type Kind = "radio" | "checkbox";

interface ChoicesProps<Value> extends GroupProps<Value> {
  kind: Kind;
  isChosen(value: Value): boolean;
  onChoose(value: Value): void;
}

function Choices<Value>({ options, layout = "chips", kind, isChosen, onChoose, ref, ...field }: ChoicesProps<Value>) {
  const id = useId();
  return (
    <Field id={id} {...field}>
      <View
        ref={ref}
        role={kind === "radio" ? "radiogroup" : "group"}
        {...describedAs(id, field)}
        {...(kind === "radio" && arrowsAmongRadios())}
        tabIndex={-1}
        style={[{ gap: 8 }, layout !== "rows" && { flexDirection: "row", flexWrap: "wrap" }]}
      >
        {options.map(({ value, hint, ...words }) => {
          const option = { ...words, role: kind, selected: isChosen(value), onPress: () => onChoose(value) };
          return layout === "rows" ? (
            <ChoiceRow key={String(value)} {...option} hint={hint} />
          ) : (
            <Chip key={String(value)} {...option} grow={layout === "segments"} />
          );
        })}
      </View>
    </Field>
  );
}

interface ChoiceRowProps extends Omit<Choice<unknown>, "value"> {
  role: Kind;
  selected: boolean;
  onPress(): void;
}

function ChoiceRow({ label, hint, icon, role, selected, onPress }: ChoiceRowProps) {
  const { colors } = useTheme();
  const edge = selected ? colors.accent : colors.outline;
  const mark =
    role === "radio"
      ? { borderRadius: 12, borderWidth: selected ? 7 : 2 }
      : { borderRadius: sizes.corner, borderWidth: 2, backgroundColor: selected ? edge : undefined };
  return (
    <Press
      role={role}
      aria-checked={selected}
      filled={selected}
      onPress={onPress}
      style={[
        { borderRadius: sizes.corner, borderColor: edge },
        selected
          ? { borderWidth: 2, padding: 11, backgroundColor: colors.accentSoft }
          : { borderWidth: 1, padding: 12 },
      ]}
    >
      <Row gap={12}>
        {icon && <Icon name={icon} size={24} color={selected ? "accent" : "ink"} />}
        <Stack gap={0} grow>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <View style={[{ width: 24, height: 24, borderColor: edge }, mark]}>
          {selected && role === "checkbox" && <Icon name="check" color="onAccent" />}
        </View>
      </Row>
    </Press>
  );
}
