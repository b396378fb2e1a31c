import { buffer } from "node:stream/consumers";
import yazl from "yazl";

const FIELDS = [
  "TLID",
  "FULLNAME",
  "LFROMHN",
  "LTOHN",
  "RFROMHN",
  "RTOHN",
  "ZIPL",
  "ZIPR",
  "PARITYL",
  "PARITYR",
  "ROAD_MTFCC",
];
const FIELD_WIDTH = 40;
const POLYLINE = 3;

export interface Segment {
  line: [lng: number, lat: number][];
  fields: Record<string, string>;
}

function shapes(segments: Segment[]): Buffer {
  const header = Buffer.alloc(100);
  header.writeInt32BE(9994, 0);
  header.writeInt32LE(POLYLINE, 32);
  const records = segments.map(({ line }, index) => {
    const record = Buffer.alloc(56 + 16 * line.length);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(POLYLINE, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(line.length, 48);
    for (const [at, degrees] of line.flat().entries()) record.writeDoubleLE(degrees, 56 + 8 * at);
    return record;
  });
  return Buffer.concat([header, ...records]);
}

function table(segments: Segment[]): Buffer {
  const header = Buffer.alloc(33 + 32 * FIELDS.length);
  header.writeUInt32LE(segments.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + FIELD_WIDTH * FIELDS.length, 10);
  for (const [index, name] of FIELDS.entries()) {
    header.write(`${name.padEnd(11, "\0")}C`, 32 + 32 * index);
    header[48 + 32 * index] = FIELD_WIDTH;
  }
  header[header.length - 1] = 0x0d;
  const rows = segments.map(
    ({ fields }) => ` ${FIELDS.map((name) => (fields[name] ?? "").padEnd(FIELD_WIDTH)).join("")}`,
  );
  return Buffer.concat([header, Buffer.from(`${rows.join("")}\x1a`)]);
}

export function zipOf(files: Record<string, Buffer | string>): Promise<Buffer> {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

/** A county's ADDRFEAT download, with invented streets. */
export const addrfeatZip = (name: string, segments: Segment[]) =>
  zipOf({ [`${name}.shp`]: shapes(segments), [`${name}.dbf`]: table(segments) });

/** One block that runs east, with odd numbers on its north side. */
export const eastwardBlock = (id: number, name: string, [lng, lat]: [number, number], zip: string): Segment => ({
  line: [
    [lng, lat],
    [lng + 0.002, lat],
  ],
  fields: {
    TLID: String(id),
    FULLNAME: name,
    LFROMHN: "101",
    LTOHN: "199",
    RFROMHN: "100",
    RTOHN: "198",
    ZIPL: zip,
    ZIPR: zip,
    PARITYL: "O",
    PARITYR: "E",
  },
});
