import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { createSecureServer } from "node:http2";
import { json, text } from "node:stream/consumers";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import { jwtVerify } from "jose";
import { generate } from "selfsigned";
import { describe, expect, onTestFinished, test } from "vitest";
import { ownServer } from "../../testing/use-server";
import { apnsSender } from "./apns";
import { fcmSender } from "./fcm";

const TOKEN = "a1".repeat(32);
const pem = (key) => key.export({ type: "pkcs8", format: "pem" });
const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
const googleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
const tls = await generate([{ name: "commonName", value: "127.0.0.1" }], {
  algorithm: "sha256",
  extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
});

async function listen(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

const answer = (response, status, body) =>
  response.writeHead(status, { "content-type": "application/json" }).end(body && JSON.stringify(body));

/** Answers as Apple documents. `failures` are given first, one a request; `expired` credentials are refused. */
async function apple() {
  const service = { delivered: [], failures: [], credentials: [], expired: new Set() };
  const port = await listen(
    createSecureServer({ key: tls.private, cert: tls.cert }, async (request, response) => {
      const { headers } = request;
      const body = await json(request);
      const credential = headers.authorization.replace(/^bearer /, "");
      const { protectedHeader } = await jwtVerify(credential, appleKeys.publicKey, {
        issuer: "TEAM",
        algorithms: ["ES256"],
      });
      service.credentials.push(credential);
      if (protectedHeader.kid !== "KEY") return answer(response, 403, { reason: "InvalidProviderToken" });
      if (service.expired.has(credential)) return answer(response, 403, { reason: "ExpiredProviderToken" });
      if (headers["apns-topic"] !== "org.example.jobs") return answer(response, 400, { reason: "BadTopic" });
      if (headers["apns-push-type"] !== "alert") return answer(response, 400, { reason: "InvalidPushType" });
      if (service.failures.length > 0) return answer(response, ...service.failures.shift());
      service.delivered.push({
        token: request.url.replace("/3/device/", ""),
        text: body.aps.alert,
        path: body.path,
        body,
      });
      answer(response, 200);
    }),
  );
  const ids = { keyId: "KEY", teamId: "TEAM", bundleId: "org.example.jobs" };
  return {
    ...service,
    sender: apnsSender({ url: `https://127.0.0.1:${port}`, key: pem(appleKeys.privateKey), ca: tls.cert, ...ids }),
  };
}

const fcmError = (code, status, errorCode) => [
  code,
  { error: { code, status, details: [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }] } },
];

/** Google's token endpoint and FCM's, in the same way. */
async function google() {
  const service = { delivered: [], failures: [], credentials: [], expired: new Set() };
  const port = await listen(
    createServer(async (request, response) => {
      if (request.url === "/token") {
        const form = new URLSearchParams(await text(request));
        const expected = { issuer: "push@example.org", audience: `${url}/token`, maxTokenAge: "1h" };
        const { payload } = await jwtVerify(form.get("assertion"), googleKeys.publicKey, expected);
        const valid =
          form.get("grant_type").endsWith(":jwt-bearer") && payload.scope.endsWith("/auth/firebase.messaging");
        if (!valid) return answer(response, 400, { error: "invalid_grant" });
        service.credentials.push(randomUUID());
        return answer(response, 200, {
          access_token: service.credentials.at(-1),
          expires_in: 3599,
          token_type: "Bearer",
        });
      }
      if (request.url !== "/v1/projects/jobs/messages:send") return answer(response, 404);
      const credential = request.headers.authorization.replace("Bearer ", "");
      if (!service.credentials.includes(credential) || service.expired.has(credential)) {
        return answer(response, 401, { error: { code: 401, status: "UNAUTHENTICATED" } });
      }
      if (service.failures.length > 0) return answer(response, ...service.failures.shift());
      const { message } = await json(request);
      service.delivered.push({
        token: message.token,
        text: message.notification.body,
        path: message.data.path,
        body: message,
      });
      answer(response, 200, { name: "projects/jobs/messages/1" });
    }),
  );
  const url = `http://127.0.0.1:${port}`;
  const key = {
    project_id: "jobs",
    client_email: "push@example.org",
    private_key: pem(googleKeys.privateKey),
    token_uri: `${url}/token`,
  };
  return { ...service, sender: fcmSender({ url, keyFile: JSON.stringify(key) }) };
}

