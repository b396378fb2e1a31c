import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import LibChip from "react-native-ui-lib/chip";
import { Icon, type IconName } from "./icon";
import { onKeys } from "./keys";
import { Text } from "./text";
import { useTheme } from "./theme";
import { shadow, sizes } from "./tokens";

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** A button opens something; a checkbox or radio is itself the setting, and says whether it is selected. */
  role?: "button" | "checkbox" | "radio";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Over the map. */
  floating?: boolean;
  disabled?: boolean;
  /** Takes an equal share of its row. */
  grow?: boolean;
  "aria-label"?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = "button",
  icon,
  trailingIcon,
  floating,
  grow,
  ...rest
}: ChipProps) {
  const { colors } = useTheme();
  const ink = selected ? "accent" : rest.disabled ? "outline" : "ink";
  const leading = selected && role === "checkbox" ? "check" : icon;
  const border = floating ? colors.rule : colors.outline;
  return (
    <LibChip
      {...rest}
      role={role}
      accessibilityRole={role}
      {...(role !== "button" && { "aria-checked": selected, ...onKeys({ " ": () => onPress() }) })}
      onPress={() => onPress()}
      activeOpacity={0.6}
      size={sizes.target}
      borderRadius={sizes.corner}
      backgroundColor={selected ? colors.accentSoft : floating ? colors.raised : "transparent"}
      containerStyle={[
        { gap: 4, maxWidth: "100%", paddingVertical: 4 },
        // The heavier border marks a selection without colour; the padding makes up for it.
        selected
          ? { borderWidth: 2, borderColor: colors.accent, paddingHorizontal: 11 }
          : { borderColor: border, paddingHorizontal: 12 },
        floating && shadow,
        grow && { flexGrow: 1 },
      ]}
      leftElement={
        <>
          {leading && <Icon name={leading} color={ink} />}
          <Text variant="label" color={ink}>
            {label}
          </Text>
        </>
      }
      rightElement={trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
    />
  );
}

/** A row of chips that scrolls sideways, with its own gutters. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter, paddingVertical: 8 }}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipsProps<Value> {
  label: string;
  /** The first chip, which chooses no value. */
  all: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** Narrows a list to one value. */
export function FilterChips<Value>({ label, all, options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipBar>
        {[{ value: undefined, label: all }, ...options].map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipBar>
    </View>
  );
}
