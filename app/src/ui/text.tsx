import { Text as NativeText, type TextProps as NativeTextProps, Platform } from "react-native";
import { useTheme } from "./theme";
import { type Color, typeScale } from "./tokens";

/** Phones have the font built in. A browser needs another to show while it loads. */
export const fontFamily = Platform.select({ web: "Overpass, system-ui, sans-serif", default: "Overpass" });

/** The system's largest text is over three times the usual size; twice is what WCAG asks a layout to hold. */
export const MAX_TEXT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  align?: "center" | "right";
  /** Takes the rest of its row, and wraps. */
  grow?: boolean;
}

export function Text({ variant = "body", color = "ink", align, grow, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[
        typeScale[variant],
        { fontFamily, color: colors[color], textAlign: align, maxWidth: "100%" },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}

const HEADING_VARIANTS = { 1: "title", 2: "heading", 3: "strong" } as const;

/** A screen has one heading of level 1, which is its header bar's title if it has a bar. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant={HEADING_VARIANTS[level]} {...rest} />;
}

/** The h1 of a screen that draws no header, for screen readers alone. */
export function HiddenTitle({ children }: { children: string }) {
  return (
    <Heading level={1} style={{ position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 }}>
      {children}
    </Heading>
  );
}
