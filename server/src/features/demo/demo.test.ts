import { DAY } from "@local-job-map/core/rules/calendar";
import { CATEGORIES } from "@local-job-map/core/rules/job-terms";
import { SERVICE_AREA_IDS } from "@local-job-map/core/rules/service-areas";
import { expect, test } from "vitest";
import { listAll } from "../../testing/samples";
import { scratchInstallation } from "../../testing/scratch";
import { startServer } from "../../testing/server";
import { ownServer } from "../../testing/use-server";

const sample = async (server, role, area) => ({
  api: server.client((await server.client().demo.signIn({ role, area })).token),
});

test("a real server has no sample accounts", async () => {
  await expect(sample(await ownServer(), "reviewer")).rejects.toMatchObject({ status: 404 });
});

test("the demo has jobs of every kind in each area, a story for each role, and still has them months later", async () => {
  const { dataDir, env } = await scratchInstallation();
  const first = await startServer({ dataDir, env, demo: true });
  const counts = [];
  for (const area of SERVICE_AREA_IDS) {
    const jobs = await listAll(await sample(first, "seeker", area));
    const kinds = (key) => new Set(jobs.map((job) => job[key])).size;
    expect([kinds("category"), kinds("payType"), kinds("showFullAddress")]).toEqual([CATEGORIES.length, 2, 2]);
    expect(kinds("lat")).toBeLessThan(jobs.length);
    counts.push(jobs.length);
  }
  expect(Math.min(...counts)).toBeGreaterThan(100);
  expect((await (await sample(first, "employer")).api.applications.forEmployer({})).items).toHaveLength(3);
  expect((await (await sample(first, "reviewer")).api.reviews.queue({})).items).toHaveLength(2);
  await (await sample(first, "seeker", "kern")).api.account.delete({});
  await first.close();

  const later = await ownServer({ dataDir, env, demo: true, clock: { time: first.clock.time + 200 * DAY } });
  for (const [index, area] of SERVICE_AREA_IDS.entries()) {
    expect((await (await sample(later, "seeker", area)).api.postings.list({})).total).toBe(counts[index]);
  }
});
