import type { Point } from "@local-job-map/core/rules/distance";
import Database from "better-sqlite3";
import { LRUCache } from "lru-cache";
import { OperatorError } from "../../operator-error";
import type { StreetShape } from "../geocoder";
import type { Locality } from "../match";
import { allowsTypos, formsOf, streetLabel } from "../text/street-name";
import { wordsOf } from "../text/words";
import { cellOf, openAddressFile, positionOf, withOneLetterLess } from "./address-file";

export interface NewPoint extends Point {
  number: string;
  street: string;
  hasUnit: boolean;
  locality: Locality;
}

export interface NewRange {
  from: number;
  to: number;
  side: 1 | -1;
  bothParities: boolean;
  locality: Locality;
}

export interface NewSegment extends StreetShape {
  id: number;
  middle: Point;
  ranges: NewRange[];
}

export type AddressWriter = ReturnType<typeof beginImport>;

const CACHED_IDS = 20_000;

const WIDEN_BLOCK = "ON CONFLICT DO UPDATE SET low = min(low, excluded.low), high = max(high, excluded.high)";

// Points are staged and then stored in key order, which keeps a large import from thrashing the page cache. Of the
// rows for one address the last wins, and the building's own row sorts after those of its units.
const STORE_STAGED = `
  INSERT OR REPLACE INTO points SELECT nameId, position, number, localityId, lat, lng FROM staged
    ORDER BY nameId, position, number, localityId, hasUnit DESC, rowid;
  INSERT INTO blocks SELECT nameId, cell, localityId, min(position), max(position), avg(lat), avg(lng) FROM staged
    WHERE true GROUP BY nameId, cell, localityId ${WIDEN_BLOCK};
  INSERT OR IGNORE INTO nameKeys SELECT key, nameId FROM stagedKeys WHERE NOT typo ORDER BY key, nameId;
  INSERT OR IGNORE INTO nameTypos SELECT key, nameId FROM stagedKeys WHERE typo ORDER BY key, nameId;
`;

function lockForWriting(dataDir: string): Database.Database {
  const db = openAddressFile(dataDir);
  try {
    db.pragma("cache_size = -8000");
    db.pragma("temp_store = FILE");
    return db.exec(`BEGIN IMMEDIATE;
      CREATE TEMP TABLE staged (nameId, position INT, number, localityId, lat, lng, cell INT, hasUnit);
      CREATE TEMP TABLE stagedKeys (key, nameId, typo)`);
  } catch (error) {
    db.close();
    const busy = error instanceof Database.SqliteError && error.code === "SQLITE_BUSY";
    throw busy ? new OperatorError("Another address import is running. Try again when it has ended.") : error;
  }
}

/** Nothing that is added shows until `commit`. */
export function beginImport(dataDir: string) {
  const db = lockForWriting(dataDir);
  const number = (sql: string) => db.prepare<unknown[], number>(sql).pluck();
  const stored = number("SELECT (SELECT count(*) FROM points) + (SELECT count(*) FROM ranges)");
  const storedBefore = stored.get() ?? 0;

  const findName = number("SELECT id FROM names WHERE label = ?");
  const insertName = db.prepare("INSERT INTO names (label) VALUES (?)");
  const stageKey = db.prepare("INSERT INTO stagedKeys VALUES (?, ?, ?)");
  const nameIds = new LRUCache<string, number>({
    max: CACHED_IDS,
    memoMethod(street) {
      const label = streetLabel(street.replace(/[.,]/g, " ").trim().split(/\s+/));
      const known = findName.get(label);
      if (known) return known;
      const id = Number(insertName.run(label).lastInsertRowid);
      const keys = formsOf(wordsOf(label)).map(({ key }) => key);
      for (const key of keys) stageKey.run(key, id, 0);
      // The second key is the name with what may not be a suffix after all, as in "Forest Park".
      for (const key of keys.slice(0, 2).filter(allowsTypos)) {
        for (const typo of withOneLetterLess(key)) stageKey.run(typo, id, 1);
      }
      return id;
    },
  });

  const storeLocality = number(
    `INSERT INTO localities (county, zip, city, state) VALUES (@county, @zip, @city, @state)
     ON CONFLICT DO UPDATE SET state = excluded.state RETURNING id`,
  );
  const localityIds = new LRUCache<string, number, Locality>({
    max: CACHED_IDS,
    memoMethod: (_key, _stale, { context }) => storeLocality.get(context) ?? 0,
  });
  const localityId = (context: Locality) => localityIds.memo(context.county + context.zip + context.city, { context });

  const stagePoint = db.prepare("INSERT INTO staged VALUES (?, ?, ?, ?, ?, ?, ?, ?)");
  // A segment has a record for each of its names, and is drawn under the first.
  const storeLine = db.prepare(
    "INSERT INTO lines VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET shape = excluded.shape",
  );
  const storeBox = db.prepare("INSERT OR REPLACE INTO lineBoxes VALUES (?, ?, ?, ?, ?)");
  const storeRange = db.prepare("INSERT OR REPLACE INTO ranges VALUES (?, ?, ?, ?, ?, ?, ?, ?)");
  const storeBlock = db.prepare(`INSERT INTO blocks VALUES (?, ?, ?, ?, ?, ?, ?) ${WIDEN_BLOCK}`);

  return {
    addPoint(point: NewPoint): void {
      const { street, number, locality, lat, lng, hasUnit } = point;
      const [nameId, position] = [nameIds.memo(street), positionOf(number)];
      stagePoint.run(nameId, position, number, localityId(locality), lat, lng, cellOf(point), Number(hasUnit));
    },

    addSegment({ id, name, roadClass, line, middle, ranges }: NewSegment): void {
      const nameId = nameIds.memo(name);
      const [lngs, lats] = [line.map(([lng]) => lng), line.map(([, lat]) => lat)];
      storeLine.run(id, nameId, roadClass, JSON.stringify(line));
      storeBox.run(id, Math.min(...lngs), Math.max(...lngs), Math.min(...lats), Math.max(...lats));
      for (const { from, to, side, bothParities, locality } of ranges) {
        const [low, high, where] = [Math.min(from, to), Math.max(from, to), localityId(locality)];
        storeRange.run(nameId, low, high, id, side, Number(from > to), Number(bothParities), where);
        storeBlock.run(nameId, cellOf(middle), where, low, high, middle.lat, middle.lng);
      }
    },

    /** Records that every street of the county is now known. */
    addCensusFile(county: string, name: string): void {
      db.prepare("INSERT OR IGNORE INTO censusFiles VALUES (?, ?)").run(county, name);
    },

    /** Returns how many points and ranges are new. */
    commit(): number {
      db.exec(STORE_STAGED);
      const added = (stored.get() ?? 0) - storedBefore;
      db.pragma(`user_version = ${Number(db.pragma("user_version", { simple: true })) + 1}`);
      db.exec("COMMIT");
      db.pragma("wal_checkpoint(TRUNCATE)");
      return added;
    },

    /** Drops whatever hasn't been committed. */
    close: (): void => void db.close(),
  };
}
