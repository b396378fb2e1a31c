import { metersBetween, type Point } from "@local-job-map/core/rules/distance";
import type { Zip } from "../../src/geocoding/bundled/gazetteer";
import { townKey } from "../../src/geocoding/text/words";
import type { City } from "./sources";

/** Medians of real addresses, in large ZIP codes whose centroid is in desert or forest. */
const MEASURED: Record<string, Point> = {
  93535: { lat: 34.686, lng: -118.115 },
  93550: { lat: 34.571, lng: -118.082 },
  93536: { lat: 34.673, lng: -118.202 },
  93560: { lat: 34.864, lng: -118.181 },
  93280: { lat: 35.594, lng: -119.348 },
  93551: { lat: 34.595, lng: -118.17 },
};

const PEOPLE_PER_SQUARE_KM = 1_000;
/** A town of the same name that is farther off than this is another town. */
const SAME_TOWN_METERS = 70_000;
/** For a ZIP code with no town large enough to be listed. */
const HAMLET_POPULATION = 300;

const builtUpMeters = ({ population }: City): number =>
  1_000 * Math.max(1.5, Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI));

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.get(keyOf(item))?.push(item) ?? groups.set(keyOf(item), [item]);
  return groups;
}

export function nearest<Place extends Point>(places: readonly Place[], point: Point): Place | undefined {
  return places.reduce<Place | undefined>(
    (best, place) => (best && metersBetween(best, point) <= metersBetween(place, point) ? best : place),
    undefined,
  );
}

/** Moves one state's ZIP codes from their centroids to where their people live, and shares out the towns' people. */
export function settleZips(centroids: readonly Zip[], cities: readonly City[]): Zip[] {
  const citiesNamed = groupBy(cities, ({ name }) => townKey(name));
  const sharing = groupBy(centroids, ({ lat, lng }) => `${lat},${lng}`);
  // GeoNames gives ZIP codes without land, such as PO boxes, the point of their town or county.
  const hasLand = ({ lat, lng }: Zip) => sharing.get(`${lat},${lng}`)?.length === 1;

  const zips = [...groupBy(centroids, ({ city }) => townKey(city))].flatMap(([key, ofTown]) => {
    const residential = ofTown.some(hasLand) ? ofTown.filter(hasLand) : ofTown.slice(0, 1);
    return ofTown.map((zip): Zip => {
      const named = nearest(citiesNamed.get(key) ?? [], zip);
      const town = named && metersBetween(named, zip) < SAME_TOWN_METERS ? named : undefined;
      const shared = residential.length > 1 && residential.includes(zip);
      const { lat, lng } = MEASURED[zip.zip] ?? (town ? (shared ? drawnToTown(zip, town, cities) : town) : zip);
      return { ...zip, lat, lng, population: residential.includes(zip) ? HAMLET_POPULATION : 0 };
    });
  });

  const inhabited = zips.filter(({ population }) => population > 0);
  for (const city of cities) {
    const within = inhabited.filter((zip) => metersBetween(zip, city) <= builtUpMeters(city) * 0.8);
    const homes = within.length > 0 ? within : [nearest(inhabited, city)];
    for (const zip of homes) if (zip) zip.population += Math.round(city.population / homes.length);
  }
  return zips;
}

/** A centroid that lies in no town is moved to the edge of its own. */
function drawnToTown(zip: Zip, town: City, cities: readonly City[]): Point {
  if (cities.some((city) => metersBetween(city, zip) <= builtUpMeters(city) * 1.5)) return zip;
  const share = builtUpMeters(town) / metersBetween(town, zip);
  const between = (from: number, to: number) => Number((from + (to - from) * share).toFixed(4));
  return { lat: between(town.lat, zip.lat), lng: between(town.lng, zip.lng) };
}
