import { metersBetween } from "@local-job-map/core/rules/distance";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { hasReferenceData, referenceData } from "../testing/reference-data";
import { post } from "../testing/samples";
import { DENVER, milesNorth } from "../testing/seed";
import { useServer } from "../testing/use-server";
import { confirmPlace } from "./confirm-place";
import { percentile } from "./testing/accuracy";
import { readWorkplaces } from "./testing/reference-addresses";

const { seed, services } = await useServer();
const { geocoder } = services;
const { api } = await seed.seeker();
const search = async (query) => (await api.geocode.search({ query })).matches;

test.each([
  ["38350 40TH ST EAST 100 PALMDALE CA 93552", "38350 40th St E #100, Palmdale, CA 93552", true],
  ["1150 W Avenue J-8, Lancaster, CA 93534", "1150 W Avenue J-8, Lancaster, CA 93534", true],
  ["2551 E Avenue S Ste G Palmdale CA 93550", "2551 E Avenue S Ste G, Palmdale, CA 93550", true],
  ["1600 truxtun ave, bakersfield", "1600 Truxtun Ave, Bakersfield, CA", true],
  ["9940 E ST, Portland OR", "9940 E St, Portland, OR", true],
  ["4004 SW Beaverton-Hillsdale, Portland", "4004 SW Beaverton-Hillsdale, Portland, OR", true],
  ["415 W 6th St, Vancouver, WA 98660-1234", "415 W 6th St, Vancouver, WA 98660", true],
  ["200 N Spring St, Los Angeles, CA 90012", "200 N Spring St, Los Angeles, CA 90012", false],
  ["Chicago, IL", "Chicago, IL", false],
  ["60601", "Chicago, IL 60601", false],
])("%s is read as %s, and called approximate", async (query, matchedAddress, inServiceArea) => {
  expect((await search(query))[0]).toMatchObject({
    matchedAddress,
    inServiceArea,
    precision: expect.stringMatching(/zip|city/),
  });
});

test("a large ZIP code's pin is where its people live", async () => {
  const [match] = await search("2551 E Avenue S Ste G Palmdale CA 93550");
  expect(metersBetween(match, { lat: 34.571, lng: -118.082 })).toBeLessThan(3000);
});

test("a town and a ZIP code that disagree give a choice of both", async () => {
  expect((await search("1700 E 19TH STREET, THE DALLES, OR 97015")).map(({ city }) => city).sort()).toEqual([
    "Clackamas",
    "The Dalles",
  ]);
});

test("a common town name gives a choice, with those that we serve first", async () => {
  const matches = await search("Aurora");
  expect(matches.length).toBeGreaterThan(2);
  expect(matches[0]).toMatchObject({ state: "CO", inServiceArea: true });
  expect(matches.map(({ inServiceArea }) => inServiceArea).join()).not.toContain("false,true");
});

test("nonsense is not found", async () => expect(await search("asdf qwerty")).toEqual([]));

test("any text up to the limit gets an answer", () => {
  const word = fc.constantFrom(
    ..."100 0 1/2 # , - & and N SW St Ave Apt PO Box 5th MLK Denver OR CO 97201 80202-1234 . ñ ( \\".split(" "),
  );
  const text = fc.oneof(
    fc.string({ unit: "binary", maxLength: 200, size: "max" }),
    fc.array(word, { maxLength: 60, size: "max" }).map((words) => words.join(" ")),
  );
  fc.assert(
    fc.property(text, (query) =>
      [...geocoder.search(query), ...geocoder.suggest(query)].every(({ lat, lng }) => Number.isFinite(lat + lng)),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

describe("a confirmed pin", () => {
  const address = "1600 Glenarm Pl, Denver, CO 80202";

  test("keeps the typed ZIP code while it is near, and is reverse-geocoded when it isn't", async () => {
    expect(await api.home.set({ address, ...milesNorth(DENVER, 5), radiusMiles: 5 })).toMatchObject({
      zip: "80202",
      inServiceArea: true,
    });
    expect(await api.home.set({ address, lat: 41.885, lng: -87.622, radiusMiles: 5 })).toMatchObject({
      city: "Chicago",
      inServiceArea: false,
    });
  });

  test("far from a business's address, or at a PO Box, is refused", async () => {
    const employer = await seed.person("employer");
    const save = (changes) => employer.api.business.save({ businessName: "Shop", address, ...DENVER, ...changes });
    await expect(save(milesNorth(DENVER, 40))).rejects.toMatchObject({ fields: [{ path: "address" }] });
    await expect(save({ address: "PO Box 12, Denver, CO 80201" })).rejects.toThrow(/street address/);
    await expect(post(employer)).rejects.toMatchObject({ code: "NO_BUSINESS" });
  });
});

test.skipIf(!hasReferenceData)(
  "real workplaces are all found in their service area, within 3 km at the median, and claim no false precision",
  () => {
    const errors = {};
    for (const place of readWorkplaces(referenceData("addresses/workplaces.csv"))) {
      const [match] = geocoder.search(place.typed);
      const area = { Kern: "kern", AV: "kern", CO: "colorado", "PDX-OR": "portland", Clark: "portland" }[place.area];
      expect(
        match && confirmPlace(geocoder, { ...match, address: match.matchedAddress }, "home").serviceAreaId,
        place.typed,
      ).toBe(area);
      if (match.precision === "address") expect(metersBetween(match, place), place.typed).toBeLessThan(200);
      errors[place.area] = [...(errors[place.area] ?? []), metersBetween(match, place)];
    }
    for (const [area, meters] of Object.entries(errors)) expect(percentile(meters, 0.5), area).toBeLessThan(3000);
  },
);
