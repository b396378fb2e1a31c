import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely, type Selectable, type Transaction } from "kysely";
import { migrate } from "./migrate";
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

export const sqlitePath = (dataDir: string): string => join(dataDir, "local-job-map.sqlite");

export async function openDatabase({ dataDir, databaseUrl }: { dataDir: string; databaseUrl?: string }): Promise<Db> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Kysely<Tables>({
    dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqlitePath(dataDir)),
  });
  await migrate(db);
  return db;
}
