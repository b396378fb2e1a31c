import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { randomLcg } from "d3-random";
import { expect, onTestFinished, test } from "vitest";
import { hasReferenceData, referenceData } from "../testing/reference-data";
import { scratchFolder } from "../testing/scratch";
import { importAddresses } from "./import/import-addresses";
import { openGeocoder } from "./open-geocoder";
import { drawSamples, measureAccuracy } from "./testing/accuracy";
import { readRows } from "./testing/reference-addresses";

// Address data is its own file, so the engine that holds users' data makes no difference here.
const skipped = !hasReferenceData || Boolean(process.env.TEST_POSTGRES_URL);

async function geocoderWith(load) {
  const folder = await scratchFolder();
  await importAddresses(folder, await load(folder));
  const geocoder = openGeocoder(folder);
  onTestFinished(geocoder.close);
  return geocoder;
}

test.skipIf(skipped)("Portland's addresses are found as people type them", { timeout: 300_000 }, async () => {
  const { header, rows } = readRows(referenceData("addresses/portland-metro.csv.gz"));
  const samples = drawSamples(rows, 4000, randomLcg(0.61));
  const geocoder = await geocoderWith(async (folder) => {
    await writeFile(join(folder, "points.csv"), [header, ...rows].join("\n"));
    return [join(folder, "points.csv")];
  });
  const result = await measureAccuracy(samples, geocoder.search);
  expect(result.clean).toBeGreaterThanOrEqual(0.999);
  expect(result.messy).toBeGreaterThanOrEqual(0.98);
  expect(result.heldOutMedianMeters).toBeLessThan(15);
  expect(result.heldOut90thMeters).toBeLessThan(70);
  expect(result.confidentlyWrong).toBeLessThan(0.005);

  expect(geocoder.search("5th and Burnside, Portland")[0]).toMatchObject({
    lat: expect.closeTo(45.523, 2),
    matchedAddress: expect.stringContaining("&"),
  });
  const [zero, plain] = ["0236", "236"].map((number) => geocoder.search(`${number} SW Collins St, Portland`)[0]);
  expect([zero.precision, plain.precision, zero.lng === plain.lng]).toEqual(["address", "address", false]);
});

test.skipIf(skipped)("real OpenAddresses and Census files load", async () => {
  const geocoder = await geocoderWith(() =>
    ["formats/openaddresses.csv", "formats/tiger-addrfeat/tl_2021_30059_addrfeat.shp"].map(referenceData),
  );
  expect(geocoder.search("14824 SW Scholls Ferry Rd 97007")[0]).toMatchObject({
    precision: "address",
    countyFips: "067",
  });
  expect(geocoder.search("200 E Main St, White Sulphur Springs, MT")[0]).toMatchObject({
    precision: "interpolated",
    countyFips: "059",
  });
});
