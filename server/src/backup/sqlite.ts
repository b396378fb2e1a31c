import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import Database from "better-sqlite3";
import { copySqlite, safetyCopyPath, sqlitePath } from "../db/files";
import { MIGRATION_TABLE, refuseNewerRelease } from "../db/migrate";
import { isBusy } from "../db/sqlite";
import { OperatorError } from "../operator-error";
import { type BackupEngine, damagedBackup, stillRunning } from "./engine";

export function existingSqlitePath(dataDir: string): string {
  if (existsSync(sqlitePath(dataDir))) return sqlitePath(dataDir);
  throw new OperatorError(`There is no database in ${dataDir}. Give the server's folder with --data.`);
}

/** Opens a database that no other process has open, and keeps them out until it is closed. */
export function openAlone(path: string): Database.Database {
  const handle = new Database(path, { timeout: 0 });
  try {
    handle.exec("pragma locking_mode = exclusive; begin exclusive; commit");
  } catch (error) {
    // Any other error is a damaged file, which is what a restore is for.
    if (isBusy(error)) throw stillRunning();
  }
  return handle;
}

function migrationsOfSoundBackup(file: string): string[] {
  const backup = new Database(file, { readonly: true });
  try {
    if (backup.pragma("integrity_check", { simple: true }) !== "ok") throw damagedBackup(file);
    return backup.prepare<[], string>(`select name from ${MIGRATION_TABLE}`).pluck().all();
  } catch {
    throw damagedBackup(file);
  } finally {
    backup.close();
  }
}

export const sqliteBackups = (dataDir: string): BackupEngine => ({
  signature: "SQLite format 3",

  async backUp(file) {
    await copySqlite(existingSqlitePath(dataDir), file);
  },

  async restore(file) {
    refuseNewerRelease(migrationsOfSoundBackup(file));
    const live = sqlitePath(dataDir);
    if (existsSync(live)) openAlone(live).close();
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await copySqlite(file, `${live}.restoring`);

    const kept = existsSync(live) ? safetyCopyPath(dataDir, "restore", "sqlite") : undefined;
    for (const suffix of ["-wal", "-shm", ""]) {
      if (existsSync(live + suffix)) await rename(live + suffix, (kept ?? `${live}.stray`) + suffix);
    }
    await rename(`${live}.restoring`, live);
    return kept;
  },
});
