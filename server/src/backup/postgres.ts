import { execFile } from "node:child_process";
import { rm } from "node:fs/promises";
import { promisify } from "node:util";
import { safetyCopyPath } from "../db/files";
import { MIGRATION_TABLE, refuseNewerRelease } from "../db/migrate";
import { APPLICATION_NAME } from "../db/postgres";
import { OperatorError } from "../operator-error";
import { type BackupEngine, damagedBackup, stillRunning } from "./engine";

const OTHER_SERVERS = `select count(*) from pg_stat_activity where datname = current_database() and application_name = '${APPLICATION_NAME}'`;
// Tables that a later release added aren't in an older backup, and would stop the next upgrade.
const DROP_TABLES = `select coalesce('drop table ' || string_agg(format('%I', tablename), ', ') || ' cascade', 'select') from pg_tables
  where schemaname = current_schema() and tableowner = current_user
  and format('%I.%I', schemaname, tablename)::regclass not in (select objid from pg_depend where deptype = 'e')`;

export function postgresBackups(dataDir: string, databaseUrl: string): BackupEngine {
  // Arguments show in the process list, so the password travels in the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";

  async function run(program: string, ...options: string[]): Promise<string> {
    try {
      return (await promisify(execFile)(program, options, { env })).stdout.trim();
    } catch (error) {
      const { code, stderr } = error as { code?: unknown; stderr?: string };
      if (code === "ENOENT") throw new OperatorError(`${program} wasn't found. Install PostgreSQL's client programs.`);
      throw new OperatorError(
        `${stderr?.trim()}\n${program} failed. Check DATABASE_URL and the file, then run this again.`,
      );
    }
  }
  const psql = (...options: string[]) =>
    run(
      "psql",
      "--no-psqlrc",
      "--quiet",
      "--no-align",
      "--tuples-only",
      "--set=ON_ERROR_STOP=1",
      `--dbname=${url}`,
      ...options,
    );
  const backUp = async (file: string) =>
    void (await run("pg_dump", "--format=custom", `--file=${file}`, `--dbname=${url}`));

  return {
    signature: "PGDMP",
    backUp,

    async restore(file) {
      const recorded = await run("pg_restore", "--data-only", `--table=${MIGRATION_TABLE}`, "--file=-", file);
      const migrations = recorded.match(/^\d{4}-\S+/gm);
      if (!migrations) throw damagedBackup(file);
      refuseNewerRelease(migrations);
      if ((await psql("--command", OTHER_SERVERS)) !== "0") throw stillRunning();

      const kept = safetyCopyPath(dataDir, "restore", "dump");
      const script = `${kept}.sql`;
      try {
        await run("pg_restore", "--no-owner", "--no-privileges", `--file=${script}`, file);
        await backUp(kept);
        const dropTables = await psql("--command", DROP_TABLES);
        await psql("--single-transaction", "--command", dropTables, "--file", script);
      } finally {
        await rm(script, { force: true });
      }
      return kept;
    },
  };
}
