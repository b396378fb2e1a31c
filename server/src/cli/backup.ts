import { createReadStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { text } from "node:stream/consumers";
import type { BackupEngine } from "../backup/engine";
import { moveToPostgres } from "../backup/move-to-postgres";
import { postgresBackups } from "../backup/postgres";
import { sqliteBackups } from "../backup/sqlite";
import { sqlitePath } from "../db/files";
import { OperatorError } from "../operator-error";
import { readSettings } from "../settings";
import { type DataOptions, dataCommand } from "./command";

function engineFor(dataDir: string): BackupEngine {
  const { DATABASE_URL } = readSettings(process.env);
  return DATABASE_URL ? postgresBackups(dataDir, DATABASE_URL) : sqliteBackups(dataDir);
}

const isBackupOf = async ({ signature }: BackupEngine, file: string) =>
  (await text(createReadStream(file, { end: signature.length - 1 }))) === signature;

export const backupCommand = dataCommand("backup", "write a consistent copy of the database, even while it is in use")
  .argument("<file>")
  .action(async (given: string, { data }: DataOptions) => {
    const file = resolve(given);
    const engine = engineFor(data);
    if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}. Make it first.`);
    if (existsSync(file) && (file === sqlitePath(data) || !(await isBackupOf(engine, file)))) {
      throw new OperatorError(`${file} exists and isn't an earlier backup. Give another name.`);
    }

    // An earlier backup is replaced only by a whole one.
    const partial = `${file}.${process.pid}.partial`;
    try {
      await engine.backUp(partial);
      await rename(partial, file);
    } finally {
      await rm(partial, { force: true });
    }
    console.log(`Backed up to ${file}.`);
  });

export const restoreCommand = dataCommand("restore", "replace the database with a backup; stop the server first")
  .argument("<file>")
  .action(async (given: string, { data }: DataOptions) => {
    const file = resolve(given);
    const engine = engineFor(data);
    if (!(await isBackupOf(engine, file))) {
      throw new OperatorError(
        `${file} isn't a backup of this kind of database. Set DATABASE_URL for a PostgreSQL backup, and unset it for a SQLite one.`,
      );
    }
    const kept = await engine.restore(file);
    console.log(`Restored ${file}.${kept ? ` The database that it replaced is kept as ${kept}.` : ""}`);
  });

export const moveCommand = dataCommand(
  "move-to-postgres",
  "copy the SQLite database into the empty one at DATABASE_URL; stop the server first",
).action(async ({ data }: DataOptions) => {
  const { DATABASE_URL } = readSettings(process.env);
  if (!DATABASE_URL) throw new OperatorError("Set DATABASE_URL to the PostgreSQL database to move to.");
  const rows = await moveToPostgres(data, DATABASE_URL);
  console.log(
    `Copied ${rows} rows. Start the server with DATABASE_URL set; delete ${sqlitePath(data)} once all is well.`,
  );
});
