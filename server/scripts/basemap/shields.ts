import { gzipSync } from "node:zlib";
import { PALETTES, type Palette } from "../../src/basemap/palettes";
import { type BundledFile, packagesIn } from "./sources";

const HEIGHT = 20;
const CELL = 38;
/** A shield's width, by the characters in its number. */
const WIDTHS = { 1: 20, 2: 21, 3: 27, 4: 33, 5: 36 };

const SHAPES = {
  interstate: (w: number, { interstate, halo }: Palette) =>
    `<path d="M2.5 1.5Q${w / 4 + 1} 3 ${w / 2} 1Q${w * 0.75 - 1} 3 ${w - 2.5} 1.5Q${w + 2} 16 ${w / 2} 19.4Q-2 16 2.5 1.5Z" fill="${interstate}" stroke="${halo}"/>`,
  federal: (w: number, { shield, shieldEdge }: Palette) =>
    `<path d="M1.5 2.5H${w - 1.5}V13Q${w - 1.5} 17 ${w / 2} 19Q1.5 17 1.5 13Z" fill="${shield}" stroke="${shieldEdge}"/>`,
  state: (w: number, { shield, shieldEdge }: Palette) =>
    `<rect x="0.5" y="2.5" width="${w - 1}" height="15" rx="7" fill="${shield}" stroke="${shieldEdge}"/>`,
};

/** A sprite sheet of highway shields for each palette, at one and two pixels a point. */
export function shields(sources: string): BundledFile[] {
  const { Resvg } = packagesIn(sources)("@resvg/resvg-js");
  const cells = Object.entries(SHAPES)
    .flatMap(([network, draw]) =>
      Object.entries(WIDTHS).map(([length, width]) => ({ name: `${network}-${length}`, width, draw })),
    )
    .map((cell, index) => ({ ...cell, x: index * CELL }));

  return Object.entries(PALETTES).flatMap(([scheme, palette]) =>
    [1, 2].flatMap((ratio): BundledFile[] => {
      const shapes = cells.map(({ x, width, draw }) => `<g transform="translate(${x})">${draw(width, palette)}</g>`);
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${cells.length * CELL}" height="${HEIGHT}">${shapes.join("")}</svg>`;
      const image = new Resvg(svg, { fitTo: { mode: "zoom", value: ratio } }).render().asPng();
      const index = cells.map(({ name, x, width }) => [
        name,
        { x: x * ratio, y: 0, width: width * ratio, height: HEIGHT * ratio, pixelRatio: ratio },
      ]);
      const name = `sprites/${scheme}${ratio === 2 ? "@2x" : ""}`;
      return [
        [`${name}.png`, gzipSync(image)],
        [`${name}.json`, gzipSync(JSON.stringify(Object.fromEntries(index)))],
      ];
    }),
  );
}
