import { readFile, stat, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { createDatabase } from "../../server/src/testing/postgres";
import { expectWhole, mixedLoad } from "./load";
import { ENGINES, install, usePostgres } from "./support";

const postgres = await usePostgres();

describe.each(ENGINES)("on %s", (engine) => {
  test("a backup taken under load restores to a consistent database, and only once the server has stopped", async () => {
    const installation = await install(engine, postgres);
    const file = join(installation.folder, "backup");
    const server = await installation.serve();
    const load = await mixedLoad(server);
    let done = false;
    const running = load.run(server, () => done);
    await expect.poll(load.writes, { timeout: 60_000 }).toBeGreaterThan(50);

    const before = structuredClone(load.acknowledged);
    expect(await installation.run("backup", file)).toMatchObject({ status: 0 });
    done = true;
    expect(await running).toEqual([]);
    expect((await stat(file)).mode & 0o077).toBe(0);
    const latecomer = await server.seed.seeker();

    expect(await installation.run("restore", file)).toMatchObject({
      status: 1,
      output: expect.stringContaining("Stop it first"),
    });
    await server.close();
    expect(await installation.run("restore", file)).toMatchObject({
      status: 0,
      output: expect.stringContaining("is kept as"),
    });
    const restored = await installation.serve();
    await expectWhole(restored.db, before);
    await expect(restored.client(latecomer.token).account.get({})).rejects.toMatchObject({ status: 401 });

    const elsewhere = await install(engine, postgres);
    expect(await elsewhere.run("restore", file)).toMatchObject({ status: 0 });
    await expectWhole((await elsewhere.serve()).db, before);
  });

  test("a damaged or foreign file is neither restored nor overwritten", async () => {
    const installation = await install(engine, postgres);
    const [cut, notes] = [join(installation.folder, "cut"), join(installation.folder, "notes.txt")];
    const server = await installation.serve();
    const { token } = await server.seed.seeker();
    await installation.run("backup", cut);
    await server.close();
    await truncate(cut, Math.floor((await stat(cut)).size * 0.9));
    await writeFile(notes, "Not a backup");

    for (const words of [
      ["restore", cut],
      ["restore", notes],
      ["restore", `${notes}.missing`],
      ["backup", notes],
    ]) {
      expect(await installation.run(...words)).toMatchObject({
        status: 1,
        output: expect.not.stringContaining("    at "),
      });
    }
    expect(await readFile(notes, "utf8")).toBe("Not a backup");
    await expect((await installation.serve()).client(token).account.get({})).resolves.toHaveProperty("id");
  });
});

test("one command moves a SQLite installation to PostgreSQL, row for row", async () => {
  const installation = await install();
  const server = await installation.serve("--demo", "--postings", "600");
  const { token } = await server.client().demo.signIn({ role: "seeker" });
  const rowsOf = async ({ db }) => {
    const tables = (await db.introspection.getTables()).map(({ name }) => name).sort();
    const rows = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
    return rows.map((table) => table.map((row) => JSON.stringify(row)).sort());
  };
  const [rows, jobs] = [await rowsOf(server), await server.client(token).postings.list({ filters: {} })];

  installation.env.DATABASE_URL = await createDatabase(postgres.url);
  expect((await installation.run("move-to-postgres")).output).toContain("Stop it first");
  await server.close();
  expect(await installation.run("move-to-postgres")).toMatchObject({ status: 0 });
  expect((await installation.run("move-to-postgres")).output).toContain("already has accounts");

  const moved = await installation.serve("--demo");
  expect(await rowsOf(moved)).toEqual(rows);
  expect(await moved.client(token).postings.list({ filters: {} })).toEqual(jobs);
});
