import { metersBetween } from "@local-job-map/core/rules/distance";
import { gazetteer, type Town, type Zip } from "../bundled/gazetteer";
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
  /** Another reading takes the last words for a town or state, so this one may not pass over them. */
  literal: boolean;
}

/** A ZIP code and a town this close may both be right. */
export const NEIGHBOURING_METERS = 30_000;
const MAX_TOWN_WORDS = 4;
const MAX_STATE_WORDS = 3;

const COUNTRY = /(?: ,)* (?:USA|U S A|US|UNITED STATES(?: OF AMERICA)?|ESTADOS UNIDOS|EE ?UU)(?: ,)*$/;
/** ZIP or ZIP+4 at the end, or just before a two-letter state. */
const ZIP_CODE = /(?<!BOX |# |[\d-])(\d{5})(?:[- ]?\d{4})?((?<=[A-Z].*)(?: ,)* [A-Z]{2})?(?: ,)*$/;

/** The likeliest reading comes first. */
export function readAddress(text: string): Reading[] {
  const { words, zip } = takeZip(text);
  const readings: Reading[] = [];
  for (const { state, rest } of stateChoices(words)) {
    const endings = townEndings(rest).map(({ name, line }) => ({ key: keyOf(standardWords(name)), line }));
    const withTowns = (find: (key: string) => Town[], cost: number) =>
      endings.flatMap(({ key, line }) => {
        const towns = find(key).filter((town) => !state || town.state === state);
        return towns.length > 0 ? [{ line: parseStreetLine(line), towns, state, zip, cost, literal: false }] : [];
      });

    const spelt = withTowns(gazetteer().townsNamed, 0);
    const served = spelt.some(({ towns }) => towns[0]?.inServiceArea);
    readings.push(...spelt, ...(served ? [] : withTowns(gazetteer().townsMisspelt, SLIP.typo)));

    const line = parseStreetLine(rest);
    const literal = readings.length > 0;
    const stateFits = !state || !zip || zip.state === state;
    if (stateFits && (!literal || line.endsWithStreet))
      readings.push({ line, towns: [], state, zip, cost: 0, literal });
  }
  return readings.sort((a, b) => standing(b) - standing(a));
}

export const townsNearZip = ({ towns, zip }: Reading): Town[] =>
  towns.filter(
    (town) =>
      zip && ((town.name === zip.city && town.state === zip.state) || metersBetween(town, zip) <= NEIGHBOURING_METERS),
  );

function standing(reading: Reading): number {
  if (townsNearZip(reading).length > 0) return 4;
  if (reading.towns.length === 0) return reading.zip ? 2 : 0;
  // Beside a ZIP code, "Oak Grove" at the end of a street is no reason to look at a town in another state.
  return reading.state || reading.towns.some(({ state }) => state === reading.zip?.state) ? 3 : 1;
}

function takeZip(text: string): { words: string[]; zip?: Zip } {
  const line = wordsOf(text).join(" ").replace(COUNTRY, "");
  const found = ZIP_CODE.exec(line);
  const rest = found ? line.slice(0, found.index) + (found[2] ?? "") : line;
  return { words: trimmed(rest.split(" ").filter(Boolean)), zip: found?.[1] ? gazetteer().zip(found[1]) : undefined };
}

const trimmed = (words: string[]): string[] => words.slice(0, words.findLastIndex((word) => word !== ",") + 1);

function stateChoices(words: string[]): { state?: string; rest: string[] }[] {
  const choices = [];
  for (let count = Math.min(MAX_STATE_WORDS, words.length); count > 0; count--) {
    const state = gazetteer().stateNamed(words.slice(-count).join(""));
    if (state) choices.push({ state, rest: trimmed(words.slice(0, -count)) });
  }
  return [...choices, { rest: words }];
}

/** The last words that could name a town, longest first, each with the words before it. */
export function townEndings(words: string[]): { name: string[]; line: string[] }[] {
  const endings = [];
  for (let count = Math.min(MAX_TOWN_WORDS, words.length); count > 0; count--) {
    const [line, name] = [words.slice(0, -count), words.slice(-count)];
    if (name.some((word) => /[\d,#]/.test(word))) continue;
    // There are towns called Street and Lane, and "100 N Portland" is on Portland Road.
    const word = inFull(name.join(" "));
    const isStreetEnding = SUFFIXES.has(word) || DIRECTIONS.has(word);
    const leavesNoStreet = line.length <= 2 && line.every((part) => /^\d+$/.test(part) || DIRECTIONS.has(inFull(part)));
    if (line.length === 0 || line.at(-1) === "," || !(isStreetEnding || leavesNoStreet)) endings.push({ name, line });
  }
  return endings;
}
