import { useEffect, useState } from "react";
import { Animated, Easing, Platform, type ViewProps } from "react-native";
import { useReducedMotion } from "./theme";

/** A view that slides up a little as it appears: a sheet, a card or a toast. */
export function Rise({ style, ...rest }: ViewProps) {
  const reduced = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(24));
  useEffect(() => {
    if (reduced === undefined) return;
    const rise = Animated.timing(drop, {
      toValue: 0,
      duration: reduced ? 0 : 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    rise.start();
    return rise.stop;
  }, [drop, reduced]);
  return <Animated.View {...rest} style={[style, { transform: [{ translateY: drop }] }]} />;
}
