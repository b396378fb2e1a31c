import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { ICONS } from "../icons";
import { Text } from "../text";
import { useTheme } from "../theme";
import { sizes } from "../tokens";
import { type Face, MARKER_LIFT } from "./markers";

/** Markers are spaced for one size of text. The list of jobs grows with the system's. */
const FIXED_TEXT = { allowFontScaling: false, numberOfLines: 1, variant: "label" } as const;

export const MarkerFace = memo((face: Face) => (
  <View style={styles.target}>{face.kind === "pin" ? <PayPin {...face} /> : <ClusterStop {...face} />}</View>
));

function PayPin({ text, mark, selected }: Face) {
  const { colors } = useTheme();
  const outlined = mark === "applied" && !selected;
  const edge = selected ? colors.accent : colors.ink;
  return (
    <View style={styles.pin}>
      <View style={[styles.pointer, { backgroundColor: edge }]} />
      <View
        style={[
          styles.plate,
          selected && styles.selectedPlate,
          { borderColor: edge, backgroundColor: outlined ? colors.raised : edge },
        ]}
      >
        <Text
          {...FIXED_TEXT}
          variant={selected ? "strong" : "label"}
          color={selected ? "onAccent" : outlined ? "ink" : "ground"}
          style={styles.figures}
        >
          {text}
        </Text>
      </View>
      {mark && <Mark mark={mark} />}
    </View>
  );
}

const MARKS = {
  saved: { icon: "bookmark", fill: "accent" },
  applied: { icon: "check", fill: "good" },
  new: { icon: "sparkles", fill: "warn" },
} as const;

function Mark({ mark }: { mark: keyof typeof MARKS }) {
  const { colors } = useTheme();
  const { icon, fill } = MARKS[mark];
  const Glyph = ICONS[icon];
  const isTick = icon === "check";
  return (
    <View style={[styles.mark, { backgroundColor: colors[fill], borderColor: colors.ground }]}>
      <Glyph size={10} color={colors.ground} fill={isTick ? "none" : colors.ground} strokeWidth={isTick ? 4 : 2} />
    </View>
  );
}

function ClusterStop({ text, selected }: Face) {
  const { colors } = useTheme();
  const side = text.length > 2 || selected ? 40 : 34;
  const paint = selected
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.ink, backgroundColor: colors.raised };
  return (
    <View style={[styles.disc, { width: side, height: side }, paint]}>
      <Text {...FIXED_TEXT} color={selected ? "onAccent" : "ink"} style={styles.figures}>
        {text}
      </Text>
    </View>
  );
}

export function HomeDisc() {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: 32, height: 32, backgroundColor: colors.accent, borderColor: colors.ground }]}>
      <ICONS.house size={16} color={colors.onAccent} strokeWidth={2.75} />
    </View>
  );
}

/** Its tip is the middle of its bottom edge. */
export function PlacedPin() {
  const { colors } = useTheme();
  return (
    <Svg width={sizes.target} height={48} viewBox="0 0 44 48">
      <Path
        d="M22 47C15 37 6 29 6 18a16 16 0 0 1 32 0c0 11-9 19-16 29Z"
        fill={colors.accent}
        stroke={colors.ground}
        strokeWidth={2}
      />
      <Circle cx={22} cy={18} r={6} fill={colors.onAccent} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
  pin: { marginTop: "auto", marginBottom: sizes.target / 2 - MARKER_LIFT, paddingBottom: 5, alignItems: "center" },
  plate: { height: 24, paddingHorizontal: 3, borderWidth: 2, borderRadius: sizes.corner, justifyContent: "center" },
  selectedPlate: { height: 30, paddingHorizontal: 6 },
  pointer: { position: "absolute", bottom: 2, width: 9, height: 9, transform: [{ rotate: "45deg" }] },
  // Overpass sets its figures high in the line.
  figures: { marginBottom: -2, flexShrink: 0, letterSpacing: -0.2 },
  mark: {
    position: "absolute",
    top: -8,
    right: -9,
    width: 17,
    height: 17,
    borderRadius: sizes.corner,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { borderRadius: 20, borderWidth: 3, alignItems: "center", justifyContent: "center" },
});
