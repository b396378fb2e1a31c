import { useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from "react-native";
import { type Colors, palettes, sizes } from "./tokens";

const themes = {
  light: { dark: false, colors: palettes.light },
  dark: { dark: true, colors: palettes.dark },
};

export function useTheme(): { dark: boolean; colors: Colors } {
  return useColorScheme() === "dark" ? themes.dark : themes.light;
}

/** Whether the window has room for a list beside the map. */
export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** Undefined until the system has answered, so that nothing starts to move and is then stopped. */
export function useReducedMotion(): boolean | undefined {
  const [reduced, setReduced] = useState<boolean>();
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  }, []);
  return reduced;
}