describe.each([
  {
    platform: "ios",
    start: apple,
    dead: [
      [410, { reason: "Unregistered", timestamp: 1 }],
      [400, { reason: "BadDeviceToken" }],
    ],
    passing: [
      [503, { reason: "ServiceUnavailable" }],
      [429, { reason: "TooManyRequests" }],
      [403, { reason: "InvalidProviderToken" }],
    ],
  },
  {
    platform: "android",
    start: google,
    dead: [fcmError(404, "NOT_FOUND", "UNREGISTERED"), fcmError(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT")],
    passing: [
      fcmError(503, "UNAVAILABLE", "UNAVAILABLE"),
      fcmError(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED"),
      [
        400,
        {
          error: {
            code: 400,
            status: "INVALID_ARGUMENT",
            details: [{ "@type": "type.googleapis.com/google.rpc.BadRequest" }],
          },
        },
      ],
    ],
  },
])("push to $platform", ({ platform, start, dead, passing }) => {
  async function scene() {
    const service = await start();
    const server = await ownServer({ pushSenders: { [platform]: service.sender } });
    const [seeker, employer] = [await server.seed.seeker(), await server.seed.employer()];
    const postingId = await server.seed.posting({ by: employer });
    const { id } = await seeker.api.applications.create({ id: randomUUID(), postingId, message: "Hello" });
    await seeker.api.account.registerDevice({ platform, token: TOKEN });
    const reply = () => employer.api.messages.send({ id: randomUUID(), applicationId: id, body: "Come at nine" });
    async function sendAll() {
      for (let round = 0; round < 4; round++) {
        await server.runTasks();
        server.clock.time += 10 * MINUTE;
      }
    }
    const tokens = () => server.db.selectFrom("devices").select("token").execute();
    return { service, server, seeker, id, reply, sendAll, tokens };
  }

  test("leads to the thread and holds no message text", async () => {
    const { service, id, reply, sendAll } = await scene();
    await reply();
    await sendAll();
    expect(service.delivered).toMatchObject([
      { token: TOKEN, path: `/thread/${id}`, text: expect.stringMatching(/\w/) },
    ]);
    expect(JSON.stringify(service.delivered)).not.toContain("Come at nine");
  });

  test("renews credentials that have expired", async () => {
    const { service, reply, sendAll } = await scene();
    await reply();
    await sendAll();
    service.expired.add(service.credentials[0]);
    await reply();
    await sendAll();
    expect(service.delivered).toHaveLength(2);
  });

  test("retries passing faults and keeps the token", async () => {
    const { service, reply, sendAll, tokens } = await scene();
    service.failures.push(...passing);
    await reply();
    await sendAll();
    expect(service.delivered).toHaveLength(1);
    expect(await tokens()).toEqual([{ token: TOKEN }]);
  });

  test.each(dead)("removes a token that gets %i", async (...failure) => {
    const { service, reply, sendAll, tokens } = await scene();
    service.failures.push(failure);
    await reply();
    await sendAll();
    expect([service.delivered, await tokens()]).toEqual([[], []]);
  });

  test("stops at sign-out, even for a push that was already queued", async () => {
    const { service, seeker, reply, sendAll } = await scene();
    await reply();
    await seeker.api.auth.signOut({});
    await reply();
    await sendAll();
    expect(service.delivered).toEqual([]);
  });

  test("never reaches a phone that someone else has since signed in on", async () => {
    const { service, server, reply, sendAll } = await scene();
    await reply();
    await (await server.seed.seeker()).api.account.registerDevice({ platform, token: TOKEN });
    await sendAll();
    expect(service.delivered).toEqual([]);
  });
});
