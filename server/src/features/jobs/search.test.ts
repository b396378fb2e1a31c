import { randomUUID } from "node:crypto";
import { DAY, MINUTE } from "@local-job-map/core/rules/calendar";
import { areaPoint, boxAround, boxHolds, milesBetween } from "@local-job-map/core/rules/distance";
import { CATEGORIES, SHIFTS } from "@local-job-map/core/rules/job-terms";
import { formulaMinutes, TRAVEL_MODES } from "@local-job-map/core/rules/travel";
import fc from "fast-check";
import { expect, test } from "vitest";
import { idsOf, listAll, post } from "../../testing/samples";
import { scratchInstallation } from "../../testing/scratch";
import { DENVER, milesNorth } from "../../testing/seed";
import { ownServer } from "../../testing/use-server";

const WORDS = ["harbor", "orchard", "summit"];
const near = (spread) =>
  fc.tuple(fc.integer({ min: -1e5, max: 1e5 }), fc.integer({ min: -1e5, max: 1e5 })).map(([north, east]) => ({
    lat: DENVER.lat + (north / 1e5) * spread,
    lng: DENVER.lng + (east / 1e5) * spread,
  }));
const maybe = (arbitrary) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 }).chain((value) => fc.constantFrom(value, undefined));

const anyJob = fc
  .record({
    point: fc.oneof(near(0.05), near(0.9)),
    category: fc.constantFrom(...CATEGORIES),
    hourlyCents: fc.integer({ min: 15, max: 30 }).map((dollars) => dollars * 100),
    range: fc.constantFrom(null, 300),
    payType: fc.constantFrom("hourly", "salaried"),
    employmentType: fc.constantFrom(null, "fullTime", "partTime"),
    shifts: fc.subarray([...SHIFTS]),
    noExperience: fc.boolean(),
    minimumAge: fc.constantFrom(16, 16, 18, 21),
    showFullAddress: fc.constantFrom(true, true, false),
    description: fc.subarray(WORDS).map((words) => words.join(" ")),
    status: fc.constantFrom("live", "live", "live", "pending", "closed"),
  })
  .map(({ point, hourlyCents, range, ...job }) => {
    const times = job.payType === "hourly" ? 1 : 2080;
    const pay = { payMinCents: hourlyCents * times, payMaxCents: range && (hourlyCents + range) * times };
    return { ...job, ...pay, ...(job.showFullAddress ? point : areaPoint(point)) };
  });

const anyFilters = fc.record({
  minPay: maybe(
    fc
      .integer({ min: 15, max: 32 })
      .chain((amount) => fc.constantFrom({ amount, unit: "hourly" }, { amount: amount * 2080, unit: "yearly" })),
  ),
  maxMiles: maybe(fc.integer({ min: 1, max: 60 })),
  payType: maybe(fc.constantFrom("hourly", "salaried")),
  categories: maybe(fc.subarray([...CATEGORIES])),
  employmentType: maybe(fc.constantFrom("fullTime", "partTime")),
  shifts: maybe(fc.subarray([...SHIFTS])),
  noExperience: maybe(fc.boolean()),
  text: maybe(fc.subarray(WORDS).map((words) => words.join(" ").toUpperCase())),
  commute: maybe(fc.record({ mode: fc.constantFrom(...TRAVEL_MODES), maxMinutes: fc.integer({ min: 5, max: 90 }) })),
});

/** The rules in the plainest words, sharing nothing with the index but the haversine. */
function bruteForce(jobs, home, age, filters) {
  const {
    minPay,
    maxMiles = 99,
    payType,
    categories = [],
    employmentType,
    shifts = [],
    noExperience,
    text = "",
    commute,
  } = filters;
  return jobs.filter((job) => {
    const miles = milesBetween(home, job);
    const yearly = (job.payMaxCents ?? job.payMinCents) * (job.payType === "hourly" ? 2080 : 1);
    return [
      job.status === "live" && job.minimumAge <= age,
      miles <= home.radiusMiles && miles <= maxMiles,
      !minPay || yearly >= minPay.amount * 100 * (minPay.unit === "hourly" ? 2080 : 1),
      !payType || job.payType === payType,
      categories.length === 0 || categories.includes(job.category),
      !employmentType || job.employmentType === employmentType,
      shifts.length === 0 || shifts.some((shift) => job.shifts.includes(shift)),
      !noExperience || job.noExperience,
      text
        .toLowerCase()
        .split(" ")
        .every((word) => job.description.includes(word)),
      !commute || formulaMinutes(commute.mode, miles) <= commute.maxMinutes,
    ].every(Boolean);
  });
}

