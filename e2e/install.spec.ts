import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Page, Request } from "@playwright/test";
import { expect, test } from "./support/test";

const MAX_BYTES_BEFORE_SIGN_IN = 550_000;

const welcome = (page: Page) => page.getByRole("button", { name: "Create an account" });

/** Stands before the server. It can cut the network for the service worker too, and pass the build off as a new release. */
async function startGateway(serverUrl: string) {
  const state = { cut: false, nextRelease: false };
  const gateway = createServer(async (request, response) => {
    if (state.cut || request.method !== "GET") return request.socket.destroy();
    const path = request.url ?? "/";
    const answer = await fetch(serverUrl + path.replace("/next-", "/index-"), {
      headers: { "accept-encoding": "identity" },
    });
    let body: Buffer | string = Buffer.from(await answer.arrayBuffer());
    const type = answer.headers.get("content-type") ?? "";
    if (path.includes("/next-")) body = `globalThis.release = "next";${body}`;
    else if (state.nextRelease && (type.includes("html") || path === "/service-worker.js")) {
      body = String(body).replaceAll("/web/index-", "/web/next-").replaceAll('revision:"', 'revision:"next');
    }
    response.writeHead(answer.status, {
      "content-type": type,
      "cache-control": answer.headers.get("cache-control") ?? "",
    });
    response.end(body);
  }).listen(0, "127.0.0.1");
  await once(gateway, "listening");
  return { state, url: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`, close: () => gateway.close() };
}

const storedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => new URL(url).pathname);
  });

test("sign-in is usable after at most 550 KB, sent with Brotli under the content security policy", async ({ page }) => {
  const requests: Request[] = [];
  const refusals: string[] = [];
  page.on("request", (request) => requests.push(request));
  page.on("console", (message) => /Content Security Policy/i.test(message.text()) && refusals.push(message.text()));

  await page.goto("/");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill("seeker@example.com");

  const fetched = await Promise.all(
    requests.map(async (request) => ({
      script: request.resourceType() === "script",
      bytes: (await request.sizes()).responseBodySize,
      headers: (await request.response())?.headers(),
    })),
  );
  const total = fetched.reduce((sum, { bytes }) => sum + bytes, 0);
  console.log(`Fetched before sign-in: ${total} bytes`);
  for (const { headers } of fetched.filter(({ script }) => script)) {
    expect(headers).toMatchObject({ "content-encoding": "br", "cache-control": expect.stringContaining("immutable") });
  }
  expect(total).toBeLessThanOrEqual(MAX_BYTES_BEFORE_SIGN_IN);
  expect(refusals).toEqual([]);
});

test("the page shows the product's name before its script arrives", async ({ page }) => {
  await page.route("**/*.js", (route) => route.abort());
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Local Job Map" })).toBeVisible();
});

test("the app installs, starts with no network and takes up a new release", async ({ server, visit }) => {
  const gateway = await startGateway(server.url);
  const page = await visit(undefined, gateway.url, { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const release = () => page.evaluate("globalThis.release");

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
  const tile = () => page.evaluate(async () => (await fetch("/map/tiles/0/0/0")).status);
  await tile();
  await expect.poll(() => storedPaths(page)).toContain("/map/tiles/0/0/0");

  await test.step("offline, any page of the app starts, and the server's own pages are left alone", async () => {
    gateway.state.cut = true;
    await devtools.send("Network.clearBrowserCache");
    for (const path of ["/jobs/1", "/unsubscribe?token=1", "/privacy", "/sitemap.xml", "/api/openapi.json"]) {
      const tab = await page.context().newPage();
      await expect(tab.goto(gateway.url + path)).rejects.toThrow("net::");
      await tab.close();
    }
    await page.goto(`${gateway.url}/saved`);
    await expect(welcome(page)).toBeVisible();
    expect(await tile()).toBe(200);
  });

  await test.step("one reload shows the new release, which then replaces the stored one", async () => {
    Object.assign(gateway.state, { cut: false, nextRelease: true });
    await page.reload();
    expect(await release()).toBe("next");
    await expect.poll(async () => (await storedPaths(page)).join()).not.toContain("/web/index-");
    gateway.state.cut = true;
    await page.reload();
    await expect(welcome(page)).toBeVisible();
    expect(await release()).toBe("next");
  });
  gateway.close();
});
