import { Icon, type IconName } from "./icon";
import { Press, type PressProps } from "./press";
import { useTheme } from "./theme";
import { type Color, shadow, sizes } from "./tokens";

interface IconButtonProps extends Omit<PressProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: "plain" | "outlined" | "primary" | "floating";
  color?: Color;
  /** Fills the icon, as for a saved job's bookmark. */
  filled?: boolean;
}

export function IconButton({ icon, label, variant = "plain", color = "ink", filled, style, ...rest }: IconButtonProps) {
  const { colors } = useTheme();
  const side = variant === "outlined" || variant === "primary" ? sizes.control : sizes.target;
  const look = {
    plain: {},
    outlined: { borderWidth: 2, borderColor: rest.disabled ? colors.rule : colors.ink },
    primary: { backgroundColor: rest.disabled ? colors.sunken : colors.accent },
    floating: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.rule, ...shadow },
  }[variant];
  const ink = variant === "primary" ? "onAccent" : color;
  return (
    <Press
      aria-label={label}
      filled={variant === "primary"}
      {...rest}
      style={[
        { width: side, height: side, alignItems: "center", justifyContent: "center", borderRadius: sizes.corner },
        look,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={rest.disabled ? "outline" : ink} filled={filled} />
    </Press>
  );
}