const anySeeker = fc.record({
  point: near(0.3),
  radiusMiles: fc.integer({ min: 1, max: 50 }),
  age: fc.constantFrom(16, 19, 30),
});
const seekerOf = async ({ seed }, { point, radiusMiles, age }) => {
  const home = { ...point, radiusMiles };
  return { home, who: await seed.seeker({ home, birthDate: `${2027 - age}-01-01` }) };
};
const withIds = (jobs) => jobs.map((job) => ({ ...job, id: randomUUID() }));

test("the map equals a brute-force search for any box, radius and filters, while jobs come and go", async () => {
  const server = await ownServer();
  const employer = await server.seed.employer();
  const jobs = withIds(fc.sample(anyJob, { seed: 1, numRuns: 700 }));
  await server.seed.postings(employer, jobs);
  let found = 0;

  const anyBox = fc
    .tuple(near(0.3), fc.constantFrom(0.3, 2, 8, 30, 400))
    .map(([centre, miles]) => boxAround(centre, miles));
  await fc.assert(
    fc.asyncProperty(anySeeker, anyFilters, anyBox, anyJob, fc.nat(), async (seeker, filters, bbox, added, closing) => {
      jobs.push(...withIds([added]));
      await server.seed.postings(employer, jobs.slice(-1));
      const closed = jobs[closing % jobs.length];
      await employer.api.postings.close({ id: closed.id });
      closed.status = "closed";

      const { who, home } = await seekerOf(server, seeker);
      const expected = idsOf(bruteForce(jobs, home, seeker.age, filters).filter((job) => boxHolds(bbox, job)));
      const { total, pins, clusters } = await who.api.postings.inBox({ bbox, filters });
      expect([total, clusters.reduce((sum, { count }) => sum + count, pins.length)]).toEqual([
        expected.length,
        expected.length,
      ]);
      expect(expected).toEqual(expect.arrayContaining(idsOf(pins)));
      found += total;
    }),
    { seed: 2, numRuns: 150 },
  );
  expect(found).toBeGreaterThan(1000);
});

test("map, list and alerts give the same jobs for the same filters", async () => {
  const server = await ownServer();
  const cases = [];
  for (const [seeker, filters] of fc.sample(fc.tuple(anySeeker, anyFilters), { seed: 3, numRuns: 40 })) {
    const { who, home } = await seekerOf(server, seeker);
    await who.api.alerts.create({ filters });
    cases.push({ who, home, age: seeker.age, filters });
  }
  server.clock.time += MINUTE;
  const jobs = withIds(fc.sample(anyJob, { seed: 4, numRuns: 400 }));
  await server.seed.postings(await server.seed.employer(), jobs);
  server.clock.time += 2 * MINUTE;
  await server.runTasks();

  for (const { who, home, age, filters } of cases) {
    const rows = await listAll(who, { filters });
    expect(idsOf(rows).sort()).toEqual(idsOf(bruteForce(jobs, home, age, filters)).sort());
    expect((await who.api.postings.inBox({ bbox: [-180, -90, 180, 90], filters })).total).toBe(rows.length);
    const { subject = "0", text = "" } = server.mails.find(({ to }) => to === who.email) ?? {};
    expect(Number.parseInt(subject, 10)).toBe(rows.length);
    const mailed = [...text.matchAll(/\/job\/(\S+)/g)].map(([, id]) => rows.find((row) => row.id === id).distanceMiles);
    expect(mailed).toEqual(rows.slice(0, 10).map(({ distanceMiles }) => distanceMiles));
  }
  expect(server.mails.length).toBeGreaterThan(15);
});

