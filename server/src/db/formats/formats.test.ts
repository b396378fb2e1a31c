import { readFile, writeFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../../testing/scratch";
import { startServer } from "../../testing/server";
import { sqlitePath } from "../files";

const KEPT =
  "users homes employers locations postings savedJobs alerts applications messages interviews reports staffActions";

test("a database of the first format, made by the demo and `backup`, opens whole", async () => {
  const dataDir = await scratchFolder();
  const bytes = gunzipSync(await readFile(new URL("1.sqlite.gz", import.meta.url)));
  await writeFile(sqlitePath(dataDir), bytes);
  const original = new Database(sqlitePath(dataDir));
  const stored = KEPT.split(" ").map((table) => [table, original.prepare(`select * from "${table}"`).all()]);
  const time = original.prepare("select max(createdAt) from alerts").pluck().get();
  original.close();

  const server = await startServer({ dataDir, demo: true, clock: { time }, env: { DATABASE_URL: undefined } });
  onTestFinished(() => server.close());
  const opened = new Database(sqlitePath(dataDir), { readonly: true });
  for (const [table, rows] of stored) {
    expect(rows.length, table).toBeGreaterThan(0);
    expect(opened.prepare(`select * from "${table}"`).all(), table).toMatchObject(rows);
  }
  opened.close();

  const seeker = server.client((await server.client().demo.signIn({ role: "seeker" })).token);
  expect((await seeker.applications.mine({})).items).toHaveLength(1);
  expect((await seeker.postings.list({ filters: { text: "cook" } })).total).toBeGreaterThan(0);
});
