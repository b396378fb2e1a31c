import { View } from "react-native";
import { ICONS } from "./icons";
import { useTheme } from "./theme";
import type { Color } from "./tokens";

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: 16 | 20 | 24 | 32;
  color?: Color;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 20, color = "ink", filled, label }: IconProps) {
  const ink = useTheme().colors[color];
  const Glyph = ICONS[name];
  return (
    <View {...(label ? { accessible: true, role: "img", "aria-label": label } : { "aria-hidden": true })}>
      <Glyph size={size} color={ink} fill={filled ? ink : "none"} />
    </View>
  );
}
