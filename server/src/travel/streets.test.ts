import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { metersBetween, milesBetween } from "@local-job-map/core/rules/distance";
import { formulaTimes } from "@local-job-map/core/rules/travel";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { hasReferenceData, referenceData } from "../testing/reference-data";
import { DENVER, milesNorth } from "../testing/seed";
import { importStreets } from "./import-streets";
import { adoptNewestNetwork } from "./networks";
import { openTravel } from "./open-travel";
import { COMMUTES, keeps, liveJobs, measureAgreement, scatter, seededRandom, WEST_PORTLAND } from "./testing/agreement";
import { useTravelContext } from "./testing/context";
import { engineConfig } from "./valhalla/config";

const context = await useTravelContext();
const { trip } = context;
const HOME = { lat: 45.52, lng: -122.68 };
const JOB = { lat: 45.5, lng: -122.69 };
const OFF_NETWORK = milesNorth(HOME, 9);
const BIKE_20 = { mode: "bike", maxMinutes: 20 };

async function open(options) {
  const travel = await openTravel({ ...context, ...options });
  onTestFinished(travel.close);
  return travel;
}

/** The real engine behind Valhalla's HTTP API, on loopback. */
async function startService() {
  const { Actor } = await import("@valhallajs/valhallajs");
  const config = engineConfig(await adoptNewestNetwork(context.dataDir));
  const actor = new Actor({ ...config, loki: { ...config.loki, use_connectivity: true } });
  const service = { requests: [], override: {} };
  const server = createServer(async (request, response) => {
    service.requests.push(request);
    const action = new URL(request.url, "http://127.0.0.1").pathname.split("/").at(-1);
    const body = await json(request);
    const [status, answer] =
      service.override[action]?.(body) ??
      (await actor[action === "sources_to_targets" ? "matrix" : action](body).then(
        (answer) => [200, answer],
        (error) => [error.httpCode, { error_code: error.code, error: error.message }],
      ));
    response.writeHead(status, { connection: "close" }).end(JSON.stringify(answer));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close());
  return Object.assign(service, { host: `127.0.0.1:${server.address().port}` });
}

describe.skipIf(!hasReferenceData)("on the streets of west Portland", () => {
  beforeAll(() => importStreets(context.dataDir, [referenceData("streets/portland-west.osm.pbf")]));

  describe.each([
    ["in process", () => open()],
    ["through a service", async () => open({ valhallaUrl: `http://${(await startService()).host}` })],
  ])("%s", (_, start) => {
    test("a job has routed times and a line from the home", async () => {
      const travel = await start();
      const times = await travel.timesFor(trip(HOME, JOB));
      const straight = formulaTimes(milesBetween(HOME, JOB));
      expect(times).toMatchObject({ approximate: false, transitEstMin: Math.round(times.driveMin * 1.8 + 10) });
      for (const mode of ["driveMin", "bikeMin", "walkMin"]) expect(times[mode]).toBeGreaterThan(straight[mode]);

      const line = (await travel.route(HOME, JOB, "bike")).map(([lng, lat]) => ({ lat, lng }));
      expect(line.length).toBeGreaterThan(20);
      expect(metersBetween(line[0], HOME)).toBeLessThan(100);
      expect(metersBetween(line.at(-1), JOB)).toBeLessThan(100);
      expect(await travel.route(HOME, JOB, "transit")).toBeNull();
    });

    test("a job at the home takes one minute", async () => {
      const times = await (await start()).timesFor(trip(HOME, HOME));
      expect(times).toEqual({ ...formulaTimes(0), approximate: false });
    });

    test("a job off the network gets the formula, and spoils nothing for the others", async () => {
      const travel = await start();
      expect(await travel.timesFor(trip(HOME, OFF_NETWORK))).toEqual({ ...formulaTimes(9), approximate: true });
      expect(await travel.route(HOME, OFF_NETWORK, "drive")).toBeNull();
      const listed = await travel.minutesTo(HOME, [OFF_NETWORK, JOB, DENVER], "drive");
      expect(listed.map(({ approximate }) => approximate)).toEqual([true, false, true]);

      const within = (maxMinutes) => travel.reach(HOME, { mode: "drive", maxMinutes }, liveJobs([JOB, OFF_NETWORK]));
      expect(keeps(await within(18), HOME, OFF_NETWORK)).toBe(true);
      expect(keeps(await within(17), HOME, OFF_NETWORK)).toBe(false);
      expect(context.logLines).toEqual([]);
    });

    test("a home off the network gets the formula", async () => {
      const travel = await start();
      const job = milesNorth(DENVER, 3);
      expect(await travel.timesFor(trip(DENVER, job))).toEqual({ ...formulaTimes(3), approximate: true });
      expect(await travel.minutesTo(DENVER, [job], "walk")).toEqual([{ minutes: 60, approximate: true }]);
      expect(await travel.reach(DENVER, BIKE_20, liveJobs([job]))).toMatchObject({ approximate: true });
      expect(context.logLines).toEqual([]);
    });

    test("the shortest and longest limits have an area", async () => {
      const travel = await start();
      for (const maxMinutes of [1, 120]) {
        const reach = await travel.reach(HOME, { mode: "walk", maxMinutes }, liveJobs([HOME]));
        expect(reach.approximate).toBe(false);
        expect(reach.area.flat(2).length).toBeGreaterThan(3);
        expect(keeps(reach, HOME, HOME)).toBe(true);
      }
    });
  });

  test.each(COMMUTES)("the $mode filter agrees with Job Detail", async (commute) => {
    const random = seededRandom(11);
    const places = scatter(WEST_PORTLAND, 5000, random);
    const trial = { ...context, travel: await open(), commute, places, homes: 4, jobsPerHome: 10, random };
    const tally = await measureAgreement(trial);
    expect(tally).toMatchObject({ pairs: 40, agreed: 40, worstOver: 0, sameInList: 40 });
    expect(tally.within).toBeGreaterThan(5);
    expect(tally.within).toBeLessThan(35);
  });

  test.each([
    ["a one-way stub that can't be entered", "drive", [45.485493, -122.692022], [45.453546, -122.72339]],
    ["a one-way stub that can't be left", "drive", [45.523284, -122.664609], [45.521133, -122.665101]],
    ["a dead-end path", "bike", [45.519679, -122.783654], [45.514261, -122.793302]],
  ])("a job beside %s has the same minutes in the list and on Job Detail", async (_, mode, ...ends) => {
    const [home, job] = ends.map(([lat, lng]) => ({ lat, lng }));
    const travel = await open();
    const times = await travel.timesFor(trip(home, job));
    expect(await travel.minutesTo(home, [job], mode)).toEqual([{ minutes: times[`${mode}Min`], approximate: false }]);
  });

  describe("a service", () => {
    test("is called with the address's path, query and password", async () => {
      const service = await startService();
      const travel = await open({ valhallaUrl: `http://maps:p%40ss@${service.host}/v1/?api_key=k` });
      await travel.route(HOME, JOB, "walk");
      expect(service.requests.at(-1)).toMatchObject({
        url: "/v1/route?api_key=k",
        headers: { authorization: `Basic ${btoa("maps:p@ss")}` },
      });
    });

    test.each([
      ["an outage", [502, "Bad gateway"]],
      ["a refusal", [400, { error_code: 106, error: "Try any of: '/status'" }]],
      ["nonsense", [200, { trip: HOME }]],
    ])("that answers with %s gives the formula, and logs no coordinates", async (_, answer) => {
      const service = await startService();
      service.override.route = () => answer;
      const travel = await open({ valhallaUrl: `http://${service.host}` });
      expect(await travel.timesFor(trip(HOME, JOB))).toMatchObject({ approximate: true });
      expect(context.logLines).toEqual([expect.not.stringContaining("122.6")]);
      service.override = {};
      expect(await travel.timesFor(trip(HOME, JOB))).toMatchObject({ approximate: false });
    });

    test("that refuses a matrix over one unconnected job still measures the rest", async () => {
      const service = await startService();
      const jobs = [0.1, 0.2, 0.3, 0.4, 0.5].map((miles) => milesNorth(JOB, miles));
      service.override.sources_to_targets = ({ targets }) =>
        targets.some(({ lat }) => lat === jobs[3].lat) ? [400, { error_code: 170, error: "Unconnected" }] : undefined;
      const listed = await (await open({ valhallaUrl: `http://${service.host}` })).minutesTo(HOME, jobs, "walk");
      expect(listed.map(({ approximate }) => approximate)).toEqual([false, false, false, true, false]);
    });

    test("with a new network ends the cached times", async () => {
      const service = await startService();
      const travel = await open({ valhallaUrl: `http://${service.host}` });
      await travel.timesFor(trip(HOME, JOB));
      await context.db.updateTable("travelTimes").set({ driveMin: 999 }).execute();
      service.override.status = () => [200, { tileset_last_modified: 2 }];
      vi.advanceTimersByTime(5 * 60 * 1000);
      vi.useRealTimers();
      await vi.waitFor(async () => expect((await travel.timesFor(trip(HOME, JOB))).driveMin).toBeLessThan(99), 30_000);
    });
  });
});
