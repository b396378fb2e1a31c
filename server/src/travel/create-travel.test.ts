import { DAY } from "@local-job-map/core/rules/calendar";
import { boxAround, milesBetween } from "@local-job-map/core/rules/distance";
import { formulaTimes } from "@local-job-map/core/rules/travel";
import { describe, expect, test, vi } from "vitest";
import { DENVER, milesNorth } from "../testing/seed";
import { createTravel } from "./create-travel";
import { formulaProvider } from "./formula-provider";
import { MAX_SITES } from "./origin";
import { COMMUTES, keeps, liveJobs, measureAgreement, scatter, seededRandom } from "./testing/agreement";
import { useTravelContext } from "./testing/context";

const context = await useTravelContext();
const { trip, clock, db } = context;
const JOB = milesNorth(DENVER, 3);
const BIKE_20 = { mode: "bike", maxMinutes: 20 };
const rows = () => db.selectFrom("travelTimes").selectAll().execute();

/** Streets on which every mile takes ten minutes, and which a test can hold up or break. */
function slowStreets() {
  const streets = { edition: "first", gate: Promise.resolve(), broken: false };
  const pass = async () => {
    await streets.gate;
    if (streets.broken) throw new Error("engine down");
  };
  const minutes = (from, to) => ({ minutes: Math.round(milesBetween(from, to) * 10), approximate: false });
  const provider = {
    id: () => streets.edition,
    leg: vi.fn((from, to) => pass().then(() => minutes(from, to))),
    minutes: vi.fn((from, points) => pass().then(() => points.map((to) => minutes(from, to)))),
    area: vi.fn(() => pass().then(() => ({ maxMiles: 5, area: [], approximate: false }))),
  };
  const hold = () => {
    let release = () => {};
    streets.gate = new Promise((resolve) => {
      release = resolve;
    });
    return release;
  };
  return { streets, provider, hold, travel: createTravel(provider, context) };
}

describe("by the formula", () => {
  const travel = createTravel(formulaProvider, context);

  test("times are approximate, and there is no line", async () => {
    const times = { driveMin: 6, bikeMin: 18, walkMin: 60, transitEstMin: 21, approximate: true };
    expect(await travel.timesFor(trip(DENVER, JOB))).toEqual(times);
    expect(await rows()).toMatchObject([times]);
    expect(await travel.timesFor(trip(DENVER, JOB))).toEqual(times);
    expect(await travel.route(DENVER, JOB, "bike")).toBeNull();
  });

  test.each(COMMUTES)("the $mode filter and the list always agree with Job Detail", async (commute) => {
    const random = seededRandom(5);
    const places = scatter(boxAround(DENVER, 4), 2000, random);
    const tally = await measureAgreement({ ...context, travel, commute, places, homes: 4, jobsPerHome: 25, random });
    expect(tally).toMatchObject({ pairs: 100, agreed: 100, sameInList: 100, worstOver: 0 });
    expect(tally.within).toBeLessThan(100);
  });

  test("the reach is a circle, found without looking at any job", async () => {
    const pointsWithin = vi.fn();
    const reach = await travel.reach(DENVER, BIKE_20, { revision: 1, pointsWithin });
    expect(reach).toMatchObject({ approximate: true, maxMiles: expect.closeTo(3.417) });
    for (const [lng, lat] of reach.area.flat(2)) expect(milesBetween(DENVER, { lat, lng })).toBeCloseTo(3.417);
    expect(pointsWithin).not.toHaveBeenCalled();
  });

  test("ten minutes of transit reach nothing, not even next door", async () => {
    const reach = await travel.reach(DENVER, { mode: "transit", maxMinutes: 10 }, liveJobs([DENVER]));
    expect(keeps(reach, DENVER, DENVER)).toBe(false);
  });
});

describe("cached times", () => {
  async function markedCache() {
    const { travel, streets } = slowStreets();
    await travel.timesFor(trip(DENVER, JOB));
    await db.updateTable("travelTimes").set({ driveMin: 999 }).execute();
    return { streets, drive: async (asked = trip(DENVER, JOB)) => (await travel.timesFor(asked)).driveMin };
  }

  test("last seven days", async () => {
    const { drive } = await markedCache();
    clock.time += 7 * DAY - 1;
    expect(await drive()).toBe(999);
    clock.time += 1;
    expect(await drive()).toBe(30);
  });

  test("end when the home changes", async () => {
    const { drive } = await markedCache();
    expect(await drive(trip(milesNorth(DENVER, 1), JOB, 2))).toBe(20);
  });

  test("end when the posting moves", async () => {
    const { drive } = await markedCache();
    expect(await drive(trip(DENVER, milesNorth(DENVER, 4)))).toBe(40);
  });

  test("end when the provider or its network changes", async () => {
    const { drive, streets } = await markedCache();
    streets.edition = "second";
    expect(await drive()).toBe(30);
  });

  test("are deleted once expired", async () => {
    const { drive } = await markedCache();
    clock.time += 8 * DAY;
    await drive({ ...trip(DENVER, JOB), posting: { ...JOB, id: "another" } });
    expect(await rows()).toMatchObject([{ postingId: "another" }]);
  });

  test("are still given when they can't be stored", async () => {
    const times = await slowStreets().travel.timesFor({ ...trip(DENVER, JOB), seekerId: "deleted" });
    expect(times).toMatchObject({ driveMin: 30 });
    expect(await rows()).toEqual([]);
  });

  test("are null when the computation fails outright", async () => {
    const { travel, provider } = slowStreets();
    vi.spyOn(provider, "id").mockThrow(new Error("broken"));
    expect(await travel.timesFor(trip(DENVER, JOB))).toBeNull();
  });
});

