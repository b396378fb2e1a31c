import { type Options, parse } from "csv-parse";
import { type AddressRow, COLUMNS, cellText, type Read, UnreadableFile } from "./address-row";
import { piped, type Source } from "./sources";

const DELIMITERS = [",", ";", "\t", "|"];
const REQUIRED = ["lon", "lat", "number", "street"];
const OTHER_NAMES: Record<string, string> = {
  longitude: "lon",
  lng: "lon",
  latitude: "lat",
  zip: "postcode",
  zipcode: "postcode",
  postalcode: "postcode",
};
/** A title and notes may stand above the header. */
const MAX_HEADER_LINE = 20;

const LENIENT: Options = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // An unclosed quote would otherwise swallow the rest of the file.
  max_record_size: 64 * 1024,
};

export class NoAddressColumns extends UnreadableFile {}

function columnName(cell: string): string {
  const name = cell.toLowerCase().replace(/[^a-z]/g, "");
  return OTHER_NAMES[name] ?? name;
}

async function findHeader(source: Source): Promise<{ delimiter: string; names: string[]; rowsAbove: number }> {
  let missing = REQUIRED;
  for (const delimiter of DELIMITERS) {
    const options = { ...LENIENT, delimiter, to: MAX_HEADER_LINE, skip_records_with_error: true };
    const input = await source.open();
    let rowsAbove = 0;
    try {
      for await (const cells of piped(input, parse(options))) {
        const names: string[] = cells.map(columnName);
        const absent = REQUIRED.filter((name) => !names.includes(name));
        if (absent.length === 0) return { delimiter, names, rowsAbove };
        if (absent.length < missing.length) missing = absent;
        rowsAbove++;
      }
    } finally {
      input.destroy();
    }
  }
  const list = missing.join(", ").toUpperCase();
  throw new NoAddressColumns(`its header has no ${list}. An OpenAddresses CSV starts LON,LAT,NUMBER,STREET`);
}

export async function* readCsv(source: Source): AsyncGenerator<Read<AddressRow>> {
  const { delimiter, names, rowsAbove } = await findHeader(source);
  const repeated = COLUMNS.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (repeated) throw new UnreadableFile(`it has two ${repeated.toUpperCase()} columns. Remove one`);
  const columns = COLUMNS.map((name) => [name, names.indexOf(name)] as const);
  const leastCells = Math.max(...REQUIRED.map((name) => names.indexOf(name))) + 1;

  // Rows are counted as a spreadsheet counts them.
  let at = 0;
  for await (const cells of piped(await source.open(), parse({ ...LENIENT, delimiter })) as AsyncIterable<string[]>) {
    if (++at <= rowsAbove + 1) continue;
    const filled = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
    if (filled === 0) continue;
    if (filled > names.length || cells.length < leastCells) {
      yield { at, skipped: "more or fewer cells than the header" };
      continue;
    }
    const record: AddressRow = { lon: "", lat: "", number: "", street: "", unit: "", city: "", postcode: "" };
    for (const [name, index] of columns) record[name] = cellText(cells[index]);
    // Files that were joined end to end repeat their header.
    if (record.number.toLowerCase() !== "number") yield { at, record };
  }
}
