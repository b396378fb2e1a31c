// Cuts Overpass down to Latin letters, for phones (assets) and the web (public/fonts).
import { readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";

const SOURCES = { 400: "400Regular/Overpass_400Regular", 800: "800ExtraBold/Overpass_800ExtraBold" };

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const WEB_LETTERS = `${range(0x20, 0xff)}–—‘’“”•…€™←→−≈≤≥`;
const PHONE_LETTERS = WEB_LETTERS + range(0x100, 0x36f) + range(0x1e00, 0x1eff);

function mend(font: Buffer): Buffer {
  const table = (tag: string) => font.readUInt32BE(font.indexOf(tag) + 8);
  // Its glyph classes call the middle dot a combining mark, which has no width. Without them, Unicode's are used.
  font.writeUInt16BE(0, table("GDEF") + 4);
  // It sits a tenth of an em high in its line, which shows in every button and beside every icon.
  const drop = Math.round(font.readUInt16BE(table("head") + 18) / 10);
  const ascentsAndDescents = [table("hhea") + 4, table("hhea") + 6, table("OS/2") + 68, table("OS/2") + 70];
  for (const offset of ascentsAndDescents) font.writeInt16BE(font.readInt16BE(offset) + drop, offset);
  return font;
}

for (const [weight, name] of Object.entries(SOURCES)) {
  const font = mend(readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/overpass/${name}.ttf`))));
  // Names 16 and 17 tell iOS that both weights are one family.
  const forPhones = await subsetFont(font, PHONE_LETTERS, { targetFormat: "sfnt", preserveNameIds: [13, 14, 16, 17] });
  writeFileSync(`assets/overpass-${weight}.ttf`, forPhones);
  writeFileSync(
    `public/fonts/overpass-${weight}.woff2`,
    await subsetFont(font, WEB_LETTERS, { targetFormat: "woff2" }),
  );
}
