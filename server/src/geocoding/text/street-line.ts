import { streetLabel } from "./street-name";
import { DIRECTIONS, inFull, MAIN_SUFFIXES, UNIT_WORDS } from "./vocabulary";
import { titleCase } from "./words";

/** All of an address that comes before its town. */
export interface StreetLine {
  /** Such as "236", "0236", "236A" or "236 1/2". Empty if there is none. */
  number: string;
  street: string[];
  unit: string;
  poBox: string;
  /** No unit or other words follow the street. */
  endsWithStreet: boolean;
}

const HOUSE_NUMBER = /^(\d{1,6})(?:-?([A-Z])|-(\d+[A-Z]?))?$/;
const PO_BOX = /\b(?:(?:P ?O|POST OFFICE) ?BOX|POB|APARTADO(?: POSTAL)?|^BOX)(?: #)? ?(\d\S*)/;

/** Takes a house number off the front of the words. */
export function takeNumber(words: readonly string[]): { number: string; rest: string[] } {
  const [, digits, letter = ""] = HOUSE_NUMBER.exec(words[0] ?? "") ?? [];
  if (!digits) return { number: "", rest: [...words] };
  const half = words[1] === "1/2";
  return { number: `${digits}${letter}${half ? " 1/2" : ""}`, rest: words.slice(half ? 2 : 1) };
}

export function parseStreetLine(words: readonly string[]): StreetLine {
  const text = words.join(" ");
  const parts = text
    .replace(PO_BOX, ",")
    .replace(/^# (?=\d+ [^\d,])/, "")
    .replace(/^(\d+[A-Z]?) , (?=[A-Z])/, "$1 ")
    .split(",")
    .map((part) => part.split(" ").filter(Boolean))
    .filter((part) => part.length > 0);
  if (UNIT_WORDS.has(parts[0]?.[0] ?? "") && HOUSE_NUMBER.test(parts[0]?.[2] ?? "")) {
    parts.splice(0, 1, parts[0]?.slice(0, 2) ?? [], parts[0]?.slice(2) ?? []);
  }

  // A business's name or a unit may come first.
  const numberedPart = parts.findIndex((part) => part.length > 1 && HOUSE_NUMBER.test(part[0] ?? ""));
  const at = Math.max(0, numberedPart);
  const [main = [], next = []] = parts.slice(at);
  const trailingDirection = next.length === 1 && DIRECTIONS.has(inFull(next[0] ?? "")) ? next : [];
  const { number, rest } = main[1] === "AND" ? { number: "", rest: main } : takeNumber(main);

  const unitAt = unitStart(rest);
  const unitPart = parts.find((part, index) => index !== at && isUnit(part)) ?? [];
  const street = [...rest.slice(0, unitAt), ...trailingDirection];
  return {
    number,
    street,
    endsWithStreet: street.length > 0 && street.at(-1) === words.at(-1),
    unit: unitLabel([...rest.slice(unitAt), ...unitPart]),
    poBox: PO_BOX.exec(text)?.[1] ?? "",
  };
}

const isUnitId = (word = ""): boolean => /\d/.test(word) || (word.length === 1 && !DIRECTIONS.has(inFull(word)));

const isUnit = (words: string[]): boolean =>
  words.some((word) => UNIT_WORDS.has(word)) || (words.length === 1 && isUnitId(words[0]));

function unitStart(words: string[]): number {
  const named = words.findIndex((word, index) => {
    const id = words[index + 1] ?? "";
    // "Space" and "Lot" are also in street names, where no short or numbered word follows them.
    return index > 0 && UNIT_WORDS.has(word) && (id.length <= 2 || /\d/.test(id)) && !MAIN_SUFFIXES.has(inFull(id));
  });
  if (named > 0) return /^FL/.test(words[named] ?? "") && named === words.length - 1 ? Math.max(1, named - 1) : named;

  const full = words.map(inFull);
  const suffixAt = words.length - (DIRECTIONS.has(full.at(-2) ?? "") ? 3 : 2);
  if (!isUnitId(words.at(-1)) || !MAIN_SUFFIXES.has(full[suffixAt] ?? "")) return words.length;
  // In "W Avenue J-8" and "County Road 14", the last word is the street's name.
  const name = full.slice(0, suffixAt).filter((word) => !DIRECTIONS.has(word));
  const unnamed = name.length === 0 || ["COUNTY", "CO", "STATE", "FOREST"].includes(name.at(-1) ?? "");
  return unnamed && ["AVENUE", "ROAD"].includes(full[suffixAt] ?? "") ? words.length : words.length - 1;
}

function unitLabel(words: string[]): string {
  const label = words.map((word) => (UNIT_WORDS.has(word) || /^\d+[A-Z]{2}$/.test(word) ? titleCase(word) : word));
  return words.length === 1 && isUnitId(words[0]) ? `#${words[0]}` : label.join(" ").replaceAll("# ", "#");
}

export const joinLine = (...parts: string[]): string => parts.filter(Boolean).join(" ");

/** The line as typed, tidied. */
export function lineLabel({ number, street, unit, poBox }: StreetLine): string {
  if (poBox && !(number && street.length > 0)) return `PO Box ${poBox}`;
  const streets = street.join(" ").split(number ? "," : " AND ");
  return joinLine(number, streets.map((name) => streetLabel(name.split(" "))).join(" & "), unit);
}
