import { readFile } from "node:fs/promises";
import { DENVER, milesNorth } from "../server/src/testing/seed";
import { startGateway } from "./support/gateway";
import { askToSignUp, enterCode } from "./support/journeys";
import { drawnLabels, drawnMarkers, expectPins, pinOf, tapMapAt } from "./support/map";
import { button, expect, expectAccessible, field, shown, tab, test } from "./support/test";

test("Acceptance check 1: a 15-year-old is blocked, and no account is made", async ({ server, visit }) => {
  const page = await visit(undefined);
  await expect(button(page, "Create an account")).toBeVisible();
  await expectAccessible(page);
  await askToSignUp(page, { email: "young@example.com", born: `01/01/${new Date().getFullYear() - 15}` });
  await expect(shown(page, "You must be 16 or older")).toBeVisible();
  await expectAccessible(page);
  for (const table of ["users", "signInCodes"] as const)
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test("a person signs up, types an address, moves the pin and finds a job with its travel times", async ({
  server,
  visit,
}) => {
  const id = await server.seed.posting(milesNorth(DENVER, 3));
  const page = await visit(undefined);
  await askToSignUp(page, { email: " New@Example.com " });
  await expect(shown(page, "Your code is in the server's log")).toBeVisible();
  await expectAccessible(page);
  await enterCode(page, await server.codeFor("new@example.com"));

  const address = field(page, "Home address");
  await address.fill("asdf qwerty");
  await address.press("Enter");
  await expect(shown(page, "We couldn't find that address")).toBeVisible();
  await address.fill("1600 Glenarm Pl, Denver CO 80202");
  await address.press("Enter");
  await expect(shown(page, "Approximate: the middle of the ZIP code")).toBeVisible();
  await expect.poll(async () => (await drawnMarkers(page)).movable).toBeDefined();
  await tapMapAt(page, DENVER);
  await expect(shown(page, "Pin placed by you")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Confirm home").click();

  await expectPins(page, [id]);
  expect(await drawnLabels(page)).toEqual(expect.arrayContaining(["Denver", "Aurora"]));
  await pinOf(page, id).click();
  await button(page, /Cashier/).click();
  await expect(page.getByRole("radio", { name: /6 min\s*Drive/ })).toBeVisible();
  await page.reload();
  await expect(shown(page, "3 mi from home")).toBeVisible();
  await page.goBack();
  await expectPins(page, [id]);
});

test("a public page's Apply link survives sign-up and Home Setup by location", async ({ server, visit }) => {
  const id = await server.seed.posting();
  const page = await visit(undefined, `/jobs/${id}`, {
    permissions: ["geolocation"],
    geolocation: { latitude: 39.73, longitude: -104.98 },
  });
  await expectAccessible(page);
  await page.getByRole("link", { name: "Apply" }).click();
  await askToSignUp(page, { email: "new@example.com" });
  await enterCode(page, await server.codeFor("new@example.com"));
  await button(page, "Use my location").click();
  await button(page, "Confirm home").click();
  await expect(field(page, "Your message")).toBeVisible();
  await expect(page).toHaveURL(`/job/${id}/apply`);
});

test("signing in waits out an unreachable server, and a password can be reset", async ({ server, visit }) => {
  const { email } = await server.seed.seeker();
  const gateway = await startGateway(server.url);
  const page = await visit(undefined, "/", { baseURL: gateway.url });
  await button(page, "Sign in").click();
  await field(page, "Email").fill(email);
  await expectAccessible(page);
  gateway.cut = true;
  await button(page, "Forgot your password?").click();
  await expect(shown(page, "Can't sign in right now")).toBeVisible();
  gateway.cut = false;
  await field(page, "Six-digit code").fill(await server.codeFor(email));
  await page.getByLabel("New password").fill("three green bikes");
  await button(page, "Save password").click();
  await expect(field(page, "Search jobs").or(page.getByRole("searchbox"))).toBeVisible();
  await expect(server.client().auth.signIn({ email, password: "three green bikes" })).resolves.toHaveProperty("token");
});

test("when A signs out with a request under way, B sees nothing of A's", async ({ server, visit }) => {
  const [a, b] = [await server.seed.seeker(), await server.seed.seeker()];
  await a.api.saved.toggle({
    postingId: await server.seed.posting({ title: "Saved by A", ...milesNorth(DENVER, 30) }),
    saved: true,
  });
  const gateway = await startGateway(server.url);
  const held: (() => void)[] = [];
  gateway.onAnswer = (path) =>
    path === "/api/saved/list" ? new Promise((resolve) => held.push(() => resolve("pass"))) : "pass";
  const page = await visit(a, "/saved", { baseURL: gateway.url });
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await tab(page, "Account").click();
  await button(page, "Sign out").click();
  gateway.onAnswer = () => "pass";

  await button(page, "Sign in").click();
  await field(page, "Email").fill(b.email);
  await button(page, "Email me a code").click();
  await field(page, "Six-digit code").fill(await server.codeFor(b.email));
  await page.keyboard.press("Enter");
  await tab(page, "Saved").click();
  await expect(shown(page, "Nothing saved yet")).toBeVisible();
  for (const release of held) release();
  await page.reload();
  await expect(shown(page, "Nothing saved yet")).toBeVisible();
  await expect(page.getByText("Saved by A")).toHaveCount(0);
});

test("Account turns mail off, widens the radius, downloads the data and deletes the account", async ({
  server,
  visit,
}) => {
  const seeker = await server.seed.seeker();
  const page = await visit(seeker, "/account");
  await page.getByRole("switch", { name: "Email me updates" }).click();
  await expect.poll(async () => (await seeker.api.account.get({})).mailOn).toBe(false);
  await expectAccessible(page);

  await button(page, /Home and radius/).click();
  await page.getByRole("slider").press("ArrowRight");
  await button(page, "Save").click();
  await expect(shown(page, "1 Home St, Denver · within 11 mi")).toBeVisible();

  const download = page.waitForEvent("download");
  await button(page, "Download my data").click();
  expect(JSON.parse(await readFile(await (await download).path(), "utf8"))).toMatchObject({
    account: { email: seeker.email },
    home: { radiusMiles: 11 },
  });

  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
  await expect(button(page, "Create an account")).toBeVisible();
  expect(await server.db.selectFrom("homes").selectAll().execute()).toEqual([]);
});