describe("a slow or broken provider", () => {
  test("gives Job Detail the formula after half a second, and streets the next time", async () => {
    const { travel, provider, hold } = slowStreets();
    const release = hold();
    const asked = travel.timesFor(trip(DENVER, JOB));
    await vi.waitFor(() => expect(provider.leg).toHaveBeenCalled());
    await vi.advanceTimersByTimeAsync(500);
    expect(await asked).toEqual({ ...formulaTimes(3), approximate: true });
    expect(await rows()).toEqual([]);

    release();
    expect(await travel.timesFor(trip(DENVER, JOB))).toMatchObject({ bikeMin: 30, approximate: false });
    expect(provider.leg).toHaveBeenCalledTimes(3);
  });

  test("gives the map and list the formula after half a second, while an alert waits", async () => {
    const { travel, provider, hold } = slowStreets();
    const release = hold();
    const forMap = travel.reach(DENVER, BIKE_20, liveJobs([JOB]));
    const forList = travel.minutesTo(DENVER, [JOB], "bike");
    const forAlert = travel.reach(DENVER, BIKE_20, liveJobs([JOB]), { wait: true });
    await vi.advanceTimersByTimeAsync(500);
    expect(await forMap).toMatchObject({ approximate: true, pending: true });
    expect(keeps(await forMap, DENVER, JOB)).toBe(true);
    expect(await forList).toEqual([{ minutes: 18, approximate: true }]);

    release();
    expect(keeps(await forAlert, DENVER, JOB)).toBe(false);
    expect(await travel.reach(DENVER, BIKE_20, liveJobs([JOB]))).toBe(await forAlert);
    expect(provider.area).toHaveBeenCalledOnce();
  });

  test("falls back at once on a fault, warns once, and recovers", async () => {
    const { travel, streets } = slowStreets();
    streets.broken = true;
    expect(await travel.timesFor(trip(DENVER, JOB))).toMatchObject({ bikeMin: 18, approximate: true });
    expect(await travel.reach(DENVER, BIKE_20, liveJobs([JOB]))).toMatchObject({ approximate: true, pending: false });
    expect(await travel.minutesTo(DENVER, [JOB], "transit")).toEqual([{ minutes: 21, approximate: true }]);
    expect(context.logLines).toEqual([expect.stringContaining("engine down")]);

    streets.broken = false;
    expect(await travel.timesFor(trip(DENVER, JOB))).toMatchObject({ bikeMin: 30, approximate: false });
    expect(await travel.reach(DENVER, BIKE_20, liveJobs([JOB]))).toMatchObject({ approximate: false });
    expect(await travel.minutesTo(DENVER, [JOB], "transit")).toEqual([{ minutes: 64, approximate: false }]);
  });
});

describe("a reach on streets", () => {
  test("measures only the jobs posted since it was cached", async () => {
    const { travel, provider } = slowStreets();
    const [near, far] = [milesNorth(DENVER, 1.9), milesNorth(DENVER, 2.1)];
    await travel.reach(DENVER, BIKE_20, liveJobs([JOB, JOB]));
    const reach = await travel.reach(DENVER, BIKE_20, liveJobs([JOB, near, far], 2));
    expect([near, far].map((job) => keeps(reach, DENVER, job))).toEqual([true, false]);
    expect(provider.minutes.mock.calls.map(([, points]) => points)).toEqual([[JOB], [near, far]]);
  });

  test("is shared by transit and the drive that it comes to, and lends the list its minutes", async () => {
    const { travel, provider } = slowStreets();
    const transit = await travel.reach(DENVER, { mode: "transit", maxMinutes: 46 }, liveJobs([JOB]));
    expect(await travel.reach(DENVER, { mode: "drive", maxMinutes: 20 }, liveJobs([JOB]))).toBe(transit);
    expect(await travel.minutesTo(DENVER, [JOB], "drive")).toEqual([{ minutes: 30, approximate: false }]);
    expect(provider.minutes).toHaveBeenCalledOnce();
  });

  test("gives way to the formula when there are too many sites to measure", async () => {
    const { travel, provider } = slowStreets();
    const jobs = liveJobs(scatter(boxAround(DENVER, 3), MAX_SITES + 1000, seededRandom(1)));
    expect(await travel.reach(DENVER, BIKE_20, jobs)).toMatchObject({ approximate: true });
    expect(provider.minutes).not.toHaveBeenCalled();
  });
});
