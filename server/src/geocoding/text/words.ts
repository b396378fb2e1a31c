import { inFull, ORDINALS, TENS } from "./vocabulary";

/** Upper-case words without accents. A comma and "#" are words of their own, and "&" becomes AND. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}'‘’`]/gu, "")
    .toUpperCase()
    .replace(/\b([NS])\.([EW])\b/g, "$1$2")
    .replace(/[&@]| \/ /g, " AND ")
    .replace(/[;\n()]/g, ",")
    .replace(/\p{Pd}/gu, "-")
    .replaceAll("⁄", "/");
  return plain.match(/[A-Z0-9]+(?:[-/][A-Z0-9]+)*|[,#]/g) ?? [];
}

/** One spelling for each word: "Fifth" and "5th" are 5, "Ave" is AVENUE, and "J8" and "J-8" are J then 8. */
export function standardWords(words: readonly string[]): string[] {
  const standard: string[] = [];
  for (const part of words.flatMap((word) => word.split(/[-/]/))) {
    const spelled = ORDINALS.get(part);
    const tens = spelled?.length === 1 ? TENS.get(standard.at(-1) ?? "") : undefined;
    // The ending is loose so that "12ht" and "2d" count.
    const number = spelled ?? /^(\d+)(?:[A-Z]{2,3}|[DHRT])$/.exec(part)?.[1];
    if (tens) standard.splice(-1, 1, tens + spelled);
    else if (number) standard.push(number);
    else if (/^[A-Z]\d+$|^\d+[A-Z]$/.test(part)) standard.push(...part.split(/(?<=[A-Z])|(?=[A-Z])/).map(inFull));
    else standard.push(inFull(part));
  }
  return standard;
}

/** Spaces don't count, so "Mc Farland" is "McFarland". A name that starts with "St" means Saint. */
export const keyOf = (standard: readonly string[]): string => standard.join("").replace(/^STREET(?=.)/, "SAINT");

export const townKey = (name: string): string => keyOf(standardWords(wordsOf(name)));

/** One letter added, dropped, changed or swapped with its neighbour. */
export function oneTypoApart(a: string, b: string): boolean {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return a.slice(at + (swapped ? 2 : 1)) === b.slice(at + (swapped ? 2 : 1));
}

export const titleCase = (text: string): string =>
  text
    .toLowerCase()
    .replace(/(?<![\p{L}\d'’])\p{L}|(?<=\bmc|\bo['’])\p{L}|(?<=\d)\p{L}\b|\b(?:us|mlk)\b/gu, (start) =>
      start.toUpperCase(),
    );
