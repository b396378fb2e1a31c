// Draws the app's icons and splash mark. Run `npm run assets -w app` after changing the mark or the palette.
import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { MARK } from "../src/ui/mark";
import { palettes } from "../src/ui/tokens";

const { accent, onAccent } = palettes.light;
const { line, shapes } = MARK;

/** `margin` and `corner` are in the mark's own units. */
function markSvg({ fill = "none", margin = 0, corner = 0 }) {
  const side = 64 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}" fill="none">
  <title>Local Job Map</title>
  <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${corner}" fill="${fill}"/>
  <path d="${line.d}" stroke="${onAccent}" stroke-width="${line.strokeWidth}"/>
  <path d="${shapes.d}" fill="${onAccent}" fill-rule="${shapes.fillRule}"/>
</svg>
`;
}

const plate = markSvg({ fill: accent, corner: 8 });
/** The systems cut their own shape out of these, and promise only the middle two thirds. */
const fullBleed = markSvg({ fill: accent, margin: 8 });

const pictures: [path: string, svg: string, pixels: number][] = [
  ["assets/icon.png", markSvg({ fill: accent }), 1024],
  ["assets/android-icon.png", markSvg({ margin: 18 }), 1024],
  ["assets/notification-icon.png", markSvg({ margin: -8 }), 96],
  ["assets/splash.png", plate, 512],
  ["public/icon-192.png", fullBleed, 192],
  ["public/icon-512.png", fullBleed, 512],
];

writeFileSync("public/icon.svg", plate);
for (const [path, svg, pixels] of pictures) {
  writeFileSync(path, new Resvg(svg, { fitTo: { mode: "width", value: pixels } }).render().asPng());
}
