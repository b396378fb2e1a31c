import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";
import { isRealDate } from "../rules/calendar";
import { languageOf, type Phrase } from "../rules/language";
import { parseDollars, toCents, toDollars } from "../rules/pay";

/** A rule's message in the language that was passed to `v.safeParse`. */
export const say =
  (phrase: Phrase) =>
  (issue: { lang?: string }): string =>
    phrase[languageOf(issue.lang)];

export const REQUIRED = say({ en: "Fill this in.", es: "Completa este campo." });
export const CHOOSE_ONE = say({ en: "Choose one.", es: "Elige una opción." });

/** The longest emoji, a family or a flag, takes about this many UTF-16 units. */
const UNITS_PER_CHARACTER = 16;

/** Characters as a person counts them: an emoji is one. */
export const characterCount = countGraphemes;

function boundedText(tidy: (typed: string) => string, max: number, required: boolean) {
  const tooLong = say({ en: `Use at most ${max} characters.`, es: `Usa como máximo ${max} caracteres.` });
  return v.pipe(
    v.string(REQUIRED),
    v.description(`At most ${max} characters.`),
    v.maxLength(max * UNITS_PER_CHARACTER, tooLong),
    // Databases, mail and spreadsheets choke on control characters and on half a surrogate pair.
    v.transform((typed) => tidy(typed.replace(/[^\P{Cc}\t\n\r]|\p{Cs}/gu, "").normalize()).trim()),
    v.check((text) => !required || /[^\s\p{Cf}]/u.test(text), REQUIRED),
    v.check((text) => text.length <= max || characterCount(text) <= max, tooLong),
  );
}

/** One line of text; line breaks and runs of spaces become one space. */
export const line = (max: number, { required = true } = {}) =>
  boundedText((typed) => typed.replace(/\s+/g, " "), max, required);

export const paragraphs = (max: number, { required = true } = {}) =>
  boundedText((typed) => typed.replace(/\r\n?/g, "\n"), max, required);

export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

const BAD_EMAIL = say({
  en: "Enter an email like name@example.com.",
  es: "Escribe un correo como nombre@example.com.",
});
export const Email = v.pipe(
  v.string(BAD_EMAIL),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, BAD_EMAIL),
  v.rfcEmail(BAD_EMAIL),
  v.regex(/\.[^.@]{2,}$/, BAD_EMAIL),
);

const BAD_DATE = say({ en: "Enter a real date.", es: "Escribe una fecha válida." });
export const CalendarDate = v.pipe(
  v.string(BAD_DATE),
  v.description("YYYY-MM-DD"),
  v.trim(),
  v.check(isRealDate, BAD_DATE),
);

/** Milliseconds since 1970. */
export const Timestamp = v.pipe(v.number(), v.description("Milliseconds since 1970, UTC."));

export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

const BAD_AMOUNT = say({
  en: "Enter an amount like 18.50 or 45,000.",
  es: "Escribe una cantidad como 18.50 o 45,000.",
});
/** A number, or an amount as typed. Rounded to the cent. */
export const Dollars = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.maxLength(24, BAD_AMOUNT))], BAD_AMOUNT),
  v.transform((amount) => toDollars(toCents(typeof amount === "string" ? parseDollars(amount) : amount))),
  v.check((dollars) => dollars >= 0 && dollars <= 10_000_000, BAD_AMOUNT),
);

export const Nothing = v.object({});

/** A list's `nextCursor`, passed back unchanged. */
export const Cursor = v.nullish(v.pipe(v.string(), v.maxLength(200)));

export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });
