import type { Point } from "./distance";
import type { Phrase } from "./language";

export const SERVICE_AREA_IDS = ["colorado", "portland", "kern"] as const;
export type ServiceAreaId = (typeof SERVICE_AREA_IDS)[number];

export interface ServiceArea {
  id: ServiceAreaId;
  name: Phrase;
  timeZone: string;
  center: Point;
  /** Two-digit FIPS codes of states that are covered whole. */
  states: readonly string[];
  /** Five-digit FIPS codes of counties that are covered whole. */
  counties: readonly string[];
  /** The covered ZIP codes of each county that is covered in part. */
  zips: Readonly<Record<string, readonly string[]>>;
}

const LOS_ANGELES_COUNTY = "06037";
const ANTELOPE_VALLEY_ZIPS =
  "93510 93532 93534 93535 93536 93539 93543 93544 93550 93551 93552 93553 93563 93584 93586 93590 93591 93599";

export const SERVICE_AREAS: readonly ServiceArea[] = [
  {
    id: "colorado",
    name: {
      en: "Colorado, including Denver and the Front Range",
      es: "Colorado, incluidos Denver y el Front Range",
    },
    timeZone: "America/Denver",
    center: { lat: 39.7392, lng: -104.9903 },
    states: ["08"],
    counties: [],
    zips: {},
  },
  {
    id: "portland",
    name: { en: "The Portland, Oregon area", es: "El área de Portland, Oregón" },
    timeZone: "America/Los_Angeles",
    center: { lat: 45.5202, lng: -122.6742 },
    states: [],
    // Multnomah, Washington and Clackamas in Oregon; Clark in Washington.
    counties: ["41051", "41067", "41005", "53011"],
    zips: {},
  },
  {
    id: "kern",
    name: {
      en: "Bakersfield, Kern County and the Antelope Valley",
      es: "Bakersfield, el condado de Kern y el Valle del Antílope",
    },
    timeZone: "America/Los_Angeles",
    center: { lat: 35.3733, lng: -119.0187 },
    states: [],
    counties: ["06029"],
    zips: { [LOS_ANGELES_COUNTY]: ANTELOPE_VALLEY_ZIPS.split(" ") },
  },
];

/** `county` is a five-digit FIPS code. */
export function serviceAreaOf({ county, zip }: { county: string; zip: string }): ServiceArea | undefined {
  return SERVICE_AREAS.find(
    (area) =>
      area.states.includes(county.slice(0, 2)) || area.counties.includes(county) || area.zips[county]?.includes(zip),
  );
}

/** Outside the areas, where nothing can be posted, UTC. */
export const timeZoneOf = (id: ServiceAreaId | null): string =>
  SERVICE_AREAS.find((area) => area.id === id)?.timeZone ?? "UTC";
