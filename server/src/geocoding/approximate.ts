import type { Town } from "./bundled/gazetteer";
import { type Match, toMatch } from "./match";
import { type Reading, townsNearZip } from "./text/read-address";
import { lineLabel } from "./text/street-line";

/** "Bakersfield" means the city, not a village of that name with a fiftieth of its people. */
const NAMESAKE_RATIO = 50;

const likelyTowns = (towns: Town[]): Town[] =>
  towns.filter((town) => town.inServiceArea || town.population * NAMESAKE_RATIO >= (towns[0]?.population ?? 0));

export const townMatch = (town: Town, street: string): Match => toMatch({ ...town, city: town.name }, "city", street);

/** The typed ZIP code or town, with the street as typed. Where the two disagree, both. */
export function approximateMatches(reading: Reading): Match[] {
  const { zip, line } = reading;
  const towns = likelyTowns(reading.towns);
  const street = lineLabel(line);
  if (!zip) return towns.map((town) => townMatch(town, street));

  const [town] = townsNearZip(reading);
  const byZip = toMatch({ ...zip, city: town?.name ?? zip.city }, "zip", street);
  return town ? [byZip] : [byZip, ...towns.map((distant) => townMatch(distant, street))];
}
