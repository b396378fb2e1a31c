import { execFileSync, spawnSync } from "node:child_process";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { expectWhole, mixedLoad } from "./load";
import { install, usePostgres } from "./support";

const postgres = await usePostgres();
const canMount = spawnSync("unshare", ["--mount", "mount", "-t", "tmpfs", "tmpfs", tmpdir()]).status === 0;
const PASSING_FAULT = { status: 503, code: "UNAVAILABLE", message: expect.stringContaining("Try again") };

async function expectRecovery(server, load) {
  const enough = load.writes() + 30;
  expect(await load.run(server, () => load.writes() > enough)).toEqual([]);
  await expectWhole(server.db, load.acknowledged);
}

test("a PostgreSQL restart gives clear errors, and the server recovers by itself", async () => {
  const server = await (await install("PostgreSQL", postgres)).serve();
  const load = await mixedLoad(server);
  const running = load.run(server);
  await expect.poll(load.writes, { timeout: 60_000 }).toBeGreaterThan(30);

  await postgres.stop();
  expect(await running).toMatchObject(Array(4).fill(PASSING_FAULT));
  expect((await fetch(`${server.url}/healthz`)).status).toBe(503);

  await postgres.start();
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  await expectRecovery(server, load);
});

test.runIf(canMount && process.getuid() === 0)(
  "a full disk gives clear errors, reads go on, and writes resume",
  async () => {
    const installation = await install();
    await mkdir(installation.dataDir);
    execFileSync("mount", ["-t", "tmpfs", "-o", "size=24m", "tmpfs", installation.dataDir]);
    onTestFinished(() => void execFileSync("umount", ["--lazy", installation.dataDir]));
    const server = await installation.serve();
    const load = await mixedLoad(server);
    const { api } = await server.seed.seeker();

    const filler = join(installation.dataDir, "filler");
    await expect(writeFile(filler, Buffer.alloc(25 * 2 ** 20))).rejects.toMatchObject({ code: "ENOSPC" });
    expect(await load.run(server)).toMatchObject(Array(4).fill(PASSING_FAULT));
    await expect(api.postings.list({ filters: {} })).resolves.toHaveProperty("items");

    await rm(filler);
    await expectRecovery(server, load);
  },
);
