import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { inflateSync } from "node:zlib";
import type { Bbox } from "@local-job-map/core/rules/distance";
import Pbf from "pbf";
import { OperatorError } from "../operator-error";

const HEADER_WITHIN_BYTES = 64 * 1024;
/** Neighbouring states' boxes share a strip, and build well together. */
const MOST_OVERLAP = 0.5;

/** The fields of a protocol buffer message, by number. */
const fieldsOf = <Value>(bytes: Uint8Array | undefined, read: (pbf: Pbf, tag: number) => Value | undefined) =>
  new Pbf(bytes).readFields<(Value | undefined)[]>((tag, fields, pbf) => {
    fields[tag] = read(pbf, tag);
  }, []);

/** The box that a PBF file's header states, in nanodegrees. */
async function statedBox(start: Buffer): Promise<Bbox | undefined> {
  const blobAt = 4 + start.readUInt32BE(0);
  const blobSize =
    fieldsOf(start.subarray(4, blobAt), (pbf, tag) => (tag === 3 ? pbf.readVarint() : undefined))[3] ?? 0;
  const [, raw, , zipped] = fieldsOf(start.subarray(blobAt, blobAt + blobSize), (pbf, tag) =>
    tag === 2 ? undefined : pbf.readBytes(),
  );
  const [, box] = fieldsOf(zipped ? inflateSync(zipped) : raw, (pbf, tag) => (tag === 1 ? pbf.readBytes() : undefined));
  const [, west = 0, east = 0, north = 0, south = 0] = fieldsOf(box, (pbf) => pbf.readSVarint());
  return box && [west, south, east, north];
}

const area = ([west, south, east, north]: Bbox) => Math.max(0, east - west) * Math.max(0, north - south);
const sharedArea = (a: Bbox, b: Bbox) =>
  area([Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])]);

async function describe(path: string) {
  const start = await buffer(createReadStream(path, { end: HEADER_WITHIN_BYTES }));
  // The builder has the last word on a damaged file.
  return { path, start, box: await statedBox(start).catch(() => undefined) };
}

/** Valhalla's builder never ends when it is given much of one place twice. */
export async function refuseOverlaps(paths: string[]): Promise<void> {
  const files = await Promise.all(paths.map(describe));
  for (const [index, { path, start, box }] of files.entries()) {
    const overlaps = (other?: Bbox) =>
      box && other && sharedArea(box, other) > MOST_OVERLAP * Math.min(area(box), area(other));
    const twin = files.slice(0, index).find((other) => other.start.equals(start) || overlaps(other.box));
    if (!twin) continue;
    throw new OperatorError(
      `${twin.path} and ${path} cover much the same place. Give only the larger, or join them with \`osmium merge\`.`,
    );
  }
}
