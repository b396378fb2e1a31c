import type { Bbox } from "@local-job-map/core/rules/distance";
import { LRUCache } from "lru-cache";
import type { StreetShape } from "../geocoder";
import type { Site } from "../match";
import { formsOf, type StreetForm } from "../text/street-name";
import { wordsOf } from "../text/words";
import { openAddressFile, withOneLetterLess } from "./address-file";

export interface StreetName {
  id: number;
  label: string;
  forms: StreetForm[];
}

export interface AddressPoint extends Site {
  nameId: number;
  position: number;
  number: string;
}

export interface Block extends Site {
  nameId: number;
  cell: number;
  low: number;
  high: number;
}

/** The house numbers on one side of a Census street segment. */
export interface Range extends Omit<Site, "lat" | "lng"> {
  nameId: number;
  low: number;
  high: number;
  /** 1 is left of the line and -1 right. */
  side: number;
  descending: number;
  bothParities: number;
  /** JSON: longitude and latitude pairs. */
  shape: string;
}

export type AddressIndex = ReturnType<typeof openAddressIndex>;

const CACHED_NAMES = 5_000;
/** Bounds the work for a prefix of one or two letters. */
const MAX_PREFIX_NAMES = 3_000;

const LOCALITY = "city, state, zip, county";
const POINTS = `SELECT nameId, position, number, lat, lng, ${LOCALITY}
  FROM points CROSS JOIN localities ON localities.id = localityId`;
const BLOCKS = `SELECT nameId, cell, low, high, lat, lng, ${LOCALITY}
  FROM blocks CROSS JOIN localities ON localities.id = localityId`;
const RANGE_COLUMNS = `ranges.nameId, low, high, side, descending, bothParities, shape, ${LOCALITY}`;
const EACH = "IN (SELECT value FROM json_each(?))";
const REACHES_BOX = "east >= ? AND north >= ? AND west <= ? AND south <= ?";

/** Every query on the imported addresses. Each is a lookup in an index, so none slows as more are loaded. */
export function openAddressIndex(dataDir: string) {
  const db = openAddressFile(dataDir);
  const rows = <Row, Values extends unknown[]>(sql: string) => {
    const statement = db.prepare<unknown[], Row>(sql);
    return (...values: Values): Row[] => statement.all(...values);
  };
  const column = <Value, Values extends unknown[]>(sql: string) => {
    const statement = db.prepare<unknown[], Value>(sql).pluck();
    return (...values: Values): Value[] => statement.all(...values);
  };

  // A name's row never changes, so this outlives imports.
  const labelOf = column<string, [number]>("SELECT label FROM names WHERE id = ?");
  const names = new LRUCache<number, StreetName>({
    max: CACHED_NAMES,
    memoMethod(id) {
      const [label = ""] = labelOf(id);
      return { id, label, forms: formsOf(wordsOf(label)) };
    },
  });
  const name = (id: number): StreetName => names.memo(id);

  const keyed = column<number, [string]>(`SELECT DISTINCT nameId FROM nameKeys WHERE key ${EACH}`);
  const misspelt = column<number, [string]>(`SELECT DISTINCT nameId FROM nameTypos WHERE key ${EACH}`);
  const starting = column<number, [{ start: string; position: number | null; limit: number }]>(
    `SELECT DISTINCT nameId
     FROM (SELECT nameId FROM nameKeys WHERE key >= @start AND key < @start || '~' LIMIT ${MAX_PREFIX_NAMES}) AS found
     WHERE @position IS NULL
       OR EXISTS (SELECT 1 FROM points WHERE nameId = found.nameId AND position = @position)
       OR EXISTS (SELECT 1 FROM ranges WHERE nameId = found.nameId AND low <= @position AND high >= @position)
     LIMIT @limit`,
  );
  const blocksInCells = rows<Block, [string]>(`${BLOCKS} WHERE cell ${EACH}`);
  const linesIn = rows<Omit<StreetShape, "line"> & { shape: string }, Bbox>(
    `SELECT label AS name, roadClass, shape
     FROM lineBoxes CROSS JOIN lines USING (id) CROSS JOIN names ON names.id = nameId WHERE ${REACHES_BOX}`,
  );
  const anyLocality = column<1, [string]>("SELECT 1 FROM localities WHERE county = ? LIMIT 1");
  const censusFiles = column<string, [string]>("SELECT name FROM censusFiles WHERE county = ?");
  const version = column<number, []>("PRAGMA user_version");

  return {
    name,
    namesKeyed: (keys: string[]) => keyed(JSON.stringify(keys)).map(name),
    namesMisspelt: (keys: string[]) => misspelt(JSON.stringify(keys.flatMap(withOneLetterLess))).map(name),
    /** With a position, only the streets that have that house number. */
    namesStarting: (start: string, position: number | null, limit: number) =>
      starting({ start, position, limit }).map(name),
    pointsBetween: rows<AddressPoint, [nameId: number, low: number, high: number]>(
      `${POINTS} WHERE nameId = ? AND position BETWEEN ? AND ?`,
    ),
    rangesHolding: rows<Range, [{ nameId: number; position: number }]>(
      `SELECT ${RANGE_COLUMNS}
       FROM ranges CROSS JOIN lines ON lines.id = lineId CROSS JOIN localities ON localities.id = localityId
       WHERE ranges.nameId = @nameId AND low <= @position AND high >= @position`,
    ),
    rangesIn: rows<Range, Bbox>(
      `SELECT ${RANGE_COLUMNS} FROM lineBoxes CROSS JOIN lines USING (id) CROSS JOIN ranges ON lineId = lines.id
       CROSS JOIN localities ON localities.id = localityId WHERE ${REACHES_BOX}`,
    ),
    blocksOf: rows<Block, [nameId: number]>(`${BLOCKS} WHERE nameId = ?`),
    blocksIn: (cells: number[]) => blocksInCells(JSON.stringify(cells)),
    streetsIn: (bbox: Bbox): StreetShape[] =>
      linesIn(...bbox).map(({ shape, ...street }) => ({ ...street, line: JSON.parse(shape) })),
    hasAddresses: (county: string): boolean => anyLocality(county).length > 0,
    /** The names of the county's imported Census files. */
    censusFiles,
    version: (): number => version()[0] ?? 0,
    close: (): void => void db.close(),
  };
}
