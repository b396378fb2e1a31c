import { DIRECTIONS, inFull, inShort, MAIN_SUFFIXES, SUFFIXES } from "./vocabulary";
import { keyOf, oneTypoApart, standardWords, titleCase } from "./words";

/** One way to divide a street's name. "Forest Park" may or may not end in a suffix, so a name has several. */
export interface StreetForm {
  before: string;
  key: string;
  suffix: string;
  after: string;
  /** What it took to read the typed words this way. */
  cost: number;
}

/** How unlikely each slip is. A match's costs add up, and the cheapest match comes first. */
export const SLIP = {
  missingPart: 1,
  extraPart: 2,
  movedDirection: 1,
  wrongSuffix: 4,
  wrongDirection: 5,
  strayWords: 2,
  typo: 3,
} as const;

const ALIASES: [RegExp, string][] = [
  [/\b(?:(?:DRIVE|DOCTOR|REV) )*(?:MARTIN L(?:UTHER)? KING|M ?L ?K(?:ING)?)(?: JUNIOR)?\b/, "MARTIN LUTHER KING"],
  [/\bCESAR EAST CHAVEZ\b/, "CESAR CHAVEZ"],
  [/\b(?:(?:U SOUTH|US|STATE|CO|CA|OR|WA) (?:HIGHWAY |ROUTE )?|ROUTE |SR |SH )(?=\d)/, "HIGHWAY "],
  [/\b(?:(?:COUNTY|CO) ROAD|CR) (?=\d|[A-Z]{1,2}\b)/, "COUNTY ROAD "],
];

const NEVER_A_NAME = new Set(["STREET", "AVENUE", "ROAD", "DRIVE", "BOULEVARD"]);
const SUFFIX_SPELLINGS = [...MAIN_SUFFIXES, "HIGHWAY", "LOOP", "TRAIL", "AVE", "BLVD", "PKWY", "HWY"];

function streetWords(words: readonly string[]): string[] {
  const text = standardWords(words).join(" ");
  return ALIASES.reduce((name, [pattern, alias]) => name.replace(pattern, alias), text).split(" ");
}

/** The most divided form comes first. */
function divide(words: readonly string[], cost: number): StreetForm[] {
  const optional = (known: ReadonlySet<string>, word = "") => (known.has(word) ? [word, ""] : [""]);
  const forms: StreetForm[] = [];
  for (const before of optional(DIRECTIONS, words[0])) {
    for (const after of optional(DIRECTIONS, words.at(-1))) {
      const middle = words.slice(before ? 1 : 0, after ? -1 : undefined);
      for (const suffix of optional(SUFFIXES, middle.at(-1))) {
        const key = keyOf(suffix ? middle.slice(0, -1) : middle);
        // "E Avenue S" is Avenue S, not the south part of an avenue called E.
        const lettered = DIRECTIONS.has(key) && suffix === "AVENUE" && after;
        if (key && !NEVER_A_NAME.has(key) && !lettered) forms.push({ before, key, suffix, after, cost });
      }
    }
  }
  return forms;
}

/** The forms of a name in the address data. */
export const formsOf = (words: readonly string[]): StreetForm[] => divide(streetWords(words), 0);

