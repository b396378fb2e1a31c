import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Bbox, Point } from "@local-job-map/core/rules/distance";
import Database from "better-sqlite3";

/** A house number's place along its street. Portland's numbers with a leading zero run the other way from zero. */
export const positionOf = (number: string): number => Number.parseInt(number, 10) * (/^0\d/.test(number) ? -1 : 1);
export const numberAt = (position: number): string => (position < 0 ? `0${-position}` : String(position));

/** About 330 m north to south. */
const CELL_DEGREES = 0.003;
const CELLS_PER_ROW = 360 / CELL_DEGREES;

export const cellOf = ({ lat, lng }: Point): number =>
  Math.floor((lat + 90) / CELL_DEGREES) * CELLS_PER_ROW + Math.floor((lng + 180) / CELL_DEGREES);

/** The cell and the eight around it. */
export const cellsAround = (cell: number): number[] =>
  [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [cell + row - 1, cell + row, cell + row + 1]);

export function cellsIn([west, south, east, north]: Bbox): number[] {
  const first = cellOf({ lat: south, lng: west });
  const width = cellOf({ lat: south, lng: east }) - first + 1;
  const height = (cellOf({ lat: north, lng: west }) - first) / CELLS_PER_ROW + 1;
  return Array.from(
    { length: width * height },
    (_, at) => first + Math.floor(at / width) * CELLS_PER_ROW + (at % width),
  );
}

/** Two keys that are one typo apart share one of these. */
export const withOneLetterLess = (key: string): string[] => [
  key,
  ...Array.from(key, (_, at) => key.slice(0, at) + key.slice(at + 1)),
];

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS names (id INTEGER PRIMARY KEY, label TEXT NOT NULL UNIQUE);
  CREATE TABLE IF NOT EXISTS nameKeys (key TEXT, nameId INT, PRIMARY KEY (key, nameId)) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS nameTypos (key TEXT, nameId INT, PRIMARY KEY (key, nameId)) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS localities (
    id INTEGER PRIMARY KEY, county TEXT, zip TEXT, city TEXT, state TEXT, UNIQUE (county, zip, city)
  );
  CREATE TABLE IF NOT EXISTS points (
    nameId INT, position INT, number TEXT, localityId INT, lat REAL, lng REAL,
    PRIMARY KEY (nameId, position, number, localityId)
  ) WITHOUT ROWID;

  -- A Census street segment, under its TLID, and the house numbers on each of its sides.
  CREATE TABLE IF NOT EXISTS lines (id INTEGER PRIMARY KEY, nameId INT, roadClass TEXT, shape TEXT);
  CREATE VIRTUAL TABLE IF NOT EXISTS lineBoxes USING rtree (id, west, east, south, north);
  CREATE TABLE IF NOT EXISTS ranges (
    nameId INT, low INT, high INT, lineId INT, side INT, descending INT, bothParities INT, localityId INT,
    PRIMARY KEY (nameId, low, high, lineId, side)
  ) WITHOUT ROWID;
  CREATE INDEX IF NOT EXISTS rangesByLine ON ranges (lineId);

  -- The part of a street in one cell, from points and ranges alike.
  CREATE TABLE IF NOT EXISTS blocks (
    nameId INT, cell INT, localityId INT, low INT, high INT, lat REAL, lng REAL,
    PRIMARY KEY (nameId, cell, localityId)
  ) WITHOUT ROWID;
  CREATE INDEX IF NOT EXISTS blocksByCell ON blocks (cell);

  CREATE TABLE IF NOT EXISTS censusFiles (county TEXT, name TEXT, PRIMARY KEY (county, name)) WITHOUT ROWID;
`;

/**
 * Imported addresses, apart from users' data. An import is one transaction, so a running server sees all of it as it
 * commits, and none of one that is interrupted. `user_version` counts the imports.
 */
export function openAddressFile(dataDir: string): Database.Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Database(join(dataDir, "addresses.sqlite"));
  db.pragma("journal_mode = WAL");
  db.pragma("synchronous = NORMAL");
  if (!db.prepare("SELECT 1 FROM sqlite_schema").get()) db.transaction(() => db.exec(SCHEMA)).immediate();
  return db;
}
