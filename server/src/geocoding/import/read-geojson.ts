import { parse } from "csv-parse";
import * as v from "valibot";
import { type AddressRow, cellText, type Read, UnreadableFile } from "./address-row";
import { piped, type Source } from "./sources";

const Text = v.nullish(v.pipe(v.union([v.string(), v.number()]), v.transform<string | number, string>(cellText)), "");

const Feature = v.pipe(
  v.string(),
  // A FeatureCollection written one feature a line has a comma after each.
  v.transform((line) => line.trim().replace(/,$/, "")),
  v.parseJson(),
  v.object({
    geometry: v.object({ type: v.literal("Point"), coordinates: v.looseTuple([v.number(), v.number()]) }),
    properties: v.object({ number: Text, street: Text, unit: Text, city: Text, postcode: Text }),
  }),
);

const MAX_LINE_BYTES = 64 * 1024;

export async function* readGeoJson(source: Source): AsyncGenerator<Read<AddressRow>> {
  // Unlike readline, this stops at an overlong line before holding all of it.
  const lines = parse({
    bom: true,
    delimiter: "\0",
    quote: false,
    relax_column_count: true,
    max_record_size: MAX_LINE_BYTES,
  });
  let at = 0;
  try {
    for await (const [line] of piped(await source.open(), lines)) {
      at++;
      if (!line.trim()) continue;
      const feature = v.safeParse(Feature, line);
      if (!feature.success) {
        yield { at, skipped: "no GeoJSON Point feature" };
        continue;
      }
      const [lon, lat] = feature.output.geometry.coordinates;
      yield { at, record: { ...feature.output.properties, lon: String(lon), lat: String(lat) } };
    }
  } catch (error) {
    if (Object(error).code !== "CSV_MAX_RECORD_SIZE") throw error;
    throw new UnreadableFile("a line is over 64 KB. Give one feature a line, as `jq -c '.features[]'` writes them");
  }
}
