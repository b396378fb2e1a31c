const light = {
  ground: "#FFFFFF",
  raised: "#FFFFFF",
  sunken: "#F1F3F6",
  ink: "#11151C",
  muted: "#535C6A",
  rule: "#D9DDE4",
  outline: "#788291",
  accent: "#0B4FD9",
  onAccent: "#FFFFFF",
  accentSoft: "#E6EEFE",
  good: "#0A6B3A",
  goodSoft: "#E2F4E9",
  warn: "#7A4B00",
  warnSoft: "#FFF1CC",
  bad: "#B3211B",
  badSoft: "#FDE9E7",
};

export type Color = keyof typeof light;
export type Colors = Record<Color, string>;

const dark: Colors = {
  ground: "#0E1116",
  raised: "#1A1F27",
  sunken: "#232933",
  ink: "#F3F5F8",
  muted: "#A6B0BE",
  rule: "#2F3743",
  outline: "#7C8797",
  accent: "#82ADFF",
  onAccent: "#071633",
  accentSoft: "#17294B",
  good: "#6FD79C",
  goodSoft: "#12301F",
  warn: "#FFCB5C",
  warnSoft: "#382A08",
  bad: "#FF958C",
  badSoft: "#3D1715",
};

export const palettes = { light, dark };

/** A meaning, as the colour of its text and the fill behind it. */
export const tones = {
  neutral: { text: "muted", fill: "sunken" },
  accent: { text: "accent", fill: "accentSoft" },
  good: { text: "good", fill: "goodSoft" },
  warn: { text: "warn", fill: "warnSoft" },
  bad: { text: "bad", fill: "badSoft" },
} as const;

export type Tone = keyof typeof tones;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 36, fontWeight: "800", letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 28, fontWeight: "800", letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "800" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: "800" },
  small: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "800" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
} as const;

/** Distances in points, on the 4 pt grid. */
export type Space = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;

export const sizes = {
  gutter: 16,
  /** The least that a thumb can hit. */
  target: 44,
  /** Buttons and fields. */
  control: 48,
  corner: 4,
  sheetCorner: 12,
  /** The stroke of progress lines and illustrations. */
  line: 4,
  form: 560,
  page: 760,
  /** The list beside the map. */
  panel: 400,
  /** From this window width, things stand side by side. */
  wide: 900,
} as const;

/** Only for what floats over the map or the screen. */
export const shadow = { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.24)" } as const;

export const scrim = "rgba(6, 9, 14, 0.6)";
