import { metersBetween } from "@local-job-map/core/rules/distance";
import type { Gazetteer, Town, Zip } from "../bundled/gazetteer";
import { parseStreetLine, type StreetLine } from "./street-line";
import { SLIP } from "./street-name";
import { DIRECTIONS, inFull, SUFFIXES } from "./vocabulary";
import { keyOf, standardWords, wordsOf } from "./words";

/** One way to divide typed text. Without commas there may be several: "100 Oak Ct" could be in Connecticut. */
export interface Reading {
  line: StreetLine;
  /** Every town of the typed name, those in a service area first. */
  towns: Town[];
  state?: string;
  zip?: Zip;
  cost: number;
}

/** A ZIP code and a town this close may both be right. */
export const NEIGHBOURING_METERS = 30_000;
const MAX_TOWN_WORDS = 4;
const MAX_STATE_WORDS = 3;

/** The likeliest reading comes first. */
export function readAddress(text: string, gazetteer: Gazetteer): Reading[] {
  const { words, zip } = takeZip(text, gazetteer);
  const readings: Reading[] = [];
  for (const { state, rest } of stateChoices(words, gazetteer)) {
    const add = (line: string[], towns: Town[], cost: number) =>
      readings.push({ line: parseStreetLine(line), towns, state, zip, cost });
    const inState = (towns: Town[]) => towns.filter((town) => !state || town.state === state);
    const endings = townEndings(rest);

    const before = readings.length;
    for (const { key, line } of endings) {
      const towns = inState(gazetteer.townsNamed(key));
      if (towns.length > 0) add(line, towns, 0);
    }
    if (!readings.slice(before).some(({ towns }) => towns[0]?.inServiceArea)) {
      for (const { key, line } of endings) {
        const towns = inState(gazetteer.townsMisspelt(key));
        if (towns.length > 0) add(line, towns, SLIP.typo);
      }
    }
    if (!state || !zip || zip.state === state) add(rest, [], 0);
  }
  return readings.sort((a, b) => standing(b) - standing(a));
}

export const townsNearZip = ({ towns, zip }: Reading): Town[] =>
  towns.filter((town) => zip && (town.name === zip.city || metersBetween(town, zip) <= NEIGHBOURING_METERS));

function standing(reading: Reading): number {
  if (townsNearZip(reading).length > 0) return 3;
  if (reading.towns.length > 0) return reading.state ? 2 : 1;
  return 0;
}

function takeZip(text: string, gazetteer: Gazetteer): { words: string[]; zip?: Zip } {
  const line = wordsOf(text)
    .join(" ")
    .replace(/(?: ,)* (?:USA|U S A|US|UNITED STATES(?: OF AMERICA)?|ESTADOS UNIDOS|EE ?UU)(?: ,)*$/, "");
  const found =
    /(?<!BOX |# )(?:^|(?<=[ A-Z]))(\d{5})(?:[- ]?\d{4})?((?: ,)*(?<=, .*|[A-Z] .*) (?:CO|OR|WA|CA))?(?: ,)*$/.exec(
      line,
    );
  const rest = found ? line.slice(0, found.index) + (found[2] ?? "") : line;
  return { words: trimmed(rest.split(" ").filter(Boolean)), zip: found?.[1] ? gazetteer.zip(found[1]) : undefined };
}

const trimmed = (words: string[]): string[] => words.slice(0, words.findLastIndex((word) => word !== ",") + 1);

function stateChoices(words: string[], gazetteer: Gazetteer): { state?: string; rest: string[] }[] {
  const choices = [];
  for (let count = Math.min(MAX_STATE_WORDS, words.length); count > 0; count--) {
    const state = gazetteer.stateNamed(words.slice(-count).join(""));
    if (state) choices.push({ state, rest: trimmed(words.slice(0, -count)) });
  }
  return [...choices, { rest: words }];
}

/** The last words that could name a town, longest first, each with the words before it. */
function townEndings(words: string[]): { key: string; line: string[] }[] {
  const endings = [];
  for (let count = Math.min(MAX_TOWN_WORDS, words.length); count > 0; count--) {
    const name = words.slice(-count);
    const line = words.slice(0, -count);
    if (name.some((word) => /[\d,#]/.test(word))) continue;
    const key = keyOf(standardWords(name));
    // There are towns called Street and Lane, and "100 N Portland" is on Portland Road.
    const streetless = line.length > 0 && line.every((word) => /^\d+$/.test(word) || DIRECTIONS.has(inFull(word)));
    const endsStreet = line.length > 0 && line.at(-1) !== "," && (SUFFIXES.has(key) || DIRECTIONS.has(key));
    const letterStreet = line.length > 2 && streetless;
    if (!endsStreet && (!streetless || letterStreet)) endings.push({ key, line });
  }
  return endings;
}
