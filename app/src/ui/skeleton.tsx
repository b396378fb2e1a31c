import { useEffect, useState } from "react";
import { Animated, type DimensionValue, Platform, View } from "react-native";
import { Row, Stack } from "./layout";
import { useKitText } from "./strings";
import { useReducedMotion, useTheme } from "./theme";
import { type Space, sizes } from "./tokens";

const TITLE_WIDTHS = ["64%", "48%", "72%", "56%", "68%", "44%"] as const;

export interface SkeletonProps {
  /** Rows of a list, or a page's title, tiles and text. */
  shape?: "rows" | "page";
  rows?: number;
  padX?: Space;
}

export function Skeleton({ shape = "rows", rows = TITLE_WIDTHS.length, padX }: SkeletonProps) {
  const t = useKitText();
  const { colors } = useTheme();
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduced !== false) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== "web" });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity, reduced]);

  const bar = (width: DimensionValue, height: number) => (
    <View style={{ width, height, borderRadius: sizes.corner, backgroundColor: colors.sunken }} />
  );

  return (
    <Animated.View accessible role="progressbar" aria-label={t("loading")} style={{ opacity }}>
      {shape === "page" ? (
        <Stack gap={12} padX={padX}>
          {bar("44%", 36)}
          {bar("72%", 24)}
          {bar("52%", 16)}
          {bar("100%", 96)}
          {bar("100%", 16)}
          {bar("92%", 16)}
          {bar("60%", 16)}
        </Stack>
      ) : (
        TITLE_WIDTHS.slice(0, rows).map((width) => (
          <Row key={width} padX={padX} padY={16} style={{ borderBottomWidth: 1, borderColor: colors.rule }}>
            <Stack gap={8} grow>
              {bar(width, 20)}
              {bar("36%", 14)}
            </Stack>
            {bar(56, 24)}
          </Row>
        ))
      )}
    </Animated.View>
  );
}
