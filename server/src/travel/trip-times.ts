import { type StreetMode, transitMinutes } from "@local-job-map/core/rules/travel";
import type { TravelContext } from "./create-travel";
import type { InTime } from "./deadline";
import { fault } from "./fault";
import { formulaLeg } from "./formula-provider";
import type { FindLeg } from "./legs";
import type { Travel, Trip } from "./travel";

export const TIMES_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const SWEEP_INTERVAL_MS = 60 * 60 * 1000;

interface Sources extends TravelContext {
  providerId(): string;
  findLeg: FindLeg;
  inTime: InTime;
}

type Times = NonNullable<Awaited<ReturnType<Travel["timesFor"]>>>;

/** Job Detail's four times, kept in the travelTimes table. */
export function cachedTimes({ db, log, now, providerId, findLeg, inTime }: Sources): Travel["timesFor"] {
  let nextSweepAt = 0;

  function read({ seekerId, home, posting }: Trip, provider: string): Promise<Times | undefined> {
    return db
      .selectFrom("travelTimes")
      .select(["driveMin", "bikeMin", "walkMin", "transitEstMin", "approximate"])
      .where((eb) =>
        eb.and({
          seekerId,
          postingId: posting.id,
          homeVersion: home.version,
          lat: posting.lat,
          lng: posting.lng,
          provider,
        }),
      )
      .where("computedAt", ">", now() - TIMES_LIFETIME_MS)
      .executeTakeFirst();
  }

  async function write({ seekerId, home, posting }: Trip, provider: string, times: Times): Promise<void> {
    const values = {
      ...times,
      homeVersion: home.version,
      lat: posting.lat,
      lng: posting.lng,
      provider,
      computedAt: now(),
    };
    await db
      .insertInto("travelTimes")
      .values({ seekerId, postingId: posting.id, ...values })
      .onConflict((conflict) => conflict.columns(["seekerId", "postingId"]).doUpdateSet(values))
      .execute();

    if (now() < nextSweepAt) return;
    nextSweepAt = now() + SWEEP_INTERVAL_MS;
    await db
      .deleteFrom("travelTimes")
      .where("computedAt", "<=", now() - TIMES_LIFETIME_MS)
      .execute();
  }

  async function compute({ home, posting }: Trip): Promise<{ times: Times; final: boolean }> {
    async function by(mode: StreetMode) {
      const { value: leg } = await inTime(findLeg(home, posting, mode));
      return { ...(leg ?? formulaLeg(home, posting, mode)), final: leg !== undefined };
    }
    const legs = await Promise.all([by("drive"), by("bike"), by("walk")]);
    const [drive, bike, walk] = legs;
    const times = {
      driveMin: drive.minutes,
      bikeMin: bike.minutes,
      walkMin: walk.minutes,
      transitEstMin: transitMinutes(drive.minutes),
      approximate: legs.some((leg) => leg.approximate),
    };
    return { times, final: legs.every((leg) => leg.final) };
  }

  return async (trip) => {
    try {
      const provider = providerId();
      const cached = await read(trip, provider);
      if (cached) return cached;
      const { times, final } = await compute(trip);
      if (final)
        await write(trip, provider, times).catch((error) => log.warn(fault(error), "Couldn't cache travel times"));
      return times;
    } catch (error) {
      log.error(fault(error), "Couldn't work out travel times");
      return null;
    }
  };
}
