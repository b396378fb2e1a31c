import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { packagePath } from "../assets";
import { openDatabase } from "../db/database";
import { createSigner } from "../http/signer";
import { clientFor } from "./client";
import { seeder } from "./seed";

export const PROGRAM = packagePath("server/bin/local-job-map.js");

interface ProductOptions {
  program?: string;
  /** Options for `serve`. */
  options?: string[];
  env?: Record<string, string | undefined>;
  /** A folder to reuse, which `close` leaves in place. */
  dataDir?: string;
}

/** The built program's `serve`, in a process of its own. */
export async function startProduct({ program = PROGRAM, options = [], env = {}, ...given }: ProductOptions = {}) {
  const dataDir = given.dataDir ?? (await mkdtemp(join(tmpdir(), "local-job-map-")));
  const child = spawn(process.execPath, [program, "serve", "--port", "0", "--data", dataDir, ...options], {
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "close");
  const output = createInterface(child.stdout);
  const lines: string[] = [];
  output.on("line", (line) => {
    lines.push(line);
    if (line.includes('"request failed"')) console.error(line.slice(0, 600));
  });

  /** Waits for a line of standard output that matches and hasn't been taken yet. */
  async function takeLine(matches: (line: string) => boolean): Promise<string> {
    while (!lines.some(matches)) {
      const ended = await Promise.race([once(output, "line").then(() => false), exited]);
      if (ended) throw new Error(`The server ended:\n${lines.join("\n")}`);
    }
    return lines.splice(lines.findIndex(matches), 1).join("");
  }

  const url = (await takeLine((line) => line.includes("is running at"))).replace(/.* at /, "");
  const db = await openDatabase({ dataDir, databaseUrl: env.DATABASE_URL });
  const { signingKey } = await db.selectFrom("installation").select("signingKey").executeTakeFirstOrThrow();
  const client = (token?: string) => clientFor(url, token);
  /** The subject of the next mail to this address. */
  const mailTo = async (email: string) =>
    (await takeLine((line) => line.startsWith(`Mail to ${email}: `))).replace(/^.*?: /, "");

  return {
    url,
    dataDir,
    db,
    child,
    /** What it has printed and nobody has taken. */
    lines,
    client,
    seed: seeder({ db, now: Date.now, signer: createSigner(signingKey) }, client),
    mailTo,
    codeFor: async (email: string) => (await mailTo(email)).slice(0, 6),
    async close(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exited;
      await db.destroy();
      if (!given.dataDir) await rm(dataDir, { recursive: true });
    },
  };
}

export type ProductServer = Awaited<ReturnType<typeof startProduct>>;
