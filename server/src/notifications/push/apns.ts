import apn from "@parse/node-apn";
import { PUSH_TIMEOUT_MS, type PushSender } from "./push-sender";

export interface ApnsOptions {
  url: string;
  /** The text of the .p8 file. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** A certificate to trust in place of the system's. */
  ca?: string;
}

const DEAD_TOKEN_REASONS = ["BadDeviceToken", "Unregistered", "ExpiredToken"];
const MAX_COLLAPSE_ID_BYTES = 64;

export function apnsSender({ url, key, keyId, teamId, bundleId, ca }: ApnsOptions): PushSender {
  const { hostname, port } = new URL(url);
  const provider = new apn.Provider({
    token: { key: Buffer.from(key), keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    ca: ca ? [Buffer.from(ca)] : undefined,
    requestTimeout: PUSH_TIMEOUT_MS,
    // Once, for a provider token that has expired. Other failures wait for the outbox's retries.
    connectionRetryLimit: 1,
  });

  return {
    async send({ token, text, path }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: "alert",
        collapseId: path.slice(-MAX_COLLAPSE_ID_BYTES),
        alert: text,
        sound: "default",
        payload: { path },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return "sent";
      const reason = failure.response?.reason ?? String(failure.error);
      if (DEAD_TOKEN_REASONS.includes(reason)) return "dead";
      throw new Error(`APNs answered ${failure.status ?? "nothing"}: ${reason}`);
    },
    close: async () => provider.shutdown(),
  };
}
