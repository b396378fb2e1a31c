import { Migrator } from "kysely";
import type { Db } from "./database";
import { firstRelease } from "./migrations/first-release";

const MIGRATIONS = { "0001-first-release": firstRelease };

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
