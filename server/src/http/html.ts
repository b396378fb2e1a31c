import { htmlEscape } from "escape-goat";

/** Markup that is safe to send. Only the `html` tag and `trustedHtml` make it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

type Part = Html | string | number | false | null | undefined | Part[];

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join("");
  return part || part === 0 ? htmlEscape(String(part)) : "";
}

/** Escapes every value that isn't already `Html`, so that what people typed stays text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: strings }, ...parts.map(markupOf)));

/** For markup from a library or from the operator, never from a user. */
export const trustedHtml = (markup: string): Html => new Html(markup);
