import { promisify } from "node:util";
import { fileTooLarge, MAX_IMPORT_BYTES, unreadableFile } from "@local-job-map/core/contract/posting-import";
import { Refusal } from "@local-job-map/core/contract/refusal";
import { detect } from "chardet";
import { parse } from "csv-parse/sync";
import iconv from "iconv-lite";
import readExcelFile from "read-excel-file/node";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { bestByHeader, HEADER_WITHIN_ROWS, type Table } from "./header";

/** A workbook is a zip file, and a small one can unpack to gigabytes. */
const MAX_UNPACKED_BYTES = 8 * MAX_IMPORT_BYTES;
const ZIP_SIGNATURE = "PK\x03\x04";
const SEPARATORS = [",", ";", "\t", "|"];
const CSV = { record_delimiter: ["\r\n", "\n", "\r"], relax_column_count: true, relax_quotes: true, ltrim: true };

async function readWorkbook(bytes: Buffer): Promise<Table> {
  const zip = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(bytes);
  let unpacked = 0;
  zip.on("entry", (entry: Entry) => {
    unpacked += entry.uncompressedSize;
  });
  await new Promise((resolve, reject) => zip.on("end", resolve).on("error", reject));
  if (unpacked > MAX_UNPACKED_BYTES) throw fileTooLarge();

  const text = (cell: unknown) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ""));
  const sheets = (await readExcelFile(bytes)).map(({ data }) => data.map((row) => row.map(text)));
  return bestByHeader(sheets, (sheet) => sheet) ?? [];
}

function readText(bytes: Buffer): Table {
  const text = iconv.decode(bytes, detect(bytes) ?? "utf-8");
  const top = (delimiter: string) =>
    parse(text, { ...CSV, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
  return parse(text, { ...CSV, delimiter: bestByHeader(SEPARATORS, top) });
}

/** The file's cells, whatever its name says it is. */
export async function readFile(bytes: Buffer): Promise<Table> {
  if (bytes.length > MAX_IMPORT_BYTES) throw fileTooLarge();
  try {
    return bytes.toString("latin1", 0, 4) === ZIP_SIGNATURE ? await readWorkbook(bytes) : readText(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableFile();
  }
}
