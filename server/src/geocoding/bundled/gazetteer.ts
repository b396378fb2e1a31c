import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { boxAround, metersBetween, type Point } from "@local-job-map/core/rules/distance";
import Database from "better-sqlite3";
import { assetPath } from "../../assets";
import { oneTypoApart } from "../text/words";
import { ringsHold } from "./county-outline";

export const GAZETTEER_FILE = "places.sqlite.gz";

export interface Zip extends Point {
  zip: string;
  city: string;
  state: string;
  /** Five-digit FIPS code. */
  county: string;
  /** A rough share of its towns' people; 0 for a ZIP code of PO boxes or of one building. */
  population: number;
}

export interface Town extends Point {
  key: string;
  name: string;
  state: string;
  county: string;
  /** The one at its centre. */
  zip: string;
  population: number;
  inServiceArea: boolean;
}

export interface County {
  fips: string;
  name: string;
}

/** Widening circles, in miles. Beyond the last, a point isn't in the United States. */
const NEAREST_ZIP_MILES = [4, 15, 60];
const MIN_MISSPELT_LENGTH = 4;
const SHORE_METERS = 10_000;

let opened: ReturnType<typeof openGazetteer> | undefined;

/** Every US ZIP code, town and county: 7 MB of memory from its first use. `npm run data:places` writes the file. */
export function gazetteer() {
  opened ??= openGazetteer();
  return opened;
}

function openGazetteer() {
  const db = new Database(gunzipSync(readFileSync(assetPath(GAZETTEER_FILE))), { readonly: true });
  const zipByCode = db.prepare<[string], Zip>("SELECT * FROM zips WHERE zip = ?");
  const zipsInBox = db.prepare<number[], Zip>(
    "SELECT * FROM zips WHERE population > 0 AND lng >= ? AND lat >= ? AND lng <= ? AND lat <= ?",
  );
  const townsByKey = db.prepare<[string], Town>(
    "SELECT * FROM towns WHERE key = ? ORDER BY inServiceArea DESC, population DESC",
  );
  const outlinesAt = db.prepare<Point, { fips: string; rings: string }>(
    `SELECT fips, rings FROM countyBoxes JOIN counties USING (id)
     WHERE west <= @lng AND east >= @lng AND south <= @lat AND north >= @lat`,
  );
  const asTown = (row: Town): Town => ({ ...row, inServiceArea: Boolean(row.inServiceArea) });
  const servedTowns = db
    .prepare<[], Town>("SELECT * FROM towns WHERE inServiceArea ORDER BY population DESC")
    .all()
    .map(asTown);
  const states = new Map(db.prepare<[], [string, string]>("SELECT spelling, state FROM states").raw().all());

  function nearestZip(point: Point, county?: string): Zip | undefined {
    for (const miles of NEAREST_ZIP_MILES) {
      const zips = zipsInBox.all(...boxAround(point, miles));
      // A ZIP code across the county line has to be much nearer to win.
      const distance = (zip: Zip) => metersBetween(zip, point) * (zip.county === county ? 1 : 1.5);
      const local = zips.filter((zip) => !county || zip.county.slice(0, 2) === county.slice(0, 2));
      if (local.length > 0) return local.reduce((best, zip) => (distance(zip) < distance(best) ? zip : best));
    }
    return undefined;
  }

  // An import asks about one county many times in a row.
  let recent: { fips: string; rings: number[][] } | undefined;

  /** The outlines are coarse, so a point on a shore may be in none; it then gets the nearest ZIP code's county. */
  function countyAt({ lat, lng }: Point): string | undefined {
    const point = { lat, lng };
    if (recent && ringsHold(recent.rings, point)) return recent.fips;
    recent = outlinesAt
      .all(point)
      .map(({ fips, rings }) => ({ fips, rings: JSON.parse(rings) }))
      .find(({ rings }) => ringsHold(rings, point));
    if (recent) return recent.fips;
    const zip = nearestZip(point);
    return zip && metersBetween(zip, point) < SHORE_METERS ? zip.county : undefined;
  }

  return {
    zip: (code: string): Zip | undefined => zipByCode.get(code),
    nearestZip,
    stateNamed: (spelling: string): string | undefined => states.get(spelling),
    townsNamed: (key: string): Town[] => townsByKey.all(key).map(asTown),
    /** Only the service areas' towns are corrected: nationwide, most words are one letter from some town. */
    townsMisspelt: (key: string): Town[] =>
      key.length < MIN_MISSPELT_LENGTH ? [] : servedTowns.filter((town) => oneTypoApart(key, town.key)),
    townsStarting: (start: string): Town[] => servedTowns.filter((town) => town.key.startsWith(start)),
    countyAt,
    counties: (): County[] => db.prepare<[], County>("SELECT fips, name FROM counties ORDER BY fips").all(),
    inhabitedZips: (): Zip[] => db.prepare<[], Zip>("SELECT * FROM zips WHERE population > 0").all(),
  };
}
