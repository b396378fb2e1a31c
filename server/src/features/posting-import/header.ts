import {
  fileTooLarge,
  IMPORT_COLUMNS,
  type ImportColumn,
  MAX_IMPORT_ROWS,
} from "@local-job-map/core/contract/posting-import";
import { Refusal } from "@local-job-map/core/contract/refusal";
import type { Language, Phrase } from "@local-job-map/core/rules/language";

export type Table = string[][];

export interface SheetRow {
  line: number;
  /** Only those that aren't empty. */
  cells: Partial<Record<ImportColumn, string>>;
  /** It has text to the right of the last heading, as when a comma went unquoted. */
  overflows: boolean;
}

/** A title and notes may stand above the header. */
export const HEADER_WITHIN_ROWS = 20;
const REQUIRED: ImportColumn[] = ["title", "category", "payType", "payMin", "schedule", "description"];

/** Text with its case, accents, spaces and punctuation taken out. */
export const keyOf = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

const COLUMNS = new Map(
  Object.entries(IMPORT_COLUMNS).flatMap(([column, { en, es }]) =>
    [en, es].map((name) => [keyOf(name), column as ImportColumn] as const),
  ),
);
const columnsOf = (row: string[]) => row.map((cell) => COLUMNS.get(keyOf(cell)));
const headings = (row: string[]) => columnsOf(row).filter(Boolean).length;

function findHeader(table: Table): { at: number; count: number } {
  const counts = table.slice(0, HEADER_WITHIN_ROWS).map(headings);
  const count = Math.max(0, ...counts);
  return { at: counts.indexOf(count), count };
}

/** The sheet, or the separator, under which the most of our headings show. */
export const bestByHeader = <Choice>(choices: Choice[], tableOf: (choice: Choice) => Table): Choice | undefined =>
  choices.map((choice) => ({ choice, ...findHeader(tableOf(choice)) })).sort((a, b) => b.count - a.count)[0]?.choice;

const badHeader = (phrase: Phrase) => new Refusal("BAD_HEADER", 400, phrase);
const named = (columns: ImportColumn[], language: Language) =>
  columns.map((column) => IMPORT_COLUMNS[column][language]).join(", ");

export function rowsOf(table: Table): SheetRow[] {
  const { at } = findHeader(table);
  const header = table[at] ?? [];
  const columns = columnsOf(header);
  const missing = REQUIRED.filter((column) => !columns.includes(column));
  if (missing.length > 0) {
    throw badHeader({
      en: `The header row needs these columns: ${named(missing, "en")}. The template has them all.`,
      es: `A la fila de encabezado le faltan estas columnas: ${named(missing, "es")}. La plantilla las tiene todas.`,
    });
  }
  const twice = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (twice) {
    throw badHeader({
      en: `Two columns are named ${named([twice], "en")}.`,
      es: `Hay dos columnas llamadas ${named([twice], "es")}.`,
    });
  }

  const width = header.findLastIndex((cell) => cell.trim()) + 1;
  const rows: SheetRow[] = [];
  for (const [index, row] of table.entries()) {
    if (index <= at || !row.some((cell) => cell.trim())) continue;
    const cells = Object.fromEntries(
      columns.flatMap((column, place) => (column && row[place]?.trim() ? [[column, row[place].trim()]] : [])),
    );
    const repeatsHeader = COLUMNS.get(keyOf(cells.title ?? "")) === "title" && headings(row) >= REQUIRED.length;
    if (repeatsHeader) continue;
    if (
      rows.push({ line: index + 1, cells, overflows: row.slice(width).some((cell) => cell.trim()) }) > MAX_IMPORT_ROWS
    )
      throw fileTooLarge();
  }
  if (rows.length === 0)
    throw badHeader({ en: "There are no rows under the header.", es: "No hay filas debajo del encabezado." });
  return rows;
}
