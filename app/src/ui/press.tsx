import type { ReactNode, Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";
import { onKeys } from "./keys";
import { useTheme } from "./theme";

export interface PressProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** True for something with a strong fill of its own, which dims where others turn grey. */
  filled?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It shows hover and press, and answers Enter and Space. */
export function Press({ role = "button", onPress, filled, disabled, style, ...rest }: PressProps) {
  const { colors } = useTheme();
  const feedback = (pressed: boolean) =>
    filled ? { opacity: pressed ? 0.75 : 0.92 } : { backgroundColor: pressed ? colors.rule : colors.sunken };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      {...(role !== "button" && !disabled && onKeys({ " ": () => onPress?.() }))}
      {...rest}
      style={({ pressed, hovered }) => [style, !disabled && (pressed || hovered) && feedback(pressed)]}
    />
  );
}
