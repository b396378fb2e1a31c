import { type Migration, Migrator, sql } from "kysely";
import { OperatorError } from "../operator-error";
import type { Db } from "./database";
import { firstRelease } from "./migrations/first-release";

export const MIGRATIONS: Record<string, Migration> = { "0001-first-release": firstRelease };

/** Where Kysely records the migrations that have run. */
export const MIGRATION_TABLE = "kysely_migration";

export function refuseNewerRelease(applied: string[], known = MIGRATIONS): void {
  if (applied.every((name) => name in known)) return;
  throw new OperatorError("This data was written by a newer release of Local Job Map. Upgrade the package to open it.");
}

async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name);
}

/** Brings the schema up to date in one transaction. `beforeUpgrade` runs first if there is data to lose. */
export async function migrate(
  db: Db,
  migrations: typeof MIGRATIONS,
  beforeUpgrade: () => Promise<unknown>,
): Promise<void> {
  const applied = await appliedMigrations(db);
  refuseNewerRelease(applied, migrations);
  if (applied.length === Object.keys(migrations).length) return;

  if (applied.length > 0) await beforeUpgrade();
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
