import { expect, test, vi } from "vitest";
import { DENVER } from "../../testing/seed";
import { MAX_WAITING, valhallaProvider } from "./valhalla-provider";

/** An engine that knows no roads, and holds requests about one point until released. */
function busyEngine() {
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  const ask = vi.fn(async (_, { locations }) => {
    if (locations.length === 1) await released;
    return locations.map(() => ({ edges: [] }));
  });
  return { ask, release, provider: valhallaProvider({ ask, concurrency: 1 }) };
}

test("bulk work waits in a bounded queue, and holds up no route", async () => {
  const { provider, release } = busyEngine();
  const accepted = Array.from({ length: MAX_WAITING + 1 }, () => provider.area(DENVER, "bike", 20));
  await expect(provider.area(DENVER, "bike", 20)).rejects.toThrow("Too many");
  expect(await provider.leg(DENVER, DENVER, "bike")).toEqual({ minutes: 1, approximate: true });
  release();
  expect(await Promise.all(accepted)).toHaveLength(MAX_WAITING + 1);
});

test("closing lets the running request end and drops the waiting ones", async () => {
  const { provider, release, ask } = busyEngine();
  const asked = Promise.allSettled([provider.area(DENVER, "bike", 20), provider.area(DENVER, "walk", 20)]);
  const closed = provider.close();
  release();
  await closed;
  expect((await asked).map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
  expect(ask).toHaveBeenCalledOnce();
});
