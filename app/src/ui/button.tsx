import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Press, type PressProps } from "./press";
import { Text } from "./text";
import { useTheme } from "./theme";
import { type Color, sizes } from "./tokens";

interface Look {
  text: Color;
  fill?: Color;
  border?: Color;
}

const LOOKS = {
  primary: { text: "onAccent", fill: "accent" },
  secondary: { text: "ink", border: "ink" },
  quiet: { text: "accent" },
  danger: { text: "bad", border: "bad" },
} satisfies Record<string, Look>;

interface ButtonProps extends Omit<PressProps, "children" | "filled"> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** Smaller, for rows and bars. */
  compact?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy,
  compact,
  grow,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const { colors } = useTheme();
  const disabledLook: Look = { text: "muted", fill: variant === "quiet" ? undefined : "sunken" };
  const { text, fill, border }: Look = rest.disabled ? disabledLook : LOOKS[variant];
  return (
    <Press
      {...rest}
      aria-busy={busy}
      filled={variant === "primary"}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        variant === "quiet" && styles.quiet,
        grow && styles.grow,
        { backgroundColor: fill && colors[fill], borderColor: border ? colors[border] : "transparent" },
        style,
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[text]} />
        </View>
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant={compact ? "label" : "strong"} color={text} align="center">
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    minWidth: sizes.target,
    minHeight: sizes.control,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: sizes.corner,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: 12 },
  quiet: { paddingHorizontal: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
