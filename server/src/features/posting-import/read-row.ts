import { type PostingFields, PostingForm } from "@local-job-map/core/contract/posting-form";
import type { ImportColumn } from "@local-job-map/core/contract/posting-import";
import { CATEGORIES, TERM_NAMES } from "@local-job-map/core/rules/job-terms";
import type { Language, Phrase } from "@local-job-map/core/rules/language";
import { PAY_TYPES } from "@local-job-map/core/rules/pay";
import * as v from "valibot";
import type { Location } from "../postings/access";
import { keyOf, type SheetRow } from "./header";

export interface Problem {
  column: ImportColumn;
  message: string;
}

const namesOf = <Term extends keyof typeof TERM_NAMES>(terms: readonly Term[]) =>
  terms.flatMap((term) => Object.values(TERM_NAMES[term]).map((name) => [keyOf(name), term] as const));
const meaning = <Value>(value: Value, words: string) => words.split(" ").map((word) => [word, value] as const);

const CATEGORY_WORDS = new Map([
  ...namesOf(CATEGORIES),
  ...meaning("restaurant", "restaurants restaurante"),
  ...meaning("trades", "trade"),
]);
const PAY_TYPE_WORDS = new Map([
  ...namesOf(PAY_TYPES),
  ...meaning("hourly", "hour perhour hr"),
  ...meaning("salaried", "salary yearly annual annually year peryear salario anual"),
]);
const YES_OR_NO = new Map([
  ...meaning(true, "yes y true t 1 x si verdadero"),
  ...meaning(false, "no n false f 0 falso"),
]);

const oneOf = (names: Phrase[]): Phrase => ({
  en: `Use one of: ${names.map(({ en }) => en).join(", ")}.`,
  es: `Usa una de estas opciones: ${names.map(({ es }) => es).join(", ")}.`,
});
const OVERFLOWS = {
  en: "This row has more cells than the header. Put text that holds a comma in quotation marks.",
  es: "Esta fila tiene más celdas que el encabezado. Pon entre comillas el texto que lleve comas.",
};
const NOT_A_DATE = { en: "Write the date as YYYY-MM-DD.", es: "Escribe la fecha como AAAA-MM-DD." };
const twoDates = ([one, other]: string[]) => ({
  en: `This could be ${one} or ${other}. Write it in that form.`,
  es: `Puede ser ${one} o ${other}. Escríbela de esa forma.`,
});

/** By name, or else by a street or a town that only one location has. */
export function locationFinder(locations: Location[]): (cell: string | undefined) => Location | undefined {
  const byKey = new Map<string, Location | undefined>();
  for (const location of locations) {
    for (const key of new Set([location.street, location.city].map(keyOf)))
      byKey.set(key, byKey.has(key) ? undefined : location);
  }
  for (const location of locations) byKey.set(keyOf(location.name), location);
  return (cell) => (cell === undefined && locations.length === 1 ? locations[0] : byKey.get(keyOf(cell ?? "")));
}

export const unknownLocation = (locations: Location[]): Phrase =>
  oneOf(locations.slice(0, 10).map(({ name }) => ({ en: name, es: name })));

interface Reading {
  language: Language;
  readDate(cell: string): string[];
  /** What the sheet doesn't say: an updated posting's own values. */
  kept: Partial<PostingFields>;
}

/** A row's fields by the editor's own rules, or what is wrong with it. */
export function readRow(
  { cells, overflows }: SheetRow,
  { language, readDate, kept }: Reading,
): PostingFields | Problem[] {
  const problems: Problem[] = overflows ? [{ column: "description", message: OVERFLOWS[language] }] : [];
  function word<Value>(column: ImportColumn, words: Map<string, Value>, names: Phrase[]): Value | undefined {
    const value = words.get(keyOf(cells[column] ?? ""));
    if (value === undefined) problems.push({ column, message: oneOf(names)[language] });
    return value;
  }

  const dates = cells.applyBy ? readDate(cells.applyBy) : [];
  if (cells.applyBy && dates.length !== 1)
    problems.push({ column: "applyBy", message: (dates[1] ? twoDates(dates) : NOT_A_DATE)[language] });
  const { title = "", payMin = "", payMax = null, schedule = "", description = "", benefits = kept.benefits } = cells;
  const typed = {
    ...kept,
    ...{ title, payMin, payMax, schedule, description, benefits, applyBy: dates[0] },
    category: word(
      "category",
      CATEGORY_WORDS,
      CATEGORIES.map((category) => TERM_NAMES[category]),
    ),
    payType: word(
      "payType",
      PAY_TYPE_WORDS,
      PAY_TYPES.map((payType) => TERM_NAMES[payType]),
    ),
    showFullAddress: cells.showFullAddress
      ? word("showFullAddress", YES_OR_NO, [
          { en: "Yes", es: "Sí" },
          { en: "No", es: "No" },
        ])
      : (kept.showFullAddress ?? true),
  };

  const result = v.safeParse(PostingForm, typed, { lang: language });
  for (const issue of result.issues ?? []) {
    const column = v.getDotPath(issue) as ImportColumn;
    if (!problems.some((problem) => problem.column === column)) problems.push({ column, message: issue.message });
  }
  return result.success && problems.length === 0 ? result.output : problems;
}
