import { existsSync } from "node:fs";
import { readdir, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { freePort } from "../../server/src/testing/postgres";
import { install, run } from "./support";

const refusal = (advice) => ({
  status: 1,
  output: expect.stringMatching(new RegExp(`^(?!.*\\n {4}at ).*${advice}`, "s")),
});

test.each([
  "serve",
  "reviewer add",
  "import addresses",
  "import streets",
  "download addresses",
  "backup",
  "restore",
  "move-to-postgres",
])("%s has help, and takes --data", async (command) => {
  expect(await run([...command.split(" "), "--help"])).toEqual({
    status: 0,
    output: expect.stringContaining("--data <dir>"),
  });
});

test.each([
  ["serve --port eighty", "whole number"],
  ["serve --postings 5", "Add --demo"],
  ["serve --demo --postings -1", "whole number"],
  ["reviewer add nobody", "like name@example.com"],
  ["backup copy.sqlite", "Give the server's folder"],
  ["restore missing.sqlite", "Check the path"],
  ["move-to-postgres", "Set DATABASE_URL"],
  ["sevre", "--help"],
])("`%s` says what to do and makes nothing", async (command, advice) => {
  const installation = await install();
  expect(await installation.run(...command.split(" "))).toEqual(refusal(advice));
  expect(existsSync(installation.dataDir)).toBe(false);
});

test("a server that can't start says why", async () => {
  const installation = await install();
  const serve = (env, data = installation.dataDir) => run(["serve", "--port", "0", "--data", data], env);
  const file = join(installation.folder, "file");
  await writeFile(file, "");
  expect(await serve({}, file)).toEqual(refusal("Check the path"));
  expect(await serve({ SMTP_URL: "mail" })).toEqual(refusal("SMTP_URL must"));
  expect(await serve({ FCM_KEY_FILE: file })).toEqual(refusal("FCM_KEY_FILE must"));
  expect(await serve({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/jobs` })).toEqual(
    refusal("Check DATABASE_URL"),
  );

  const { url } = await installation.serve();
  expect(await installation.run("serve", "--port", new URL(url).port)).toEqual(refusal("--port"));
});

test("demo data and real data refuse each other's database", async () => {
  const [real, demo] = [await install(), await install()];
  await (await real.serve()).close();
  await (await demo.serve("--demo", "--postings", "10")).close();
  expect(await real.run("serve", "--port", "0", "--demo")).toEqual(refusal("holds real data"));
  expect(await demo.run("serve", "--port", "0")).toEqual(refusal("holds demo data"));
});

test("a reviewer made beside a running server signs in by code", async () => {
  const installation = await install();
  const server = await installation.serve();
  expect(await installation.run("reviewer", "add", " Staff@Example.org ")).toMatchObject({ status: 0 });
  const email = "staff@example.org";
  await server.client().auth.requestCode({ email });
  expect((await server.client().auth.signIn({ email, code: await server.codeFor(email) })).user.role).toBe("reviewer");

  const seeker = await server.seed.seeker();
  expect(await installation.run("reviewer", "add", seeker.email)).toEqual(refusal("another address"));
});

test("data is readable by its owner alone, and a signal stops the server cleanly", async () => {
  const { serve, dataDir } = await install();
  const server = await serve();
  await server.client().auth.requestCode({ email: "new@example.com" });
  for (const name of ["", ...(await readdir(dataDir))])
    expect((await stat(join(dataDir, name))).mode & 0o077, name).toBe(0);

  await server.close();
  expect(server.child.exitCode).toBe(0);
  expect((await readdir(dataDir)).filter((name) => name.endsWith("-wal"))).toEqual([]);
});
