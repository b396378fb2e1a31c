import { PassThrough } from "node:stream";
import type { Feature } from "geojson";
import type { StreetShape } from "../geocoder";
import { positionOf } from "../imported/address-file";
import type { NewRange, NewSegment } from "../imported/address-writer";
import { pointAlong } from "../matching/lines";
import { cellText, isStreetName, type Read, UnreadableFile, zipCode } from "./address-row";
import { localityAt } from "./locality";
import type { Source } from "./sources";

/** By the Census Bureau's feature class (MTFCC). */
const ROAD_CLASSES: Record<string, StreetShape["roadClass"]> = { S1100: "highway", S1200: "major" };
const SIDES = [
  ["L", 1],
  ["R", -1],
] as const;

/** The Census Bureau names each file after its county. */
export const countyOfFile = (name: string): string | undefined => /_(\d{5})_addrfeat[^/\\]*$/i.exec(name)?.[1];

export async function* readAddrfeat(shapes: Source, table: Source): AsyncGenerator<Read<NewSegment>> {
  // Its encoding tables take 10 MB, which a server has no use for.
  const shapefile = await import("shapefile");
  // The library drops a stream's errors, so a failed stream is ended instead and its error raised here.
  let failure: Error | undefined;
  async function streamOf(source: Source) {
    const copy = new PassThrough();
    const input = (await source.open()).on("error", (error) => {
      failure = error;
      copy.end();
    });
    return input.pipe(copy);
  }
  const features = await shapefile.open(await streamOf(shapes), await streamOf(table), { encoding: "utf-8" });
  const county = countyOfFile(shapes.name);
  for (let at = 1; ; at++) {
    const { done, value } = await features.read();
    if (failure) throw failure;
    if (done) return;
    if (!value.properties) throw new UnreadableFile("its .dbf file ends early. Download it again");
    if (!("LFROMHN" in value.properties && "TLID" in value.properties)) {
      throw new UnreadableFile("it has no house number ranges. Use a TIGER/Line ADDRFEAT file");
    }
    const segment = segmentOf(value, county);
    yield typeof segment === "string" ? { at, skipped: segment } : { at, record: segment };
  }
}

function segmentOf({ geometry, properties }: Feature, county: string | undefined): NewSegment | string {
  const field = (name: string) => cellText(properties?.[name]);
  const name = field("FULLNAME");
  if (!isStreetName(name)) return "no street";
  if (geometry?.type !== "LineString") return "a shape that is not one line";

  const line = geometry.coordinates.map(([lng = 0, lat = 0]): [number, number] => [lng, lat]);
  const middle = pointAlong(line, 0.5);
  const ranges: NewRange[] = [];
  for (const [letter, side] of SIDES) {
    const ends = [field(`${letter}FROMHN`), field(`${letter}TOHN`)];
    if (!ends.every((number) => /^\d{1,6}$/.test(number))) continue;
    const locality = localityAt(middle, { county, zip: zipCode(field(`ZIP${letter}`)) });
    if (!locality) return "a line outside the United States";
    const [from = 0, to = 0] = ends.map(positionOf);
    ranges.push({ from, to, side, locality, bothParities: field(`PARITY${letter}`) === "B" });
  }
  if (ranges.length === 0) return "no range of plain house numbers";
  return {
    id: Number(field("TLID")),
    name,
    roadClass: ROAD_CLASSES[field("ROAD_MTFCC")] ?? "local",
    line,
    middle,
    ranges,
  };
}
