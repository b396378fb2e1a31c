import { gzipSync } from "node:zlib";
import { boxAround } from "@local-job-map/core/rules/distance";
import { expect, onTestFinished, test } from "vitest";
import { startServer } from "../../testing/server";

test("a map answer is at most 15 KB compressed, at any zoom on a large screen", async () => {
  const server = await startServer({ demo: true });
  onTestFinished(() => server.close());
  const api = server.client((await server.client().demo.signIn({ role: "seeker" })).token);
  const { home } = await api.home.get({});

  for (const miles of [1, 2, 4, 8, 16, 32]) {
    const answer = await api.postings.inBox({
      bbox: boxAround(home, miles),
      filters: {},
      screen: { width: 2560, height: 1440 },
    });
    if (miles > 2) expect(answer.total).toBeGreaterThan(0);
    expect(gzipSync(JSON.stringify(answer), { level: 1 }).length).toBeLessThanOrEqual(15_000);
  }
});
