import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { procedures } from "@local-job-map/core/contract";
import { pathOf } from "@local-job-map/core/contract/procedure";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import { describe, expect, test } from "vitest";
import { features } from "../features";
import { freePort } from "../testing/postgres";
import { ownServer, useServer } from "../testing/use-server";

const server = await useServer({ env: { OPERATOR_NAME: "Neighbourhood Works", CONTACT_EMAIL: "help@example.org" } });

const post = (url, body, headers = {}) =>
  fetch(url, { method: "POST", body, headers: { "content-type": "application/json", ...headers } });

test("every procedure has one handler and is in the OpenAPI document", async () => {
  const handled = features.flatMap(({ handlers }) => handlers.map(({ procedure }) => procedure.name));
  expect(handled.sort()).toEqual(procedures.map(({ name }) => name).sort());
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(Object.keys(paths)).toEqual(procedures.map(pathOf));
  expect(paths["/api/auth/signUp"].post.requestBody.content["application/json"].schema.required).toContain("birthDate");
});

test.each([
  ["broken JSON", "{", {}, 400, "BAD_REQUEST"],
  ["a body that isn't an object", "7", {}, 400, "INVALID_INPUT"],
  ["a poisoned prototype", '{"__proto__":{"a":1}}', {}, 400, "BAD_REQUEST"],
  ["another content type", "email=a", { "content-type": "text/plain" }, 415, "NOT_JSON"],
  ["a body past the limit", JSON.stringify({ email: "a".repeat(140_000) }), {}, 413, "TOO_LARGE"],
  ["deep nesting", `{"email":${"[".repeat(50_000)}${"]".repeat(50_000)}}`, {}, 400, "TOO_DEEP"],
])("%s is refused with a code and a message", async (_, body, headers, status, code) => {
  const answer = await post(`${server.url}/api/auth/requestCode`, body, headers);
  expect([answer.status, await answer.json()]).toMatchObject([status, { code, message: expect.any(String) }]);
});

test.each(["/api/no/such", "/api/%zz"])("%s is an error in the same form", async (path) => {
  const answer = await post(server.url + path, "{}");
  expect(answer.status).toBeOneOf([400, 404]);
  expect(Object.keys(await answer.json())).toEqual(["code", "message"]);
});

test("answers carry security headers, and the request id that the log has", async () => {
  const { headers } = await post(`${server.url}/api/site/info`, "{}");
  expect(headers.get("content-security-policy")).toMatch(/default-src 'self';script-src 'self';connect-src 'self';/);
  expect(Object.fromEntries(headers)).toMatchObject({
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
  });
  await expect
    .poll(() => server.logLines.find((line) => line.includes(headers.get("x-request-id"))))
    .toContain("/api/site/info");
});

test("the log holds a route's pattern, never its path", async () => {
  const [{ tiles }] = Object.values((await (await fetch(`${server.url}/map/light.json`)).json()).sources);
  const tile = await fetch(new URL(tiles[0].replace("{z}/{x}/{y}", "10/213/388"), server.url));
  await fetch(`${server.url}/nowhere/213/388.png`);
  expect(tile.status).toBe(200);
  expect(server.logLines.join()).not.toContain("213/388");
});

describe("X-Forwarded-For", () => {
  async function addressesCounted(env) {
    const { url, db } = await ownServer({ env });
    for (const forwarded of ["192.0.2.1", "192.0.2.2", "198.51.100.9, 192.0.2.2"]) {
      await post(`${url}/api/auth/requestCode`, "{}", { "x-forwarded-for": forwarded });
    }
    return (await db.selectFrom("rateLimits").select("key").execute()).length;
  }
  test("is ignored by default", async () => expect(await addressesCounted({})).toBe(1));
  test("is believed only as far as the proxy wrote it", async () =>
    expect(await addressesCounted({ TRUST_PROXY: "1" })).toBe(2));
});

test("an account's writes are limited, with the time to wait, and its reads go on", async () => {
  const own = await ownServer();
  const { api, token } = await own.seed.seeker();
  await api.account.update({});
  await own.db.updateTable("rateLimits").set({ used: 600 }).execute();
  const refused = await post(`${own.url}/api/account/update`, "{}", { authorization: `Bearer ${token}` });
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "60"]);
  await expect(api.account.get({})).resolves.toHaveProperty("id");
  own.clock.time += MINUTE;
  await expect(api.account.update({})).resolves.toHaveProperty("id");
});

test("metrics are on their own port alone", async () => {
  const port = await freePort();
  const own = await ownServer({ env: { METRICS_PORT: String(port) } });
  await own.client().auth.requestCode({ email: "new@example.com" });
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain('http_request_duration_seconds_count{route="/api/auth/requestCode",status="200"} 1');
  expect(metrics).toContain("outbox_waiting 1");
  expect(await (await fetch(`${own.url}/metrics`)).text()).not.toContain("outbox_waiting");
});

test("the operator's pages name the operator, and a file of theirs replaces one", async () => {
  const page = async (path) => (await fetch(server.url + path)).text();
  expect(await page("/contact")).toMatch(/Neighbourhood Works.*mailto:help@example.org/);
  expect(await page("/privacy?lang=es")).toContain("<h1>Privacidad</h1>");

  await mkdir(join(server.services.dataDir, "pages"));
  await writeFile(join(server.services.dataDir, "pages/terms.en.md"), "# Our own terms");
  expect(await page("/terms?lang=es")).toContain("<h1>Our own terms</h1>");
});
