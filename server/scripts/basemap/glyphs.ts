import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { type BundledFile, packagesIn } from "./sources";

const FONTS = {
  "Overpass Regular": "400Regular/Overpass_400Regular.ttf",
  "Overpass Bold": "700Bold/Overpass_700Bold.ttf",
};
/** Latin, Latin Extended-A and punctuation, in blocks of 256. */
const RANGE_STARTS = [0, 256, 8192];

/** Signed-distance glyphs, from which both map engines draw labels. */
export function glyphs(sources: string): Promise<BundledFile[]> {
  const packages = packagesIn(sources);
  const render: (range: { font: Buffer; start: number; end: number }) => Promise<Buffer> = promisify(
    packages("fontnik").range,
  );
  return Promise.all(
    Object.entries(FONTS).flatMap(([name, file]) => {
      const font = readFileSync(packages.resolve(`@expo-google-fonts/overpass/${file}`));
      return RANGE_STARTS.map(async (start): Promise<BundledFile> => {
        const end = start + 255;
        return [`glyphs/${name}/${start}-${end}`, gzipSync(await render({ font, start, end }))];
      });
    }),
  );
}
