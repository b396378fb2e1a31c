import { View } from "react-native";
import { Row, Stack } from "./layout";
import { useKitText } from "./strings";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

interface LineProps {
  stops: readonly string[];
  /** The index of the stop that has been reached. */
  current: number;
  /** Smaller and without the names, for a row of a list. */
  compact?: boolean;
}

/** Progress as a transit line: passed stops are ringed, the current one is filled, and the rest are grey. */
export function Line({ stops, current, compact }: LineProps) {
  const t = useKitText();
  const { colors } = useTheme();
  const side = compact ? 14 : 20;
  const last = stops.length - 1;
  const track = (travelled: boolean) => (
    <View style={{ flex: 1, height: sizes.line, backgroundColor: travelled ? colors.accent : colors.rule }} />
  );
  return (
    <Row
      gap={0}
      align="start"
      accessible
      role="img"
      aria-label={t("step", { name: stops[current] ?? "", number: current + 1, total: stops.length })}
    >
      {stops.map((name, index) => {
        const align = index === 0 ? undefined : index === last ? "right" : "center";
        return (
          <Stack key={name} gap={4} style={{ flex: align === "center" ? 3 : 2 }}>
            <Row gap={0}>
              {index > 0 && track(index <= current)}
              <View
                style={{
                  width: side,
                  height: side,
                  borderRadius: side / 2,
                  borderWidth: compact ? 3 : sizes.line,
                  borderColor: index <= current ? colors.accent : colors.rule,
                  backgroundColor: index === current ? colors.accent : colors.ground,
                }}
              />
              {index < last && track(index < current)}
            </Row>
            {!compact && (
              <Text
                variant="caption"
                color={index === current ? "ink" : "muted"}
                align={align}
                style={index === current && { fontWeight: "800" }}
              >
                {name}
              </Text>
            )}
          </Stack>
        );
      })}
    </Row>
  );
}
