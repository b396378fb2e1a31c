import { randomUUID } from "node:crypto";
import { DAY, HOUR } from "@local-job-map/core/rules/calendar";
import { boxAround } from "@local-job-map/core/rules/distance";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { apply, BAKERSFIELD_SHOP, idsOf, listAll, post, say } from "../../testing/samples";
import { DENVER } from "../../testing/seed";
import { ownServer, useServer } from "../../testing/use-server";

const { seed } = await useServer();
const DOWNTOWN = "1600 Glenarm Pl, Denver, CO 80202";

describe("submitting", () => {
  test("a new employer's posting is pending, whatever it claims", async () => {
    const employer = await seed.person("employer");
    await expect(post(employer)).rejects.toMatchObject({ code: "NO_BUSINESS" });
    expect(await employer.api.business.save({ businessName: "Shop", ...BAKERSFIELD_SHOP })).toMatchObject({
      inServiceArea: true,
    });
    const { id, status } = await post(employer, { status: "live", trusted: true });
    expect(status).toBe("pending");
    expect(idsOf(await listAll(await seed.seeker({ home: { lat: 35.37, lng: -119.02 } })))).not.toContain(id);
  });

  test("is refused outside the areas", async () => {
    const employer = await seed.person("employer");
    const chicago = { businessName: "Shop", address: "100 N State St, Chicago, IL 60602", lat: 41.8835, lng: -87.628 };
    expect(await employer.api.business.save(chicago)).toMatchObject({ inServiceArea: false });
    await expect(post(employer)).rejects.toThrow("Posting is only available in covered areas.");
  });

  test.each([
    [{ payMin: 20, payMax: 18 }, "payMax", "below the minimum"],
    [{ payMin: 45_000 }, "payMin", "choose Salaried"],
    [{ payType: "salaried", payMin: 25 }, "payMin", "choose Hourly"],
    [{ title: "   " }, "title", "Fill this in"],
    [{ applyBy: "2027-01-05" }, "applyBy", "90 days"],
    [{ applyBy: "2027-04-07" }, "applyBy", "90 days"],
  ])("%j is refused, saying which field and why, and stores nothing", async (changes, path, why) => {
    const employer = await seed.employer();
    await expect(post(employer, changes)).rejects.toMatchObject({
      status: 400,
      fields: [{ path, message: expect.stringContaining(why) }],
    });
    expect((await employer.api.postings.mine({})).items).toEqual([]);
  });

  test("takes pay as people type it, and runs 30 days by default", async () => {
    const employer = await seed.employer();
    await post(employer, { payMin: "$18.50", payMax: "19,99" });
    expect((await employer.api.postings.mine({})).items).toMatchObject([
      { payMin: 18.5, payMax: 19.99, applyBy: "2027-02-05", status: "live" },
    ]);
  });

  test("returns the stored record for a repeat, and refuses a stale edit, a closed posting and another's id", async () => {
    const employer = await seed.employer();
    const first = await post(employer);
    const { id, version } = first;
    expect(await post(employer, { id })).toEqual(first);
    const edited = await post(employer, { id, version, payMin: 21 });
    expect(await post(employer, { id, version, payMin: 21 })).toEqual(edited);
    await expect(post(employer, { id, version, payMin: 22 })).rejects.toMatchObject({ code: "STALE_VERSION" });
    await expect(post(await seed.employer(), { id })).rejects.toMatchObject({ code: "ID_TAKEN" });
    await employer.api.postings.close({ id });
    await expect(post(employer, { id, payMin: 23 })).rejects.toMatchObject({ code: "POSTING_CLOSED" });
  });
});

test("a draft is kept unfinished and unseen, a repost is a new posting, and closing a draft deletes it", async () => {
  const employer = await seed.employer();
  const { api } = employer;
  const { id } = await api.postings.saveDraft({ id: randomUUID(), title: "Half done" });
  await expect((await seed.seeker()).api.postings.get({ id })).rejects.toMatchObject({ status: 404 });
  expect(await post(employer, { id })).toMatchObject({ status: "live" });
  await api.postings.close({ id });

  const copy = await api.postings.repost({ id, newId: randomUUID() });
  expect(await api.postings.own(copy)).toMatchObject({ status: "draft", title: "Cashier", payMin: 20 });
  await api.postings.close(copy);
  expect((await api.postings.mine({})).items).toMatchObject([{ id, status: "closed" }]);
});

describe("locations", () => {
  test("take one job each, take their postings along, and retire only once those are closed", async () => {
    const employer = await seed.employer();
    const { api } = employer;
    const second = await api.locations.save({ id: randomUUID(), name: "Kern", ...BAKERSFIELD_SHOP });
    const copy = { id: randomUUID(), locationId: second.id };
    await post(employer, { locationId: employer.locationId, copies: [copy] });
    expect((await api.postings.mine({})).items.map(({ city }) => city).sort()).toEqual(["Bakersfield", "Denver"]);

    const moved = await api.locations.save({
      id: second.id,
      name: "Kern",
      address: DOWNTOWN,
      lat: 39.744,
      lng: -104.99,
    });
    expect(moved.movedPostings).toEqual([{ id: copy.id, title: "Cashier" }]);
    expect(await (await seed.seeker()).api.postings.get(copy)).toMatchObject({
      lat: 39.744,
      city: "Denver",
      open: true,
    });

    await expect(api.locations.retire(second)).rejects.toMatchObject({ code: "LOCATION_IN_USE" });
    await api.postings.close(copy);
    await api.locations.retire(second);
    await expect(api.locations.retire({ id: employer.locationId })).rejects.toMatchObject({ code: "LAST_LOCATION" });
    await expect(post(employer, { locationId: second.id })).rejects.toMatchObject({ status: 404 });
  });

  test("can't take open postings out of the areas", async () => {
    const employer = await seed.employer();
    await post(employer);
    const away = {
      businessName: "Test Market",
      address: "200 N Spring St, Los Angeles, CA 90012",
      lat: 34.0537,
      lng: -118.2427,
    };
    await expect(employer.api.business.save(away)).rejects.toMatchObject({ code: "OUTSIDE_AREAS" });
    expect((await employer.api.business.get({})).business.locations).toMatchObject([{ city: "Denver" }]);
  });
});

