import { existsSync } from "node:fs";
import { basename, extname } from "node:path";
import { OperatorError } from "../../operator-error";
import { type AddressWriter, beginImport } from "../imported/address-writer";
import { type AddressRow, pointOf, type Read, UnreadableFile } from "./address-row";
import { countyOfFile, readAddrfeat } from "./read-addrfeat";
import { NoAddressColumns, readCsv } from "./read-csv";
import { readGeoJson } from "./read-geojson";
import { fileSource, type Source, withSources } from "./sources";

export interface FileReport {
  name: string;
  loaded: number;
  /** By reason: how many records, and the row, line or record number of the first. */
  skipped: Map<string, { count: number; first: number }>;
}

export interface ImportReport {
  files: FileReport[];
  /** Address points and ranges that weren't there before. */
  added: number;
}

type OnProgress = (name: string, records: number) => void;

const PROGRESS_EVERY = 100_000;
const CSV = /\.(?:csv|tsv)$/i;
const GEOJSON = /\.(?:geojson[ls]?|ndjson|jsonl?)$/i;
/** These come with a shapefile, and a shell's * names them too. */
const SHAPEFILE_PART = /\.(?:dbf|shx|prj|cpg|xml)$/i;
/** OpenAddresses archives also hold these. */
const NOT_ADDRESSES = /__MACOSX|[/\\]summary[/\\]|(?:parcels|buildings|centerlines)[^/\\]*$/;

/** Loads all the files or, if one can't be read, none. */
export async function importAddresses(
  dataDir: string,
  paths: string[],
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const absent = paths.find((path) => !existsSync(path));
  if (absent) throw new OperatorError(`${absent} doesn't exist. Check the path.`);

  const writer = beginImport(dataDir);
  const files: FileReport[] = [];
  let reading = "";
  try {
    for (const path of paths) {
      reading = path;
      await withSources(path, async (sources) => {
        for (const source of sources.filter(({ name, bundled }) => !(bundled && NOT_ADDRESSES.test(name)))) {
          reading = source.bundled ? source.name : path;
          const report = await load(source, sources, writer, onProgress);
          if (report) files.push(report);
        }
      });
    }
    reading = paths.join(", ");
    if (files.length === 0) throw new UnreadableFile("there is no .csv, .geojson or .shp file of addresses in it");
    return { files, added: writer.commit() };
  } catch (error) {
    const reason = error instanceof Error ? error.message : error;
    throw new OperatorError(`Can't import ${reading}: ${reason}${adviceFor(error)}. Nothing was changed.`);
  } finally {
    writer.close();
  }
}

function adviceFor(error: unknown): string {
  if (error instanceof UnreadableFile) return "";
  const ours = /^(?:SQLITE|EACCES|ENOSPC)/.test(Object(error).code);
  return ours
    ? ". Check free space and permissions"
    : ". The file is damaged or cut short: mend it or download it again";
}

async function load(source: Source, beside: Source[], writer: AddressWriter, onProgress?: OnProgress) {
  const { name, bundled } = source;
  const report: FileReport = { name, loaded: 0, skipped: new Map() };

  async function take<Record>(records: AsyncIterable<Read<Record>>, add: (record: Record) => string | undefined) {
    let count = 0;
    for await (const read of records) {
      const reason = "skipped" in read ? read.skipped : add(read.record);
      if (reason) {
        const earlier = report.skipped.get(reason) ?? { count: 0, first: read.at };
        report.skipped.set(reason, { ...earlier, count: earlier.count + 1 });
      } else report.loaded++;
      if (++count % PROGRESS_EVERY === 0) onProgress?.(name, count);
    }
    if (report.loaded > 0 || bundled) return report;
    const reasons = describeSkipped(report).join("; ");
    throw new UnreadableFile(`it holds no usable address${reasons && ` (${reasons})`}`);
  }

  function addRow(row: AddressRow): string | undefined {
    const point = pointOf(row);
    return typeof point === "string" ? point : void writer.addPoint(point);
  }

  if (GEOJSON.test(name)) return take(readGeoJson(source), addRow);
  if (/\.shp$/i.test(name)) {
    await take(readAddrfeat(source, tableOf(source, beside)), (segment) => void writer.addSegment(segment));
    const county = countyOfFile(name);
    if (county && report.loaded > 0) writer.addCensusFile(county, basename(name, extname(name)));
    return report;
  }
  if (bundled ? !CSV.test(name) : SHAPEFILE_PART.test(name)) return undefined;
  return take(readCsv(source), addRow).catch((error) => {
    if (!(bundled && error instanceof NoAddressColumns)) throw error;
    return undefined;
  });
}

function tableOf({ name }: Source, beside: Source[]): Source {
  const wanted = name.replace(/shp$/, "dbf").replace(/SHP$/, "DBF");
  const onDisk = [wanted, `${wanted}.gz`].find((path) => existsSync(path));
  const table = onDisk ? fileSource(onDisk) : beside.find((source) => source.name === wanted);
  if (!table) throw new UnreadableFile(`${basename(wanted)} is missing. Put it beside the .shp file`);
  return table;
}

export const describeSkipped = ({ skipped }: FileReport): string[] =>
  [...skipped].map(
    ([reason, { count, first }]) => `${count.toLocaleString("en-US")} with ${reason}, first at row ${first}`,
  );
