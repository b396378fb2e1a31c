import { type Logger, pino } from "pino";
import { type Db, openDatabase } from "./db/database";
import { type JobIndex, openJobIndex } from "./features/jobs/job-index";
import type { Geocoder } from "./geocoding/geocoder";
import { openGeocoder } from "./geocoding/open-geocoder";
import { createLimiter, type Limiter } from "./http/limits";
import { createSigner, type Signer } from "./http/signer";
import { createMailer, type Mailer } from "./notifications/mailer";
import { openPushSenders, type PushSenders } from "./notifications/push/open-senders";
import { OperatorError } from "./operator-error";
import type { Settings } from "./settings";
import { openTravel } from "./travel/open-travel";
import type { Travel } from "./travel/travel";

/** All that handlers, routes and tasks depend on. */
export interface Services {
  db: Db;
  dataDir: string;
  settings: Settings;
  demo: boolean;
  /** The origin for links. Without PUBLIC_URL it is known once the server listens. */
  site: { url: string };
  log: Logger;
  now(): number;
  signer: Signer;
  limiter: Limiter;
  mailer: Mailer;
  pushSenders: PushSenders;
  geocoder: Geocoder;
  travel: Travel;
  jobIndex: JobIndex;
}

export type ServiceOptions = Pick<Services, "dataDir" | "settings"> &
  Partial<Pick<Services, "demo" | "log" | "now" | "mailer" | "pushSenders">>;

export async function openServices(options: ServiceOptions): Promise<Services> {
  const { dataDir, settings, demo = false, now = Date.now } = options;
  const log = options.log ?? pino({ level: settings.LOG_LEVEL, base: undefined });
  const pushSenders = options.pushSenders ?? (await openPushSenders(settings));
  const db = await openDatabase({ dataDir, databaseUrl: settings.DATABASE_URL });
  const signer = createSigner(await claimInstallation(db, demo));
  return {
    db,
    dataDir,
    settings,
    demo,
    site: { url: settings.PUBLIC_URL ?? "" },
    log,
    now,
    signer,
    limiter: createLimiter({ db, signer, now, enabled: settings.RATE_LIMITS === "on" }),
    mailer: options.mailer ?? createMailer(settings),
    pushSenders,
    geocoder: openGeocoder(dataDir),
    travel: await openTravel({ db, dataDir, valhallaUrl: settings.VALHALLA_URL, log, now }),
    jobIndex: await openJobIndex(db),
  };
}

export async function closeServices({ db, geocoder, travel, pushSenders }: Services): Promise<void> {
  await Promise.all(Object.values(pushSenders).map((sender) => sender.close?.()));
  geocoder.close();
  await travel.close();
  await db.destroy();
}

/** Marks the database as the demo's or as real on its first start, and returns its signing key. */
async function claimInstallation(db: Db, demo: boolean): Promise<string> {
  const wanted = demo ? "demo" : "real";
  await db.updateTable("installation").set({ mode: wanted }).where("mode", "is", null).execute();
  const { mode, signingKey } = await db.selectFrom("installation").selectAll().executeTakeFirstOrThrow();
  if (mode === wanted) return signingKey;

  await db.destroy();
  throw new OperatorError(
    demo
      ? "This database holds real data, which the demo must not touch. Give the demo its own --data folder, with no DATABASE_URL."
      : "This database holds demo data. Add --demo, or give the real server its own --data folder or DATABASE_URL.",
  );
}
