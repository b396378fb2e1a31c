import { apply, say } from "../server/src/testing/samples";
import { DENVER, milesNorth } from "../server/src/testing/seed";
import { startGateway } from "./support/gateway";
import { drawnMarkers, expectPins, pinOf } from "./support/map";
import { button, expect, field, shown, tab, test } from "./support/test";

/** Neither the page nor its service worker can reach the server. */
async function setNetwork(page, gateway, on) {
  gateway.cut = !on;
  await page.context().setOffline(!on);
}

/** Waits until the device's store holds answers of these procedures. */
const stored = (page, ...names) =>
  expect
    .poll(() =>
      page.evaluate(async (wanted) => {
        const settled = (request) =>
          new Promise<IDBDatabase>((resolve) => request.addEventListener("success", () => resolve(request.result)));
        let all = "";
        for (const { name } of await indexedDB.databases()) {
          const db = await settled(indexedDB.open(name));
          for (const store of db.objectStoreNames)
            all += JSON.stringify(await settled(db.transaction(store).objectStore(store).getAll()));
          db.close();
        }
        return wanted.every((each) => all.includes(each));
      }, names),
    )
    .toBe(true);

test("Acceptance check 12: offline, even after a reload, pins show with the tag and a save syncs on reconnect", async ({
  server,
  visit,
}) => {
  const [seeker, employer] = [await server.seed.seeker(), await server.seed.employer()];
  const [cashier, cook] = await server.seed.postings(employer, [
    milesNorth(DENVER, 6),
    { title: "Cook", ...milesNorth(DENVER, -5) },
  ]);
  await say(employer, (await apply(seeker, cook)).id, "See you on Tuesday.");
  const gateway = await startGateway(server.url);
  const page = await visit(seeker, "/map", { baseURL: gateway.url, serviceWorkers: "allow" });
  await expectPins(page, [cashier, cook]);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await stored(page, "postings.nearest", "saved.list", "See you on Tuesday.");

  await setNetwork(page, gateway, false);
  await page.reload();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expectPins(page, [cashier, cook]);
  await page.getByLabel("Search jobs").fill("cajero");
  await page.keyboard.press("Enter");
  await expectPins(page, [cashier]);

  await pinOf(page, cashier).click();
  await button(page, /Cashier/).click();
  await expect(shown(page, "≈ transit 32 min (estimate)")).toBeVisible();
  for (const name of ["Save", "Unsave", "Save"]) await button(page, name).last().click();
  await expect(shown(page, "Waiting to sync")).toBeVisible();
  await page.goto("/saved");
  await expect(button(page, /Cashier.*Pending/s)).toBeVisible();
  await tab(page, "Applications").click();
  await button(page, /Cook/).click();
  await field(page, "Message").fill("Thank you!");
  await button(page, "Send").click();
  await expect(page.getByRole("log")).toContainText(/See you on Tuesday.*Thank you!.*Pending/s);
  expect((await seeker.api.saved.list({})).items).toEqual([]);

  await setNetwork(page, gateway, true);
  await expect(page.getByRole("log")).not.toContainText("Pending");
  expect((await seeker.api.saved.list({})).items).toMatchObject([{ postingId: cashier }]);
  await page.goto("/map");
  await expect.poll(async () => (await drawnMarkers(page)).pins).toMatchObject([{ mark: "saved" }]);
});

test("an application made offline to a job that then closes says so, and keeps its text", async ({ server, visit }) => {
  const employer = await server.seed.employer();
  const id = await server.seed.posting({ by: employer });
  const gateway = await startGateway(server.url);
  const page = await visit(await server.seed.seeker(), `/job/${id}/apply`, { baseURL: gateway.url });
  await field(page, "Your message").fill("Words that took a while to write.");
  await setNetwork(page, gateway, false);
  await button(page, "Send application").click();
  await expect(shown(page, /^Pending$/)).toBeVisible();
  await employer.api.postings.close({ id });
  await setNetwork(page, gateway, true);
  await expect(page.getByRole("main")).toContainText(/Words that took a while to write.*This job is no longer open\./s);
});

test("a refused session returns to Sign in and keeps the queue", async ({ server, visit }) => {
  const seeker = await server.seed.seeker();
  const gateway = await startGateway(server.url);
  const page = await visit(seeker, `/job/${await server.seed.posting()}`, { baseURL: gateway.url });
  await expect(button(page, "Save")).toBeVisible();
  await setNetwork(page, gateway, false);
  await button(page, "Save").click();
  await seeker.api.auth.signOut({});
  await setNetwork(page, gateway, true);

  await expect(shown(page, "Your session ended")).toBeVisible();
  await field(page, "Email").fill(seeker.email);
  await button(page, "Email me a code").click();
  await field(page, "Six-digit code").fill(await server.codeFor(seeker.email));
  await page.keyboard.press("Enter");
  await expect
    .poll(() => server.db.selectFrom("savedJobs").select("seekerId").execute())
    .toEqual([{ seekerId: seeker.id }]);
});

test("200 mixed writes, through a proxy that loses answers, end with none lost, doubled or reordered", async ({
  server,
  visit,
}) => {
  test.slow();
  const [seeker, employer] = [await server.seed.seeker(), await server.seed.employer()];
  const [talkedAbout, ...jobs] = await server.seed.postings(employer, Array(5).fill({}));
  const { id: applicationId } = await apply(seeker, talkedAbout);
  const gateway = await startGateway(server.url);
  const arrived: string[] = [];
  gateway.onAnswer = (path, body) => {
    if (!/toggle|applications\/create|messages\/send/.test(path)) return "pass";
    const { postingId, saved = "applied", body: text } = JSON.parse(body);
    return (["drop", "pass", "pass", "502", "pass"] as const)[arrived.push(text ?? `${postingId} ${saved}`) % 5];
  };

  const page = await visit(seeker, "/saved", { baseURL: gateway.url });
  const made: string[] = [];
  for (const job of jobs) {
    await page.goto(`/job/${job}`);
    for (let turn = 0; turn < 19; turn++) {
      await button(page, turn % 2 ? "Unsave" : "Save").dispatchEvent("click");
      made.push(`${job} ${turn % 2 === 0}`);
    }
    await button(page, "Apply").click();
    await field(page, "Your message").fill("Hello");
    await button(page, "Send application").click();
    made.push(`${job} applied`);
    await expect(page).toHaveURL(/applications/);

    await page.goto(`/thread/${applicationId}`);
    for (let turn = 0; turn < 30; turn++) {
      await field(page, "Message").fill(`Message ${made.length}`);
      await page.keyboard.press("Enter");
      await expect(field(page, "Message")).toHaveValue("");
      made.push(`Message ${made.length}`);
    }
  }

  expect(made).toHaveLength(200);
  await expect.poll(() => arrived.filter((write, at) => write !== arrived[at - 1]), { timeout: 90_000 }).toEqual(made);
  expect(arrived.length).toBeGreaterThan(300);
  const messages = await server.db.selectFrom("messages").select("body").orderBy("position").execute();
  expect(messages.map(({ body }) => body)).toEqual(made.filter((write) => write.startsWith("Message")));
  const { saved, applied } = await seeker.api.saved.marks({});
  expect([saved.sort(), applied.length]).toEqual([jobs.sort(), 5]);
  await expect(page.getByRole("log")).not.toContainText("Pending");
});
