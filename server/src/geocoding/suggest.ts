import { isApproximate } from "@local-job-map/core/contract/geocode";
import { townMatch } from "./approximate";
import { gazetteer } from "./bundled/gazetteer";
import { positionOf } from "./imported/address-file";
import type { AddressIndex } from "./imported/address-index";
import { MAX_MATCHES, type Match } from "./match";
import { Candidates } from "./matching/candidates";
import type { StreetGuess } from "./matching/street-guesses";
import { candidateMatch, offerOnStreets, search } from "./search";
import { type Reading, readAddress, townEndings } from "./text/read-address";
import { lineLabel, parseStreetLine } from "./text/street-line";
import { startsOf } from "./text/street-name";
import { keyOf, standardWords, wordsOf } from "./text/words";

const MAX_STREETS = 24;
const MIN_TOWN_LETTERS = 2;

/** Takes the last word as unfinished: of the street's name first, then of the town's. */
export function suggest(index: AddressIndex, typed: string): Match[] {
  const readings = readAddress(typed);
  const whole = search(index, readings);
  const completed = completeStreet(index, readings);
  const onStreets = [...completed, ...whole.filter(({ precision }) => precision !== "zip" && precision !== "city")];
  const houses = onStreets.filter(({ precision }) => !isApproximate(precision));
  // Half an address often reads as a far-off place: a five-digit house number is somebody's ZIP code.
  const named = readings.some(({ state, towns }) => state && towns.length > 0);
  const towns = [...completeTown(typed), ...whole.filter(({ inServiceArea }) => inServiceArea || named)];
  const hasNumber = readings.some(({ line }) => line.number);

  const matches = houses.length > 0 ? houses : hasNumber && onStreets.length > 0 ? onStreets : [...towns, ...onStreets];
  const lastWord = wordsOf(typed).findLast((word) => word !== ",") ?? "";
  const unfinished = (match: Match) => Number(!wordsOf(match.matchedAddress).some((word) => word.startsWith(lastWord)));
  const once = new Map(matches.map((match) => [match.matchedAddress, match]));
  return [...once.values()].sort((a, b) => unfinished(a) - unfinished(b)).slice(0, MAX_MATCHES);
}

function completeStreet(index: AddressIndex, readings: Reading[]): Match[] {
  const guesses = readings.flatMap((reading): StreetGuess[] => {
    const { number, street, endsWithStreet } = reading.line;
    if (!endsWithStreet || reading.towns.length > 0 || reading.state) return [];
    return startsOf(street)
      .flatMap((start) => index.namesStarting(start, number ? positionOf(number) : null, MAX_STREETS))
      .map((name) => ({ name, reading, cost: 1 }));
  });
  const found = new Candidates();
  offerOnStreets(index, guesses, found);
  return found.ranked().map(candidateMatch);
}

function completeTown(typed: string): Match[] {
  return townEndings(wordsOf(typed)).flatMap(({ name, line }) => {
    const street = parseStreetLine(line);
    const start = keyOf([...standardWords(name.slice(0, -1)), ...name.slice(-1)]);
    // Without a comma, "100 Main Cany" is as likely to be on Canyon Road as in Canon City.
    const followsStreet = line.length === 0 || line.at(-1) === "," || street.street.length > 1;
    if (start.length < MIN_TOWN_LETTERS || !followsStreet) return [];
    return gazetteer()
      .townsStarting(start)
      .map((town) => townMatch(town, lineLabel(street)));
  });
}
