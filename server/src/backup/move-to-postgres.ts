import type Database from "better-sqlite3";
import { type Kysely, sql } from "kysely";
import { openDatabase } from "../db/database";
import { MIGRATION_TABLE } from "../db/migrate";
import { OperatorError } from "../operator-error";
import { existingSqlitePath, openAlone } from "./sqlite";

/** PostgreSQL takes 65,535 parameters a statement. */
const ROWS_A_STATEMENT = 500;

type AnyRow = Record<string, unknown>;

/** Copies every row in one transaction, and leaves the SQLite file as it was. Returns how many. */
export async function moveToPostgres(dataDir: string, databaseUrl: string): Promise<number> {
  const path = existingSqlitePath(dataDir);
  await (await openDatabase({ dataDir })).destroy();
  const source = openAlone(path);
  const target = await openDatabase({ dataDir, databaseUrl });
  try {
    return await target.transaction().execute(async (trx) => {
      if (await trx.selectFrom("users").select("id").limit(1).executeTakeFirst()) {
        throw new OperatorError("The database at DATABASE_URL already has accounts. Give it an empty one.");
      }
      await trx.deleteFrom("installation").execute();
      const copied = await copyTables(source, trx.withTables<Record<string, AnyRow>>());
      await sql`analyze`.execute(trx);
      return copied;
    });
  } finally {
    source.close();
    await target.destroy();
  }
}

async function copyTables(source: Database.Database, target: Pick<Kysely<Record<string, AnyRow>>, "insertInto">) {
  // In the order they were made, which puts each table after those that it refers to.
  const tables = source
    .prepare<[string], string>(
      "select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and name not like ? order by rowid",
    )
    .pluck()
    .all(`${MIGRATION_TABLE}%`);

  let copied = 0;
  for (const table of tables) {
    const batch: AnyRow[] = [];
    const flush = () => batch.length > 0 && target.insertInto(table).values(batch.splice(0)).execute();
    // PostgreSQL reads SQLite's 0 and 1 as booleans, and its JSON text as JSON.
    for (const row of source.prepare<[], AnyRow>(`select * from "${table}"`).iterate()) {
      copied++;
      if (batch.push(row) === ROWS_A_STATEMENT) await flush();
    }
    await flush();
  }
  return copied;
}
