import { View, type ViewProps } from "react-native";
import { useTheme } from "./theme";
import { type Color, type Space, shadow, sizes } from "./tokens";

const FLEX = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;

interface BoxProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  padX?: Space;
  padY?: Space;
  align?: keyof typeof FLEX;
  justify?: "center" | "end" | "between";
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 16, pad, padX = pad, padY = pad, align, justify, grow, style, ...rest }: BoxProps) {
  return (
    <View
      {...rest}
      style={[
        {
          gap,
          paddingHorizontal: padX,
          paddingVertical: padY,
          alignItems: align && FLEX[align],
          justifyContent: justify === "between" ? "space-between" : justify && FLEX[justify],
        },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={8}
      align="center"
      {...rest}
      style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
    />
  );
}

/** A filled rectangle: a tile, a note, a message, or with `floating` something over the map. */
export function Plate({ fill, floating, style, ...rest }: BoxProps & { fill?: Color; floating?: boolean }) {
  const backgroundColor = useTheme().colors[fill ?? (floating ? "raised" : "sunken")];
  return (
    <Stack
      gap={8}
      pad={12}
      {...rest}
      style={[{ backgroundColor, borderRadius: sizes.corner }, floating && shadow, style]}
    />
  );
}

/** A hairline, or with `heavy` the ink rule that starts a section. */
export function Rule({ heavy }: { heavy?: boolean }) {
  const { colors } = useTheme();
  return <View style={{ height: heavy ? 2 : 1, backgroundColor: heavy ? colors.ink : colors.rule }} />;
}

export type ColumnWidth = "form" | "page" | "full";

/** The style that centres content at a readable width, gutters included. */
export const column = (width: ColumnWidth) =>
  ({
    width: "100%",
    alignSelf: "center",
    maxWidth: width === "full" ? undefined : sizes[width] + 2 * sizes.gutter,
  }) as const;
