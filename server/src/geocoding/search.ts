import { approximateMatches } from "./approximate";
import { samplePointsNumbered } from "./bundled/sample-points";
import type { AddressIndex } from "./imported/address-index";
import { countyOf, MAX_MATCHES, type Match, toMatch } from "./match";
import { type Candidate, Candidates } from "./matching/candidates";
import { offerCorners } from "./matching/corners";
import { offerEstimates, offerPoints, offerStreet } from "./matching/houses";
import { guessStreets, type StreetGuess, typedForms } from "./matching/street-guesses";
import { type Reading, townsNearZip } from "./text/read-address";
import { joinLine } from "./text/street-line";
import { SLIP, streetCost } from "./text/street-name";

/** A best match that assumes more than this is never the only choice: the typed ZIP code or town stands beside it. */
const DOUBTFUL_COST = 4.5;

/** Takes the surest kind of evidence for all the streets first, so that the costlier kinds are mostly not needed. */
export function offerOnStreets(index: AddressIndex, guesses: StreetGuess[], found: Candidates): void {
  for (const offer of [offerPoints, offerEstimates, offerStreet]) {
    for (const guess of guesses) if (found.admits(guess.cost)) offer(index, guess, found);
  }
}

function findCandidates(index: AddressIndex, readings: Reading[]): Candidate[] {
  const found = new Candidates();
  const typed = readings.map((reading) => ({ reading, forms: typedForms(reading.line.street, reading) }));

  for (const { reading, forms } of typed) {
    for (const site of samplePointsNumbered(reading.line.number)) {
      const cost = reading.cost + streetCost(forms, site.forms);
      found.offer({ site, precision: "address", street: joinLine(site.street, reading.line.unit), reading, cost });
    }
    offerCorners(index, reading, found);
  }

  const guess = (spelling: "namesKeyed" | "namesMisspelt") =>
    typed.flatMap(({ reading, forms }) => guessStreets(index, reading, forms, spelling));
  offerOnStreets(index, guess("namesKeyed"), found);
  if (found.admits(SLIP.typo)) offerOnStreets(index, guess("namesMisspelt"), found);
  return found.ranked();
}

export const candidateMatch = ({ site, precision, street }: Candidate): Match => toMatch(site, precision, street);

export function search(index: AddressIndex, readings: Reading[]): Match[] {
  const candidates = findCandidates(index, readings);
  const [best] = candidates;
  const reading = best?.reading ?? readings[0];
  if (!reading) return [];
  if (!best) return placesWithoutStreet(index, reading);

  const matches = candidates.map(candidateMatch);
  const townAndZipDisagree = reading.zip && reading.towns.length > 0 && townsNearZip(reading).length === 0;
  if (townAndZipDisagree) {
    const elsewhere = ({ zip, city }: Match) => !matches.some((match) => match.zip === zip || match.city === city);
    matches.push(...approximateMatches(reading).filter(elsewhere));
  } else if (best.cost >= DOUBTFUL_COST && best.precision !== "street") {
    matches.push(...placesWithoutStreet(index, reading).slice(0, 1));
  }
  return matches.slice(0, MAX_MATCHES);
}

/** Census ranges hold every street of a county, so one that they lack doesn't exist. Address points have gaps. */
function placesWithoutStreet(index: AddressIndex, reading: Reading): Match[] {
  const places = approximateMatches(reading).slice(0, MAX_MATCHES);
  if (reading.line.street.length === 0 || reading.line.poBox) return places;

  const ruledOut = (place?: Match) => place !== undefined && index.censusFiles(countyOf(place)).length > 0;
  // A slip in Aurora, Colorado is likelier than an address in another Aurora.
  const townRuledOut = ruledOut(places.find(({ precision }) => precision === "city"));
  return places
    .filter((place) => !ruledOut(place) && !(townRuledOut && place.precision === "city"))
    .map((place) => ({ ...place, streetNotFound: index.hasAddresses(countyOf(place)) }));
}
