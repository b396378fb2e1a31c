import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { packagePath } from "../../server/src/assets";
import { startProduct } from "../../server/src/testing/product";
import { scratchFolder } from "../../server/src/testing/scratch";

// The settings that npm gives its scripts would point the inner npm back at the checkout.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_(?!config_build)/.test(name)));
const npm = async (cwd, ...words) => (await promisify(execFile)("npm", words, { cwd, env })).stdout.trim();

test("the packed file, installed outside the checkout, runs the demo", async () => {
  const folder = await scratchFolder();
  const file = await npm(packagePath(""), "pack", "--silent", "--pack-destination", folder);
  await npm(folder, "init", "--yes");
  await npm(folder, "install", "--prefer-offline", `./${file}`);
  expect(existsSync(join(folder, "node_modules/@valhallajs"))).toBe(false);

  const server = await startProduct({ program: join(folder, "node_modules/.bin/local-job-map"), options: ["--demo"] });
  onTestFinished(() => server.close());
  const api = server.client((await server.client().demo.signIn({ role: "seeker", area: "portland" })).token);
  const { items } = await api.postings.list({ filters: {} });
  expect(items.length).toBeGreaterThan(20);
  expect((await api.geocode.search({ query: "Bakersfield, CA" })).matches[0]).toMatchObject({ countyFips: "029" });

  const page = await (await fetch(server.url)).text();
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
  for (const path of [script, "/healthz", "/map/light.json", "/privacy", `/jobs/${items[0].id}`]) {
    expect((await fetch(new URL(path, server.url))).status, path).toBe(200);
  }
});
