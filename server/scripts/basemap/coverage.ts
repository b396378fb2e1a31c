import { createRequire } from "node:module";
import { type Bbox, boxAround } from "@local-job-map/core/rules/distance";
import { SERVICE_AREAS } from "@local-job-map/core/rules/service-areas";
import { feature } from "topojson-client";
import type { GeometryCollection, MultiPolygon, Polygon, Topology } from "topojson-specification";
import { type TileId, tileBox } from "../../src/basemap/tile";

type Outlines = GeometryCollection & { geometries: (Polygon | MultiPolygon)[] };

export const countyOutlines: Topology<{ counties: Outlines; states: Outlines }> = createRequire(import.meta.url)(
  "us-atlas/counties-10m.json",
);

const WORLD_MAX_ZOOM = 3;
const COUNTRY_MAX_ZOOM = 7;
const MARGIN_MILES = 25;

const counties = feature(countyOutlines, countyOutlines.objects.counties).features.map(({ id, geometry }) => {
  const numbers = "coordinates" in geometry ? geometry.coordinates.flat(3) : [];
  const lngs = numbers.filter((_, index) => index % 2 === 0);
  const lats = numbers.filter((_, index) => index % 2 === 1);
  const [west, south] = boxAround({ lng: Math.min(...lngs), lat: Math.min(...lats) }, MARGIN_MILES);
  const [, , east, north] = boxAround({ lng: Math.max(...lngs), lat: Math.max(...lats) }, MARGIN_MILES);
  return { code: `${id}`, box: [west, south, east, north] satisfies Bbox };
});

const ALASKA = "02";
const country = counties.filter(({ code }) => !code.startsWith(ALASKA));
const alaskanCities = counties.filter(({ code }) => ["02020", "02090", "02110"].includes(code));
const served = counties.filter(({ code }) =>
  SERVICE_AREAS.some(
    (area) => area.states.includes(code.slice(0, 2)) || area.counties.includes(code) || code in area.zips,
  ),
);

/** The world in outline, the United States coarsely, and the service areas in full. */
export function isBundled(tile: TileId): boolean {
  if (tile.z <= WORLD_MAX_ZOOM) return true;
  const [west, south, east, north] = tileBox(tile);
  const wanted = tile.z <= COUNTRY_MAX_ZOOM ? [...country, ...alaskanCities] : served;
  return wanted.some(({ box }) => box[0] < east && box[2] > west && box[1] < north && box[3] > south);
}
