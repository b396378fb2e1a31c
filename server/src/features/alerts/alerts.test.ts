import { DAY, HOUR } from "@local-job-map/core/rules/calendar";
import { expect, test } from "vitest";
import { post } from "../../testing/samples";
import { scratchInstallation } from "../../testing/scratch";
import { ownServer } from "../../testing/use-server";

async function scene(options) {
  const server = await ownServer(options);
  const [seeker, employer] = [await server.seed.seeker({ language: "es" }), await server.seed.employer()];
  await post(employer, { title: "Older" });
  server.clock.time += HOUR;
  await seeker.api.alerts.create({ filters: { categories: ["retail"] } });
  server.clock.time += 1;
  async function mailsAfter(time) {
    server.clock.time += time;
    await server.runTasks();
    return server.mails.splice(0);
  }
  return { server, seeker, employer, mailsAfter };
}

test("alerts make at most one mail a day, and never name a job twice", async () => {
  const { seeker, employer, mailsAfter } = await scene();
  await seeker.api.alerts.create({ filters: {} });
  const first = await post(employer, { title: "First" });
  expect(await mailsAfter(HOUR)).toMatchObject([
    { subject: "1 empleo nuevo cerca de ti", text: expect.stringContaining(first.id) },
  ]);

  const second = await post(employer, { title: "Second" });
  await post(employer, { id: first.id, title: "First, edited" });
  expect(await mailsAfter(23 * HOUR)).toEqual([]);
  const [mail] = await mailsAfter(HOUR);
  expect(mail.text.match(/\/job\/\S+/g)).toEqual([`/job/${second.id}`]);
  expect(await mailsAfter(2 * DAY)).toEqual([]);
});

test("one click unsubscribes, and merely opening the link doesn't", async () => {
  const { seeker, employer, mailsAfter } = await scene();
  await post(employer);
  const [{ headers }] = await mailsAfter(HOUR);
  const link = headers["List-Unsubscribe"].slice(1, -1);
  const alerts = async () => (await seeker.api.alerts.list({})).items.length;

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect((await fetch(`${link.slice(0, -4)}AAAA`, { method: "POST" })).status).toBe(404);
  expect(await alerts()).toBe(1);
  expect(
    (await fetch(link, { method: "POST", body: new URLSearchParams(headers["List-Unsubscribe-Post"]) })).status,
  ).toBe(200);
  expect(await alerts()).toBe(0);
  await post(employer);
  expect(await mailsAfter(2 * DAY)).toEqual([]);
});

test("two servers send one digest between them", async () => {
  const { dataDir, env } = await scratchInstallation();
  const { server, employer } = await scene({ dataDir, env });
  const other = await ownServer({ dataDir, env, clock: server.clock });
  await post(employer);
  server.clock.time += HOUR;
  await Promise.all([server.runTasks(), other.runTasks()]);
  expect([...server.mails, ...other.mails]).toHaveLength(1);
});

test("the same search makes one alert, and ten is the most", async () => {
  const { seeker } = await scene();
  await seeker.api.alerts.create({ filters: { categories: ["retail"] } });
  for (let maxMiles = 1; maxMiles < 10; maxMiles++) await seeker.api.alerts.create({ filters: { maxMiles } });
  await expect(seeker.api.alerts.create({ filters: {} })).rejects.toMatchObject({ code: "TOO_MANY_ALERTS" });
});
