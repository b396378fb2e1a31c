import { pino } from "pino";
import { afterEach, beforeEach, vi } from "vitest";
import { useServer } from "../../testing/use-server";
import type { Trip } from "../travel";

/** A database, a clock and a log for one test file. The deadline passes only when a test advances the timers. */
export async function useTravelContext() {
  const { db, clock, seed, services } = await useServer();
  const { id: seekerId } = await seed.seeker();
  const logLines: string[] = [];

  beforeEach(async () => {
    await db.deleteFrom("travelTimes").execute();
    logLines.length = 0;
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] });
  });
  afterEach(() => vi.useRealTimers());

  return {
    db,
    dataDir: services.dataDir,
    log: pino({ level: "warn" }, { write: (line) => logLines.push(line) }),
    now: () => clock.time,
    clock,
    logLines,
    seekerId,
    trip: (home: Omit<Trip["home"], "version">, posting: Omit<Trip["posting"], "id">, version = 1): Trip => ({
      seekerId,
      home: { ...home, version },
      posting: { ...posting, id: "job" },
    }),
  };
}
