import { DENVER, milesNorth } from "../server/src/testing/seed";
import { startGateway } from "./support/gateway";
import { circleCovers, drawnLayers, drawnMarkers, expectPins, mapOn, pinOf } from "./support/map";
import { button, choice, expect, expectAccessible, field, shown, tab, test } from "./support/test";

const north = (miles) => milesNorth(DENVER, miles);

test("Acceptance check 2: only the job inside the radius has a pin", async ({ server, visit }) => {
  const [near] = await server.seed.postings(await server.seed.employer(), [
    { ...north(6), payMinCents: 2550 },
    north(14),
  ]);
  const page = await visit(await server.seed.seeker(), "/map");
  await expectPins(page, [near]);
  const { pins, home } = await drawnMarkers(page);
  expect([pins[0].text, pins[0].lat, home.lat]).toEqual([
    "$25.50/hr",
    expect.closeTo(north(6).lat, 2),
    expect.closeTo(DENVER.lat, 2),
  ]);
  expect([await circleCovers(page, north(9.5)), await circleCovers(page, north(10.5))]).toEqual([true, false]);
  await expectAccessible(page);

  await button(page, "Zoom out").click();
  await expect.poll(async () => (await drawnMarkers(page)).pins[0]?.y).toBeGreaterThan(pins[0].y + 20);
  await expectPins(page, [near]);
});

test("Acceptance check 3: a Chicago home gets the panel of our areas over a drawn map", async ({ server, visit }) => {
  const seeker = await server.seed.seeker();
  await seeker.api.home.set({ address: "Chicago, IL", lat: 41.88, lng: -87.63, radiusMiles: 10 });
  const page = await visit(seeker, "/map");
  await expect(page.getByRole("heading", { name: "Outside our areas" })).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText([/Colorado/, /Portland/, /Kern County and the Antelope Valley/]);
  await expect.poll(() => drawnLayers(page)).toEqual(expect.arrayContaining(["water", "freeway"]));
  await expectAccessible(page);
});

test("Acceptance check 4: a full address shows drive, bike and walk minutes, and a transit estimate", async ({
  server,
  visit,
}) => {
  const page = await visit(await server.seed.seeker(), `/job/${await server.seed.posting(north(6))}`);
  await expect(page.getByRole("radio")).toHaveText([
    "12 minDrive",
    "36 minBike",
    "120 minWalk",
    "32 min≈ transit 32 min (estimate)",
  ]);
  await expect(shown(page, "Times are approximate")).toBeVisible();
  await expect.poll(async () => (await drawnMarkers(page)).pins).toHaveLength(1);
  await expectAccessible(page);
});

test("Acceptance check 5: an area-only job shows a distance and no times", async ({ server, visit }) => {
  const page = await visit(
    await server.seed.seeker(),
    `/job/${await server.seed.posting({ ...north(6), showFullAddress: false })}`,
  );
  await expect(shown(page, /^6(\.\d)? mi from home$/)).toBeVisible();
  await expect(page.getByRole("main")).not.toContainText(/\d min|Sample St|Directions/);
});

test("Acceptance check 11: filters leave only matching pins, and Reset restores them all", async ({
  server,
  visit,
}) => {
  const ids = await server.seed.postings(await server.seed.employer(), [
    north(8),
    { ...north(4), payMinCents: 1999 },
    { ...north(-4), category: "office" },
    { ...north(-8), payType: "salaried", payMinCents: 6_000_000 },
  ]);
  const page = await visit(await server.seed.seeker(), "/map");
  await expectPins(page, ids);
  await button(page, "Filters").click();
  await choice(page, "Hourly").click();
  await field(page, "Minimum pay").fill("$20");
  await choice(page, "Retail").click();
  await expectAccessible(page);
  await button(page, "Show 1 job").click();
  await expectPins(page, ids.slice(0, 1));

  await page.reload();
  await expect(button(page, "$20/hr+, Hourly")).toBeVisible();
  await expectPins(page, ids.slice(0, 1));
  await button(page, /^Filters/).click();
  await button(page, "Reset").click();
  await button(page, "Show 4 jobs").click();
  await expectPins(page, ids);
});

test("five jobs at one address open as a list, and a job can be saved and removed", async ({ server, visit }) => {
  const titles = ["Baker", "Cook", "Host", "Server", "Washer"];
  await server.seed.postings(
    await server.seed.employer(),
    titles.map((title) => ({ title, ...north(4) })),
  );
  const page = await visit(await server.seed.seeker(), "/map");
  await button(page, "5 jobs here").click();
  for (const title of titles) await expect(page.getByRole("dialog").getByText(title)).toBeVisible();
  await expectAccessible(page);

  await button(page, /Cook/).click();
  await button(page, "Save").click();
  await button(page, "Back").click();
  await tab(page, "Saved").click();
  await expect(button(page, /Cook.*Live/s)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Remove Cook").click();
  await expect(shown(page, "Nothing saved yet")).toBeVisible();
});

test("pins stay while a search is under way; no match says so, and offers an alert", async ({ server, visit }) => {
  const id = await server.seed.posting(north(4));
  const gateway = await startGateway(server.url);
  const page = await visit(await server.seed.seeker(), "/map", { baseURL: gateway.url });
  await expectPins(page, [id]);
  const held: (() => void)[] = [];
  gateway.onAnswer = (path) =>
    path.endsWith("inBox") ? new Promise((resolve) => held.push(() => resolve("pass"))) : "pass";
  await page.getByLabel("Search jobs").fill("welder");
  await page.keyboard.press("Enter");
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await expect(pinOf(page, id)).toBeVisible();
  gateway.onAnswer = () => "pass";
  for (const release of held) release();

  await expectPins(page, []);
  await expect(shown(page, "No jobs match — widen radius or clear filters")).toBeVisible();
  await button(page, "Tell me about new jobs like this").click();
  await button(page, "Alerts").click();
  await expect(button(page, "“welder”")).toBeVisible();
  await expectAccessible(page);
});

test("on a wide screen the list stands beside the map, sorts, and pages to its end", async ({ server, visit }) => {
  await server.seed.postings(
    await server.seed.employer(),
    Array.from({ length: 70 }, (_, n) => ({ ...north(n / 8), title: `Job ${n}`, payMinCents: 1500 + n * 10 })),
  );
  const page = await visit(await server.seed.seeker(), "/map", { viewport: { width: 1280, height: 800 } });
  await expect(shown(page, /^Job 0$/)).toBeInViewport();
  await expect(mapOn(page)).toBeVisible();
  await expectAccessible(page);
  await choice(page, "Pay").click();
  await expect(shown(page, /^Job 69$/)).toBeInViewport();
  await page.mouse.move(300, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, /^Job 0$/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
