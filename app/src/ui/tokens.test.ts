import { expect, test } from "@jest/globals";
import { palettes, tones } from "./tokens";

/** WCAG's relative luminance of a #RRGGBB colour. */
function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(color.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(palettes))("every %s text colour has a contrast of 4.5 on every surface", (_, colors) => {
  const surfaces = ["ground", "raised", ...Object.values(tones).map(({ fill }) => fill)];
  const inks = ["ink", ...Object.values(tones).map(({ text }) => text)];
  const pairs = [["onAccent", "accent"], ...inks.flatMap((ink) => surfaces.map((surface) => [ink, surface]))];
  const faint = pairs.filter((pair) => {
    const [darker, lighter] = pair.map((name) => luminance(colors[name])).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(faint).toEqual([]);
});
