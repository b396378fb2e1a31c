import type { NewPoint } from "../imported/address-writer";
import { takeNumber } from "../text/street-line";
import { wordsOf } from "../text/words";
import { localityAt } from "./locality";

export const COLUMNS = ["lon", "lat", "number", "street", "unit", "city", "postcode"] as const;

/** An OpenAddresses record, as text. */
export type AddressRow = Record<(typeof COLUMNS)[number], string>;

/** A record with its line or record number, or the reason that it can't be used. */
export type Read<Record> = { at: number } & ({ record: Record } | { skipped: string });

/** The whole file is unusable, for a reason that its owner can mend. */
export class UnreadableFile extends Error {}

const MAX_NAME_LENGTH = 100;

/** A decimal comma can't be a thousands separator here, since no coordinate reaches 1,000. */
function degrees(text: string): number {
  const plain = text.replace("−", "-").replace(",", ".");
  return /^[-+]?\d+(?:\.\d+)?(?:e[-+]?\d+)?$/i.test(plain) ? Number(plain) : Number.NaN;
}

/** Spreadsheets write 14824 as "14,824" or "14824.0". */
const wholeNumber = (text: string): string =>
  text.replace(/[.,]0{1,2}$/, "").replace(/^(\d{1,3})[,. '](\d{3})$/, "$1$2");

function houseNumber(text: string): string | undefined {
  if (/^\d{1,6}$/.test(text)) return text;
  const words = wordsOf(wholeNumber(text).replace(/^(\d+) ([a-z])$/i, "$1$2"));
  const { number, rest } = takeNumber(words);
  // "3-Jan" and "1-3-2027" are what a spreadsheet makes of 1-3.
  return number && rest.length === 0 && !/^-/.test(text) ? number : undefined;
}

/** Spreadsheets also drop a ZIP code's leading zeros. */
export function zipCode(text: string): string {
  const [, zip = ""] = /^(\d{5}(?=[- ]?\d{4}$)|\d{3,5}$)/.exec(wholeNumber(text)) ?? [];
  return zip ? zip.padStart(5, "0") : "";
}

export const isStreetName = (text: string): boolean => text.length <= MAX_NAME_LENGTH && /[a-z\d]/i.test(text);

/** The point, or the reason that the row isn't one. */
export function pointOf(row: AddressRow): NewPoint | string {
  if (row.street.includes("\uFFFD") || row.city.includes("\uFFFD")) return "text that isn't UTF-8";
  if (!row.street) return "no street";
  if (!isStreetName(row.street) || row.city.length > MAX_NAME_LENGTH) return "an unreadable street or city";
  // County files put 0 on land that has no address yet.
  if (/^0*$/.test(row.number)) return "no house number";
  const number = houseNumber(row.number);
  if (!number) return "an unreadable house number";

  const point = { lat: degrees(row.lat), lng: degrees(row.lon) };
  if (!(Math.abs(point.lat) <= 180 && Math.abs(point.lng) <= 180)) return "missing or unreadable coordinates";
  const locality = localityAt(point, { city: row.city, zip: zipCode(row.postcode) });
  if (!locality) return "a point outside the United States, or LON and LAT swapped";
  return { ...point, number, street: row.street, hasUnit: row.unit !== "", locality };
}

/** Exports write a missing value in several ways. */
export function cellText(value: unknown): string {
  const text = String(value ?? "")
    .normalize("NFKC")
    .replace(/\p{Cc}/gu, " ")
    .trim();
  return /^(?:null|n\/a|na|nan|none|#n\/a|\\N|-)$/i.test(text) ? "" : text;
}
