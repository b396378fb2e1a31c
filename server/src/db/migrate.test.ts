import { readdir } from "node:fs/promises";
import { join } from "node:path";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import { insertUser } from "../features/account/users";
import { scratchInstallation } from "../testing/scratch";
import { openDatabase } from "./database";
import { MIGRATIONS } from "./migrate";

const withNext = (up) => ({ ...MIGRATIONS, "9999-next": { up } });
const addTable = (db) => db.schema.createTable("later").addColumn("id", "text").execute();

async function installationWithUser() {
  const place = await scratchInstallation();
  const db = await openDatabase(place);
  await insertUser(db, { role: "seeker", email: "kept@example.com", displayName: "Kept", createdAt: 1 });
  await db.destroy();
  return place;
}

test("a migration that fails changes nothing", async () => {
  const place = await installationWithUser();
  const failing = withNext(async (db) => {
    await addTable(db);
    await db.deleteFrom("users").execute();
    throw new Error("halfway");
  });
  await expect(openDatabase(place, failing)).rejects.toThrow("halfway");

  const db = await openDatabase(place);
  expect((await db.introspection.getTables()).map(({ name }) => name)).not.toContain("later");
  expect(await db.selectFrom("users").select("email").execute()).toEqual([{ email: "kept@example.com" }]);
  await db.destroy();
});

test("a database from a newer release is refused", async () => {
  const place = await installationWithUser();
  await (await openDatabase(place, withNext(addTable))).destroy();
  await expect(openDatabase(place)).rejects.toThrow("newer release");
});

test("servers that start together migrate once", async () => {
  const place = await scratchInstallation();
  const opened = await Promise.all([1, 2, 3].map(() => openDatabase(place)));
  expect(await opened[0].selectFrom("installation").select("id").execute()).toEqual([{ id: 1 }]);
  await Promise.all(opened.map((db) => db.destroy()));
});

test.skipIf(process.env.TEST_POSTGRES_URL)("SQLite is backed up before an upgrade", async () => {
  const place = await installationWithUser();
  await (
    await openDatabase(
      place,
      withNext((db) => db.deleteFrom("users").execute()),
    )
  ).destroy();
  const [copy] = await readdir(join(place.dataDir, "backups"));
  const backup = new Database(join(place.dataDir, "backups", copy));
  expect(backup.prepare("select email from users").pluck().all()).toEqual(["kept@example.com"]);
  backup.close();
});
