import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Language } from "@local-job-map/core/rules/language";
import { pino } from "pino";
import { startApplication } from "../application";
import type { Mail } from "../notifications/mailer";
import type { PushSenders } from "../notifications/push/open-senders";
import { openServices } from "../services";
import { readSettings } from "../settings";
import { clientFor } from "./client";
import { createDatabase } from "./postgres";

/** Noon in Denver. */
const START_TIME = Date.parse("2027-01-06T19:00:00Z");

export interface TestServerOptions {
  /** Settings, as in the environment. */
  env?: Record<string, string | undefined>;
  /** A folder to share or reuse, which `close` leaves in place. */
  dataDir?: string;
  demo?: boolean;
  pushSenders?: PushSenders;
  clock?: { time: number };
}

/** The real server on a new database: SQLite, or PostgreSQL when TEST_POSTGRES_URL names a cluster. */
export async function startServer({ env, demo, clock = { time: START_TIME }, ...options }: TestServerOptions = {}) {
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), "local-job-map-")));
  const cluster = process.env.TEST_POSTGRES_URL;
  const ownDatabase = cluster && !(env && "DATABASE_URL" in env);
  const settings = readSettings({ DATABASE_URL: ownDatabase ? await createDatabase(cluster) : undefined, ...env });

  const mails: Mail[] = [];
  const logLines: string[] = [];
  const services = await openServices({
    dataDir,
    settings,
    demo,
    pushSenders: options.pushSenders,
    now: () => clock.time,
    mailer: settings.SMTP_URL ? undefined : { send: async (mail) => void mails.push(mail) },
    log: pino(
      { base: undefined },
      {
        write(line) {
          logLines.push(line);
          if (line.includes('"stack"')) console.error(JSON.parse(line).stack);
        },
      },
    ),
  });
  const application = await startApplication(services, { port: 0, host: "127.0.0.1" });

  return {
    url: application.url,
    services,
    db: services.db,
    /** Stands still until a test moves `clock.time`. */
    clock,
    /** Filled by `runTasks`. */
    mails,
    logLines,
    client: (token?: string, language?: Language) => clientFor(application.url, token, language),
    /** Runs every periodic task once, and waits for the mail that is due. */
    async runTasks() {
      for (const task of application.tasks) await task.run(services);
      await application.outboxIdle();
    },
    async close() {
      await application.close();
      if (!options.dataDir) await rm(dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