test("every sort pages through ties with no job lost or repeated", async () => {
  const { seed, clock } = await ownServer();
  const jobs = Array.from({ length: 100 }, (_, n) => ({
    ...milesNorth(DENVER, n % 4),
    payMinCents: 2000 + (n % 3) * 100,
    liveAt: clock.time - (n % 5) * DAY,
  }));
  const ids = await seed.postings(await seed.employer(), jobs);
  const seeker = await seed.seeker();
  for (const [sort, key] of [
    ["distance", (row) => row.distanceMiles],
    ["pay", (row) => -row.payMin],
    ["newest", (row) => -row.liveAt],
  ]) {
    const rows = await listAll(seeker, { sort });
    expect(idsOf(rows).sort()).toEqual(ids.sort());
    expect(rows.map(key)).toEqual(rows.map(key).sort((a, b) => a - b));
  }
});

test("a radius is a circle on the earth, not on the map", async () => {
  const { seed } = await ownServer();
  const home = { lat: 45.5202, lng: -122.6742 };
  const east = (miles) => ({ ...home, lng: boxAround(home, miles)[2] });
  const [inside] = await seed.postings(await seed.employer(), [east(9.9), east(10.1)]);
  expect(idsOf(await listAll(await seed.seeker({ home })))).toEqual([inside]);
});

test("$20 an hour is $41,600 a year, to the dollar", async () => {
  const { seed } = await ownServer();
  const salaries = [4_160_000, 4_159_900].map((payMinCents) => ({ payType: "salaried", payMinCents }));
  const [enough] = await seed.postings(await seed.employer(), salaries);
  expect(idsOf(await listAll(await seed.seeker(), { filters: { minPay: { amount: 20, unit: "hourly" } } }))).toEqual([
    enough,
  ]);
});

test("five jobs at one address are one cluster, whose box lists all five", async () => {
  const { seed } = await ownServer();
  const employer = await seed.employer();
  const ids = await seed.postings(employer, Array(5).fill(milesNorth(DENVER, 1)));
  await seed.posting(milesNorth(DENVER, 5));
  const { api } = await seed.seeker();
  const { clusters } = await api.postings.inBox({ bbox: boxAround(DENVER, 10), filters: {} });
  expect(clusters).toMatchObject([{ count: 5 }]);
  expect(idsOf((await api.postings.list({ bbox: clusters[0].bbox })).items).sort()).toEqual(ids.sort());
});

test("words are found in the title, the employer's name and the description, and follow a rename", async () => {
  const { seed } = await ownServer();
  const [employer, seeker] = [await seed.employer({ businessName: "Clínica Otter" }), await seed.seeker()];
  const { id } = await post(employer, { title: "Certified Nursing Assistant", description: "Night rounds." });
  await seed.posting();
  const found = async (text) => idsOf(await listAll(seeker, { filters: { text } }));
  for (const text of ["CNA", "clinica", "round", "enfermeria otter"]) expect(await found(text), text).toEqual([id]);
  await employer.api.business.rename({ businessName: "Heron Care" });
  expect([await found("otter"), await found("heron")]).toEqual([[], [id]]);
});

test("the nearest 500 come whole, with the count of them all", async () => {
  const { seed } = await ownServer();
  const ids = await seed.postings(
    await seed.employer(),
    Array.from({ length: 510 }, (_, n) => milesNorth(DENVER, n / 100)),
  );
  const { items, total } = await (await seed.seeker()).api.postings.nearest({});
  expect([idsOf(items), total]).toEqual([ids.slice(0, 500), 510]);
  expect(items[0].description).toBe("Help customers.");
});

test("a second server on the same database sees each change at once, and after compacting too", async () => {
  const { dataDir, env } = await scratchInstallation();
  const [one, other] = [await ownServer({ dataDir, env }), await ownServer({ dataDir, env })];
  const employer = await one.seed.employer();
  const seeker = await other.seed.seeker();
  const ids = await one.seed.postings(employer, Array(700).fill({}));
  for (let round = 0; round < 17; round++) {
    await one.db.transaction().execute(async (trx) => {
      const { revision } = await trx
        .updateTable("installation")
        .set((eb) => ({ revision: eb("revision", "+", 1) }))
        .returningAll()
        .executeTakeFirst();
      await trx.updateTable("postings").set({ revision }).execute();
    });
    expect((await seeker.api.postings.list({})).total).toBe(700);
  }
  const before = await other.services.jobIndex.at(0);
  await other.runTasks();
  expect(await other.services.jobIndex.at(0)).not.toBe(before);
  await employer.api.postings.close({ id: ids[0] });
  expect((await seeker.api.postings.list({ filters: { text: "cashier" } })).total).toBe(699);
});
