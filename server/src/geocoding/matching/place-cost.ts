import { metersBetween } from "@local-job-map/core/rules/distance";
import type { Site } from "../match";
import { NEIGHBOURING_METERS, type Reading } from "../text/read-address";

const OTHER_ZIP = 2.5;
const OTHER_TOWN = 2;
/** The post office and the people who live there often give one place different names. */
const OTHER_TOWN_SAME_ZIP = 0.25;
const DISTANT_PART = 3;
const IMPOSSIBLE = Number.POSITIVE_INFINITY;

/** What it costs to take the typed ZIP code, town and state for the site's. Of equals, the nearer costs less. */
export function placeCost({ zip, towns, state }: Reading, site: Site): number {
  const sameZip = zip?.zip === site.zip;
  if (state && state !== site.state && !sameZip) return IMPOSSIBLE;

  const neighbouring = (cost: number, meters: number) =>
    meters <= NEIGHBOURING_METERS ? cost + meters / NEIGHBOURING_METERS : IMPOSSIBLE;
  const zipCost = !zip || sameZip ? 0 : neighbouring(OTHER_ZIP, metersBetween(zip, site));
  if (towns.length === 0) return zipCost;

  const sameTown = towns.some((town) => town.name === site.city && town.state === site.state);
  if (sameTown) return Math.min(zipCost, DISTANT_PART + 1);
  const meters = Math.min(...towns.map((town) => metersBetween(town, site)));
  if (!sameZip) return zipCost + neighbouring(OTHER_TOWN, meters);
  return meters <= NEIGHBOURING_METERS ? OTHER_TOWN_SAME_ZIP : DISTANT_PART;
}
