import { metersBetween, type Point } from "@local-job-map/core/rules/distance";
import { LRUCache } from "lru-cache";
import { gazetteer, type Zip } from "../bundled/gazetteer";
import { cellOf } from "../imported/address-file";
import type { Locality } from "../match";
import { titleCase } from "../text/words";

const MAX_CACHED = 20_000;
/** No ZIP code reaches this far from its centre, so the row's is a slip. */
const WRONG_ZIP_METERS = 150_000;

const zips = new LRUCache<string, { zip?: Zip }>({
  max: MAX_CACHED,
  memoMethod: (code) => ({ zip: gazetteer().zip(code) }),
});
const nearestZips = new LRUCache<string, { zip?: Zip }, { point: Point; county: string }>({
  max: MAX_CACHED,
  memoMethod: (_key, _stale, { context }) => ({ zip: gazetteer().nearestZip(context.point, context.county) }),
});
const cityLabels = new LRUCache<string, string>({
  max: MAX_CACHED,
  memoMethod: (city) => titleCase(city.replace(/\s+/g, " ")),
});

/** Fills in what a record lacks: the county from the point, the ZIP code from the nearest, the city from that. */
export function localityAt(point: Point, given: Partial<Locality>): Locality | undefined {
  const county = given.county ?? gazetteer().countyAt(point);
  if (!county) return undefined;

  const named = given.zip ? zips.memo(given.zip).zip : undefined;
  const plausible = named && metersBetween(named, point) < WRONG_ZIP_METERS;
  const zip = plausible ? named : nearestZips.memo(county + cellOf(point), { context: { point, county } }).zip;
  if (!zip) return undefined;
  // A ZIP code that the bundled list lacks is most likely a new one.
  const code = given.zip && !named && given.zip.slice(0, 2) === zip.zip.slice(0, 2) ? given.zip : zip.zip;
  return { county, zip: code, city: given.city ? cityLabels.memo(given.city) : zip.city, state: zip.state };
}
