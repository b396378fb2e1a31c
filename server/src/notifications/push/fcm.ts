import { createPrivateKey } from "node:crypto";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import { SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import * as v from "valibot";
import { PUSH_TIMEOUT_MS, type Push, type PushSender } from "./push-sender";

const ServiceAccount = v.object({
  project_id: v.string(),
  client_email: v.string(),
  private_key: v.string(),
  token_uri: v.string(),
});
const AccessGrant = v.object({ access_token: v.string() });
const FcmFailure = v.object({
  error: v.object({ details: v.array(v.object({ errorCode: v.optional(v.string()) })) }),
});

const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
/** Google's last an hour. */
const ACCESS_TOKEN_LIFETIME = 50 * MINUTE;
/** A fault in the message itself is also INVALID_ARGUMENT, but has no `errorCode`. */
const DEAD_TOKEN_CODES = ["UNREGISTERED", "INVALID_ARGUMENT"];

/** Firebase Cloud Messaging's HTTP v1 API. `keyFile` is the text of a service account's JSON key. */
export function fcmSender({ url, keyFile }: { url: string; keyFile: string }): PushSender {
  const account = v.parse(ServiceAccount, JSON.parse(keyFile));
  const privateKey = createPrivateKey(account.private_key);

  async function requestAccessToken(): Promise<string> {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime("1h")
      .sign(privateKey);
    const answer = await fetch(account.token_uri, {
      method: "POST",
      body: new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (!answer.ok) throw new Error(`Google refused the key in FCM_KEY_FILE: ${await answer.text()}`);
    return v.parse(AccessGrant, await answer.json()).access_token;
  }
  const accessTokens = new LRUCache<"current", string>({
    max: 1,
    ttl: ACCESS_TOKEN_LIFETIME,
    fetchMethod: requestAccessToken,
  });

  const post = async ({ token, text, path }: Push) =>
    fetch(new URL(`/v1/projects/${account.project_id}/messages:send`, url), {
      method: "POST",
      headers: { authorization: `Bearer ${await accessTokens.fetch("current")}`, "content-type": "application/json" },
      body: JSON.stringify({
        message: {
          token,
          notification: { title: "Local Job Map", body: text },
          data: { path },
          android: { priority: "high", notification: { channel_id: "default", tag: path } },
        },
      }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });

  return {
    async send(push) {
      const answer = await post(push);
      const body = await answer.json().catch(() => undefined);
      if (answer.ok) return "sent";

      // The outbox's retry then signs in afresh.
      if (answer.status === 401) await accessTokens.fetch("current", { forceRefresh: true });
      const code = v.is(FcmFailure, body)
        ? body.error.details.find(({ errorCode }) => errorCode)?.errorCode
        : undefined;
      if (code && DEAD_TOKEN_CODES.includes(code)) return "dead";
      throw new Error(`FCM answered ${answer.status} ${code ?? answer.statusText}`);
    },
  };
}
