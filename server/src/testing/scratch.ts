import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createDatabase } from "./postgres";

/** An empty folder that goes when the running test ends. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "local-job-map-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A new installation on the engine under test, for several servers or commands to share. */
export async function scratchInstallation() {
  const cluster = process.env.TEST_POSTGRES_URL;
  const databaseUrl = cluster && (await createDatabase(cluster));
  return { dataDir: join(await scratchFolder(), "data"), databaseUrl, env: { DATABASE_URL: databaseUrl } };
}
