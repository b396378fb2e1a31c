import { execFile } from "node:child_process";
import { join } from "node:path";
import { afterAll, onTestFinished } from "vitest";
import { createDatabase, startPostgres } from "../../server/src/testing/postgres";
import { PROGRAM, startProduct } from "../../server/src/testing/product";
import { scratchFolder } from "../../server/src/testing/scratch";

export const ENGINES = ["SQLite", "PostgreSQL"];

export async function usePostgres() {
  const postgres = await startPostgres();
  afterAll(postgres.remove);
  return postgres;
}

/** A new installation, with the ways that an operator runs the program on it. */
export async function install(engine = "SQLite", postgres?) {
  const folder = await scratchFolder();
  const dataDir = join(folder, "data");
  const env = {
    DATABASE_URL: engine === "PostgreSQL" ? await createDatabase(postgres.url) : undefined,
    RATE_LIMITS: "off",
  };
  return {
    folder,
    dataDir,
    env,
    async serve(...options) {
      const server = await startProduct({ dataDir, env, options });
      onTestFinished(() => server.close());
      return server;
    },
    run: (...words) => run([...words, "--data", dataDir], env),
  };
}

export const run = (words, env = {}) =>
  new Promise<{ status: unknown; output: string }>((resolve) =>
    execFile(
      process.execPath,
      [PROGRAM, ...words],
      { env: { ...process.env, ...env }, timeout: 60_000 },
      (error, out, err) => resolve({ status: error ? error.code : 0, output: out + err }),
    ),
  );
