// Builds server/assets/basemap.db from public data. docs/basemap.md says how to fetch the sources.
import { rmSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import Database from "better-sqlite3";
import { glyphs } from "./basemap/glyphs";
import { readLayers } from "./basemap/layers";
import { pyramid } from "./basemap/pyramid";
import { shields } from "./basemap/shields";

const [, , folder] = process.argv;
if (!folder) throw new Error("Name the folder that holds the sources: npm run data:basemap -- FOLDER");
const sources = resolve(folder);
const files = [...(await glyphs(sources)), ...shields(sources), ...pyramid(await readLayers(sources))];

const path = fileURLToPath(new URL("../assets/basemap.db", import.meta.url));
rmSync(path, { force: true });
const db = new Database(path);
db.exec("PRAGMA page_size = 1024; CREATE TABLE files (name TEXT PRIMARY KEY, body BLOB NOT NULL)");
const insert = db.prepare("INSERT INTO files VALUES (?, ?)");
db.transaction(() => {
  for (const file of files) insert.run(file);
})();
db.exec("VACUUM").close();
console.log(`${path}: ${files.length} files, ${(statSync(path).size / 1e6).toFixed(1)} MB`);
