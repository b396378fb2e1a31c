import type { AddressIndex, StreetName } from "../imported/address-index";
import type { Reading } from "../text/read-address";
import { type StreetForm, streetCost, typedFormsOf } from "../text/street-name";

/** A known street that the typed words may mean. */
export interface StreetGuess {
  name: StreetName;
  reading: Reading;
  cost: number;
}

/** No street has a longer name; past this the text is something else. */
const MAX_STREET_WORDS = 12;

export const typedForms = (words: string[], { literal }: Reading): StreetForm[] =>
  words.length === 0 || words.length > MAX_STREET_WORDS ? [] : typedFormsOf(words, literal);

/** Cheapest first. */
export function guessStreets(
  index: AddressIndex,
  reading: Reading,
  forms: StreetForm[],
  spelling: "namesKeyed" | "namesMisspelt",
): StreetGuess[] {
  if (forms.length === 0) return [];
  return index[spelling]([...new Set(forms.map(({ key }) => key))])
    .map((name) => ({ name, reading, cost: reading.cost + streetCost(forms, name.forms) }))
    .filter(({ cost }) => Number.isFinite(cost))
    .sort((a, b) => a.cost - b.cost);
}
