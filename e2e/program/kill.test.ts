import { expect, test } from "vitest";
import { startProduct } from "../../server/src/testing/product";
import { expectWhole, mixedLoad } from "./load";
import { ENGINES, install, usePostgres } from "./support";

const KILLS = 50;
const postgres = await usePostgres();

test.each(ENGINES)(
  `${KILLS} kills under load lose no acknowledged write and leave no half-made one on %s`,
  async (engine) => {
    const installation = await install(engine, postgres);
    const first = await installation.serve();
    const load = await mixedLoad(first);
    await first.close();
    for (let kill = 0; kill < KILLS; kill++) {
      const server = await startProduct(installation);
      // A different count each time, so that the kills land on every kind of write.
      const enough = load.writes() + 5 + ((kill * 7) % 24);
      const running = load.run(server);
      await expect.poll(load.writes, { interval: 1, timeout: 60_000 }).toBeGreaterThanOrEqual(enough);
      await server.close("SIGKILL");
      expect(await running).not.toEqual([]);
    }
    await expectWhole((await installation.serve()).db, load.acknowledged);
  },
);
