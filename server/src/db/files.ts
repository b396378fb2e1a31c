import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";

export const sqlitePath = (dataDir: string): string => join(dataDir, "local-job-map.sqlite");

/** Where the database is kept as it stood before a step that replaces or reshapes it. */
export function safetyCopyPath(dataDir: string, step: "upgrade" | "restore", extension: "sqlite" | "dump"): string {
  const folder = join(dataDir, "backups");
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return join(folder, `before-${step}-${new Date().toISOString().replaceAll(":", "-")}.${extension}`);
}

const ALL_PAGES = 2 ** 31 - 1;

/** A consistent copy of a database that may be in use, as one self-contained file. */
export async function copySqlite(from: string, to: string): Promise<void> {
  const source = new Database(from, { readonly: true, fileMustExist: true });
  // In one step: a copy made in several starts again at each write by another process, and may never end.
  await source.backup(to, { progress: () => ALL_PAGES }).finally(() => source.close());

  const copy = new Database(to);
  copy.pragma("journal_mode = DELETE");
  copy.close();
}
