import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startProduct } from "../server/src/testing/product";
import { hasReferenceData, referenceData } from "../server/src/testing/reference-data";
import { importStreets } from "../server/src/travel/import-streets";
import { drawnLayers, expectPins, pinOf } from "./support/map";
import { test as base, button, choice, expect, expectAccessible, shown } from "./support/test";

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const dataDir = await mkdtemp(join(tmpdir(), "local-job-map-"));
    await importStreets(dataDir, [referenceData("streets/portland-west.osm.pbf")]);
    const server = await startProduct({ dataDir });
    await use(server);
    await server.close();
    await rm(dataDir, { recursive: true });
  },
});
test.skip(!hasReferenceData, "needs the west Portland street extract");

test("from a west Portland home, a bike commute keeps what streets can reach and draws the route", async ({
  server,
  visit,
}) => {
  const PEARL = { lat: 45.5265, lng: -122.6815 };
  // Within 20 minutes in a straight line, but over the West Hills.
  const SYLVAN = { lat: 45.5085, lng: -122.7395 };
  const [near, overTheHills] = await server.seed.postings(await server.seed.employer(), [
    { lat: 45.5095, lng: -122.6812 },
    SYLVAN,
  ]);
  const page = await visit(
    await server.seed.seeker({ home: { ...PEARL, radiusMiles: 5, serviceAreaId: "portland" } }),
    "/map",
  );
  await expectPins(page, [near, overTheHills]);

  await button(page, "Commute").click();
  await choice(page, "Bike").click();
  await choice(page, "20 min").click();
  await expectAccessible(page);
  await button(page, "Show 1 job").click();
  await expectPins(page, [near]);
  await expect.poll(() => drawnLayers(page)).toContain("reach");
  await expect(shown(page, /^within 20 min$/)).toBeVisible();

  await pinOf(page, near).click();
  await button(page, /Cashier/).click();
  await expect(page.getByRole("radio", { name: /Bike/ })).toBeChecked();
  await expect.poll(() => drawnLayers(page)).toContain("route");
});
