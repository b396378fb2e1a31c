// Builds the bundled ZIP codes, towns, counties and address points in server/assets from npm packages.
import { writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { boxHolds, metersBetween, type Point } from "@local-job-map/core/rules/distance";
import { serviceAreaOf } from "@local-job-map/core/rules/service-areas";
import Database from "better-sqlite3";
import { assetPath } from "../src/assets";
import { ringsHold } from "../src/geocoding/bundled/county-outline";
import { GAZETTEER_FILE, type Zip } from "../src/geocoding/bundled/gazetteer";
import { type AddressRecord, SAMPLE_POINTS_FILE } from "../src/geocoding/bundled/sample-points";
import { townKey } from "../src/geocoding/text/words";
import { groupBy, nearest, settleZips } from "./places/settle-zips";
import { addresses, type City, centroids, cities, counties, stateNames } from "./places/sources";

const OLD_ABBREVIATIONS = { COLO: "CO", ORE: "OR", OREG: "OR", WASH: "WA", CAL: "CA", CALIF: "CA" };
/** Places of one name that are nearer than this are one town. */
const SAME_TOWN_METERS = 40_000;

const countyAt = (point: Point): string | undefined =>
  counties.find(({ bbox, rings }) => boxHolds(bbox, point) && ringsHold(rings, point))?.fips;

/** The listed cities, and every other name that the post office delivers to. */
function townsOf(zips: Zip[], listed: City[]) {
  const inhabited = zips.filter(({ population }) => population > 0);
  const zipsNamed = groupBy(inhabited, ({ city }) => townKey(city));
  const postal = [...zips].sort((a, b) => b.population - a.population).map((zip) => ({ ...zip, name: zip.city }));
  const byName = groupBy<City>([...listed, ...postal], ({ name }) => townKey(name));

  return [...byName].flatMap(([key, places]) =>
    places
      .filter((place, index) => places.slice(0, index).every((other) => metersBetween(other, place) > SAME_TOWN_METERS))
      .flatMap(({ name, state, lat, lng, population }) => {
        const point = { lat, lng };
        const own = zipsNamed.get(key)?.filter((zip) => metersBetween(zip, point) < SAME_TOWN_METERS) ?? [];
        const zip = nearest(own, point) ?? nearest(inhabited, point);
        if (!zip) return [];
        const county = countyIn(zip, point);
        const inServiceArea = Number(serviceAreaOf({ county, zip: zip.zip }) !== undefined);
        return [{ key, name, state, county, zip: zip.zip, lat, lng, population, inServiceArea }];
      }),
  );
}

/** The county at the point, unless the coarse outlines put it at sea or over the state line. */
function countyIn(zip: Zip, point: Point): string {
  const county = countyAt(point);
  return county?.startsWith(zip.county.slice(0, 2)) ? county : zip.county;
}

const db = new Database();
db.exec(`
  CREATE TABLE states (spelling TEXT PRIMARY KEY, state TEXT) WITHOUT ROWID;
  CREATE TABLE zips (zip TEXT PRIMARY KEY, city TEXT, state TEXT, county TEXT, lat REAL, lng REAL, population INT) WITHOUT ROWID;
  CREATE INDEX zipsByLatitude ON zips (lat, lng) WHERE population > 0;
  CREATE TABLE towns (key TEXT, name TEXT, state TEXT, county TEXT, zip TEXT, lat REAL, lng REAL, population INT,
    inServiceArea INT, PRIMARY KEY (key, zip)) WITHOUT ROWID;
  CREATE INDEX servedTowns ON towns (population) WHERE inServiceArea;
  CREATE TABLE counties (id INTEGER PRIMARY KEY, fips TEXT, name TEXT, rings TEXT);
  CREATE VIRTUAL TABLE countyBoxes USING rtree (id, west, east, south, north);
`);

function insert(table: string, rows: object[]): void {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((column) => `@${column}`);
  const statement = db.prepare(`INSERT OR IGNORE INTO ${table} (${columns}) VALUES (${values})`);
  for (const row of rows) statement.run(row);
}

const citiesByState = groupBy(cities, ({ state }) => state);
for (const [state, ofState] of groupBy(centroids, (zip) => zip.state)) {
  const listed = (citiesByState.get(state) ?? []).sort((a, b) => b.population - a.population);
  // Near a county line the post office is right more often than the outlines, unless the line bounds a service area.
  const zips = settleZips(ofState, listed).map((zip) => {
    const county = countyIn(zip, zip);
    return serviceAreaOf({ ...zip, county }) === serviceAreaOf(zip) ? zip : { ...zip, county };
  });
  insert("zips", zips);
  insert("towns", townsOf(zips, listed));
  const spellings = [state, stateNames.get(state)?.toUpperCase().replaceAll(" ", "")];
  insert(
    "states",
    spellings.map((spelling) => ({ spelling, state })),
  );
}
insert(
  "states",
  Object.entries(OLD_ABBREVIATIONS).map(([spelling, state]) => ({ spelling, state })),
);
insert(
  "counties",
  counties.map(({ fips, name, rings }, id) => ({ id, fips, name, rings: JSON.stringify(rings) })),
);
insert(
  "countyBoxes",
  counties.map(({ bbox: [west, south, east, north] }, id) => ({ id, west, east, south, north })),
);
db.exec("VACUUM");
writeFileSync(assetPath(GAZETTEER_FILE), gzipSync(db.serialize(), { level: 9 }));

const records = addresses.flatMap(({ address1, city, state, postalCode: zip, coordinates }): AddressRecord[] => {
  const county = countyAt(coordinates);
  if (!city || !county || !serviceAreaOf({ county, zip })) return [];
  const matchedAddress = [address1, city, state, zip].join(", ").toUpperCase();
  const { lng, lat } = coordinates;
  return [{ matchedAddress, lng, lat, stateFips: county.slice(0, 2), countyFips: county.slice(2) }];
});
writeFileSync(assetPath(SAMPLE_POINTS_FILE), `[\n${records.map((record) => JSON.stringify(record)).join(",\n")}\n]\n`);
console.log(`Wrote ${centroids.length} ZIP codes, ${counties.length} counties and ${records.length} address points.`);