describe("an area-only posting", () => {
  test("is still rounded after the switch goes off and on again", async () => {
    const employer = await seed.employer();
    const { api } = await seed.seeker();
    const id = randomUUID();
    for (const showFullAddress of [false, true, false]) {
      await post(employer, { id, showFullAddress });
      expect(await api.postings.get({ id })).toMatchObject(
        showFullAddress ? DENVER : { lat: 39.74, lng: -104.99, street: null },
      );
    }
  });

  test.each([true, false])(
    "gives nothing away when its business moves within its cell (trusted: %s)",
    async (trusted) => {
      const server = await ownServer();
      const employer = await server.seed.employer({ trusted });
      const id = await server.seed.posting({ by: employer, showFullAddress: false });
      const rivals = [-0.004, -0.001, 0.002, 0.004].map((offset) => ({ lat: 39.74 + offset, lng: -104.99 - offset }));
      await server.seed.postings(await server.seed.employer(), rivals);
      const seekers = await Promise.all(rivals.map((home) => server.seed.seeker({ home })));
      const everything = () =>
        Promise.all(
          seekers.flatMap(({ api }) => [
            api.postings.get({ id }),
            api.postings.nearest({}),
            api.postings.inBox({ bbox: boxAround(DENVER, 1), filters: {} }),
            ...["distance", "pay", "newest"].map((sort) => api.postings.list({ sort, mode: "walk" })),
            ...[0.1, 0.2, 0.3].map((maxMiles) => api.postings.list({ filters: { maxMiles } })),
            api.postings.list({ filters: { commute: { mode: "walk", maxMinutes: 5 } } }),
            fetch(`${server.url}/jobs/${id}`).then((answer) => answer.text()),
          ]),
        );
      const before = await everything();
      const withinCell = fc.integer({ min: -4999, max: 4999 }).map((step) => step / 1e6);
      await fc.assert(
        fc.asyncProperty(withinCell, withinCell, fc.constantFrom("80202", "80203"), async (north, east, zip) => {
          server.clock.time += HOUR;
          await employer.api.business.save({
            businessName: "Test Market",
            address: `5 Main St, Denver, CO ${zip}`,
            lat: 39.74 + north,
            lng: -104.99 + east,
          });
          expect(await everything()).toEqual(before);
        }),
        { seed: 5, numRuns: 8 },
      );
    },
  );
});

describe("an apply-by date", () => {
  async function scene(start, applyBy, location) {
    const server = await ownServer({ clock: { time: Date.parse(start) } });
    const employer = await server.seed.employer({ location });
    const seeker = await server.seed.seeker();
    const { id } = await post(employer, { applyBy });
    async function at(time) {
      server.clock.time = typeof time === "string" ? Date.parse(time) : time;
      await server.runTasks();
      const subjects = server.mails.splice(0).map(({ subject }) => subject);
      return { open: (await seeker.api.postings.list({})).total === 1, subjects };
    }
    return { server, employer, seeker, id, at };
  }

  test.each([
    ["colorado", "2027-01-15", "2027-01-16T00:00:00-07:00"],
    ["kern", "2027-01-15", "2027-01-16T00:00:00-08:00"],
    ["colorado", "2027-03-14", "2027-03-15T00:00:00-06:00"],
  ])("in %s, %s is open until %s", async (serviceAreaId, applyBy, end) => {
    const { at, seeker, id } = await scene("2027-01-06T19:00:00Z", applyBy, { serviceAreaId });
    expect((await at(Date.parse(end) - 1)).open).toBe(true);
    expect((await at(end)).open).toBe(false);
    await expect(apply(seeker, id)).rejects.toThrow("This job is no longer open.");
  });

  test("brings one reminder three days before, across a change of the clocks, and another after extending", async () => {
    const { at, employer, id, server } = await scene("2027-03-01T19:00:00Z", "2027-03-17");
    expect((await at("2027-03-14T08:59:00-06:00")).subjects).toEqual([]);
    expect((await at("2027-03-14T09:00:00-06:00")).subjects).toEqual(['"Cashier" leaves the map after March 17']);
    expect((await at(server.clock.time + DAY)).subjects).toEqual([]);
    expect(await employer.api.postings.extend({ id })).toEqual({ applyBy: "2027-04-14" });
    expect(await at("2027-04-11T09:00:00-06:00")).toEqual({
      open: true,
      subjects: ['"Cashier" leaves the map after April 14'],
    });
  });

  test("that passed while the server was off brings one late reminder, and threads stay writable", async () => {
    const { at, employer, seeker, id } = await scene("2027-01-06T19:00:00Z", "2027-01-15");
    const application = await apply(seeker, id);
    await at("2027-01-06T20:00:00Z");
    expect(await at("2027-01-20T12:00:00Z")).toEqual({
      open: false,
      subjects: ['"Cashier" left the map after January 15'],
    });
    expect((await employer.api.postings.mine({})).items).toMatchObject([{ status: "live", expired: true }]);
    await expect(say(employer, application.id)).resolves.toHaveProperty("id");
    await employer.api.postings.extend({ id });
    expect((await at("2027-01-20T13:00:00Z")).open).toBe(true);
  });
});