/** The forms of a typed name, which may hold stray words or a misspelt direction or suffix. */
export function typedFormsOf(typed: readonly string[], keepLastWords: boolean): StreetForm[] {
  const words = streetWords(typed);
  const [first = "", second = "", ...rest] = words;
  const forms = divide(words, 0);
  if (words.length < 2) return forms;

  const add = (variant: string[], cost: number) => forms.push(...divide(variant, cost));
  if (DIRECTIONS.has(first + second)) add([first + second, ...rest], 0);
  if (/^[A-Z]$/.test(first) && rest.length > 0) add(words.slice(1), SLIP.strayWords);
  if (/^\d+$/.test(typed.at(-1) ?? "") && !/^(?:HIGHWAY|ROAD|AVENUE)$/.test(words.at(-2) ?? ""))
    add(words.slice(0, -1), SLIP.strayWords);

  const end = words.findLastIndex((word) => SUFFIXES.has(word));
  const ending = DIRECTIONS.has(words[end + 1] ?? "") ? end + 2 : end + 1;
  if (!keepLastWords && end > 0 && ending < words.length && MAIN_SUFFIXES.has(words[end] ?? "")) {
    add(words.slice(0, ending), SLIP.strayWords);
  }

  for (const direction of DIRECTIONS) {
    if (!DIRECTIONS.has(first) && oneTypoApart(first, direction)) add(words.with(0, direction), SLIP.typo);
  }
  const last = words.at(-1) ?? "";
  for (const suffix of SUFFIX_SPELLINGS) {
    if (!MAIN_SUFFIXES.has(last) && oneTypoApart(last, suffix)) add(words.with(-1, inFull(suffix)), SLIP.typo);
  }
  return forms;
}

/** What a known street's key may start with, if the last typed word is unfinished. */
export function startsOf(typed: readonly string[]): string[] {
  const words = streetWords(typed);
  const unfinished = [...words.slice(0, -1), (typed.at(-1) ?? "").replace(/(?<=\d)[A-Z]+$/, "")];
  const named = words.length > 1 || /^\d|../.test(typed[0] ?? "");
  return named ? [...new Set([keyOf(unfinished), keyOf(words)])] : [];
}

function partCost(typed: string, known: string, wrong: number): number {
  if (typed === known) return 0;
  if (!typed) return SLIP.missingPart;
  return known ? wrong : SLIP.extraPart;
}

function directionCost(typed: StreetForm, known: StreetForm): number {
  const moved = typed.before !== known.before && typed.before + typed.after === known.before + known.after;
  if (moved) return SLIP.movedDirection;
  return (
    partCost(typed.before, known.before, SLIP.wrongDirection) + partCost(typed.after, known.after, SLIP.wrongDirection)
  );
}

/** Among short or numbered names, a neighbour by one character is another street. */
export const allowsTypos = (key: string): boolean => key.length >= 3 && !/^\d+$/.test(key);

const digitsOf = (key: string): string => key.replace(/\D/g, "");

function keyCost(typed: string, known: string): number {
  if (typed === known) return 0;
  const typo = allowsTypos(known) && oneTypoApart(typed, known) && digitsOf(typed) === digitsOf(known);
  // "Avenue J" and "Avenue K" are a mile apart.
  return typo && !/^AVENUE.\d*$/.test(known) ? SLIP.typo : Number.POSITIVE_INFINITY;
}

/** The least that it costs to take the typed name for the known one; infinite if they are different names. */
export function streetCost(typedForms: readonly StreetForm[], knownForms: readonly StreetForm[]): number {
  let least = Number.POSITIVE_INFINITY;
  for (const typed of typedForms) {
    for (const known of knownForms) {
      const cost = typed.cost + keyCost(typed.key, known.key);
      if (cost >= least) continue;
      const suffixCost = partCost(typed.suffix, known.suffix, SLIP.wrongSuffix);
      least = Math.min(least, cost + directionCost(typed, known) + suffixCost);
    }
  }
  return least;
}

/** As on a street sign: "40TH STREET EAST" is "40th St E", and "WEST AVENUE J-8" is "W Avenue J-8". */
export function streetLabel(words: readonly string[]): string {
  const [form] = divide(
    words.map((word) => inFull(word.toUpperCase())),
    0,
  );
  const suffixAt = words.length - (form?.after ? 2 : 1);
  const label = words.map((word, index) => {
    const short = inShort(word.toUpperCase());
    if ((index === 0 && form?.before) || (index === words.length - 1 && form?.after)) return short;
    return titleCase(index === suffixAt && form?.suffix ? short : word);
  });
  return label.join(" ");
}
