import { execFile } from "node:child_process";
import { chmod, mkdtemp, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";

const run = promisify(execFile);

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  const { port } = server.address() as AddressInfo;
  await promisify(server.close.bind(server))();
  return port;
}

/** A throwaway PostgreSQL cluster on loopback, from the installation that `pg_config` names. */
export async function startPostgres(settings: Record<string, string | number> = {}) {
  const programs = (await run("pg_config", ["--bindir"])).stdout.trim();
  const folder = await mkdtemp(join(tmpdir(), "local-job-map-postgres-"));
  const cluster = join(folder, "cluster");
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) await chmod(folder, 0o777);
  const program = (name: string, ...options: string[]) =>
    asRoot
      ? run("runuser", ["-u", "postgres", "--", join(programs, name), ...options], { cwd: folder })
      : run(join(programs, name), options);

  const flags = Object.entries({ port, listen_addresses: "127.0.0.1", unix_socket_directories: folder, ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(" ");
  const start = () => program("pg_ctl", "start", "-w", "-D", cluster, "-l", join(folder, "log"), "-o", flags);
  const stop = () => program("pg_ctl", "stop", "-w", "-D", cluster, "-m", "immediate");

  await program("initdb", "-D", cluster, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop().catch(() => {});
      await rm(folder, { recursive: true });
    },
  };
}

/** A new database in the cluster at `clusterUrl`: empty, or a copy of `template`. */
export async function createDatabase(clusterUrl: string, template = "template1"): Promise<string> {
  const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`);
  await client.end();
  return new URL(`/${name}`, clusterUrl).href;
}
