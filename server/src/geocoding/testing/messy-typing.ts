import { metersBetween } from "@local-job-map/core/rules/distance";
import { least } from "../matching/least";
import type { KnownAddress } from "./reference-addresses";

export type Random = () => number;

export const pick = <Item>(items: readonly Item[], random: Random): Item =>
  items[Math.floor(random() * items.length)] as Item;

interface Typing extends KnownAddress {
  unit: string;
  state: string;
  finish(text: string): string;
}

/** Gives nothing for an address that the change doesn't apply to. */
type Change = (typing: Typing, random: Random, others: KnownAddress[]) => Partial<Typing> | undefined;

// These lists are kept apart from the geocoder's own, so that a gap in those shows.
const SHORT: Record<string, string> = Object.fromEntries(
  `North:N South:S East:E West:W Northeast:NE Northwest:NW Southeast:SE Southwest:SW Street:St Avenue:Ave Road:Rd Drive:Dr
  Lane:Ln Court:Ct Place:Pl Boulevard:Blvd Terrace:Ter Circle:Cir Parkway:Pkwy Highway:Hwy Mount:Mt`
    .split(/\s+/)
    .map((pair) => pair.split(":")),
);
const ORDINALS = "First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth Eleventh Twelfth".split(" ");
const DIRECTION = /^(?:North|South|East|West|North(?:east|west)|South(?:east|west)|[NS][EW]?|[EW])\.? (?=\S+ \S)/;
const SUFFIX =
  /(?<=\S) (?:Street|St|Avenue|Ave|Road|Rd|Drive|Dr|Lane|Ln|Court|Ct|Place|Pl|Way|Loop|Boulevard|Blvd|Terrace|Ter|Circle|Cir)\.?$/;

const restreet = ({ street }: Typing, changed: string) => (changed === street ? undefined : { street: changed });

/** Drops, doubles, changes or swaps one letter of a word of four or more. */
function misspell(text: string, random: Random): string {
  const letters = [...text.matchAll(/[a-z]{4,}/gi)].flatMap((word) => Array.from(word[0], (_, at) => word.index + at));
  if (letters.length === 0) return text;
  const at = pick(letters, random);
  const [before, letter = "", next = "", after] = [text.slice(0, at), text[at], text[at + 1], text.slice(at + 2)];
  const other = pick([..."abcdefghijklmnopqrstuvwxyz"], random);
  return before + pick([next, letter + other + next, other + next, next + letter], random) + after;
}

export const CHANGES: Record<string, Change> = {
  "any case": ({ finish }, random) => {
    const upper = random() < 0.5;
    return { finish: (text) => (upper ? finish(text).toUpperCase() : finish(text).toLowerCase()) };
  },
  "no commas": ({ finish }) => ({ finish: (text) => finish(text).replaceAll(",", "") }),
  "short words": (typing, random) => {
    const dot = pick(["", "."], random);
    return restreet(
      typing,
      typing.street.replace(/\w+/g, (word) => (SHORT[word] ? SHORT[word] + dot : word)),
    );
  },
  ordinals: (typing) =>
    restreet(
      typing,
      typing.street.replace(/\b(\d+)(?:st|nd|rd|th)\b/, (_, digits) => ORDINALS[digits - 1] ?? digits),
    ),
  unit: (_, random) => ({ unit: pick([" Apt 4", ", Unit B", " #210", " Ste. 100", " 12B", ", 2nd floor"], random) }),
  "ZIP+4": ({ zip }) => (zip ? { zip: `${zip}-1234` } : undefined),
  "no ZIP": () => ({ zip: "" }),
  "no city": () => ({ city: "", state: "" }),
  "no suffix": (typing) => restreet(typing, typing.street.replace(SUFFIX, "")),
  "no direction": (typing) => restreet(typing, typing.street.replace(DIRECTION, "")),
  "neighbouring town": (typing, _, others) => {
    const elsewhere = others.filter(({ city }) => city !== typing.city);
    return typing.city ? { city: least(elsewhere, (other) => metersBetween(other, typing))?.city } : undefined;
  },
  "typo in street": (typing, random) => restreet(typing, misspell(typing.street, random)),
  "typo in city": ({ city }, random) => (city ? { city: misspell(city, random) } : undefined),
  MLK: (typing, random) =>
    restreet(typing, typing.street.replace("Martin Luther King Jr", pick(["MLK", "MLK Jr", "M.L.K."], random))),
};

/** The address as an Oregonian would type it after these changes; nothing if one of them doesn't apply. */
export function typed(address: KnownAddress, kinds: string[] = [], random = Math.random, others: KnownAddress[] = []) {
  let typing: Typing = { ...address, unit: "", state: "OR", finish: (text) => text };
  for (const kind of kinds) {
    const changed = CHANGES[kind]?.(typing, random, others);
    if (!changed) return undefined;
    typing = { ...typing, ...changed };
  }
  const { number, street, unit, city, state, zip, finish } = typing;
  return finish([`${number} ${street}${unit}`, city, `${state} ${zip}`.trim()].filter(Boolean).join(", "));
}
