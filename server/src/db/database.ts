import { mkdirSync } from "node:fs";
import { Kysely, type Selectable, SqliteAdapter, sql, type Transaction } from "kysely";
import { copySqlite, safetyCopyPath, sqlitePath } from "./files";
import { MIGRATIONS, migrate } from "./migrate";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { AccountTables } from "./tables/accounts";
import type { ApplicationTables } from "./tables/applications";
import type { PostingTables } from "./tables/postings";
import type { ReviewTables } from "./tables/review";
import type { SearchTables } from "./tables/search";
import type { SystemTables } from "./tables/system";
import type { TravelTables } from "./tables/travel";

/** Times are milliseconds since 1970, dates are YYYY-MM-DD, and money is whole cents. */
export type Tables = SystemTables &
  AccountTables &
  PostingTables &
  SearchTables &
  TravelTables &
  ApplicationTables &
  ReviewTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export type Db = Kysely<Tables>;

/**
 * On both engines one transaction runs at a time, across all processes, so what it reads stays true until it commits.
 * Reads outside a transaction never wait for one.
 */
export type Trx = Transaction<Tables>;

export interface DatabasePlace {
  dataDir: string;
  /** PostgreSQL, in place of the data folder's SQLite file. */
  databaseUrl?: string;
}

export async function openDatabase({ dataDir, databaseUrl }: DatabasePlace, migrations = MIGRATIONS): Promise<Db> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Kysely<Tables>({
    dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqlitePath(dataDir)),
  });
  try {
    await migrate(db, migrations, async () => {
      if (!databaseUrl) await copySqlite(sqlitePath(dataDir), safetyCopyPath(dataDir, "upgrade", "sqlite"));
    });
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** SQLite's write-ahead log keeps old copies of erased rows until it is emptied. */
export async function forgetErasedRows(db: Db): Promise<void> {
  if (db.getExecutor().adapter instanceof SqliteAdapter) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
