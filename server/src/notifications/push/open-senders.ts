import { readFileSync } from "node:fs";
import type { PushPlatform } from "@local-job-map/core/contract/account";
import { OperatorError } from "../../operator-error";
import type { Settings } from "../../settings";
import type { PushSender } from "./push-sender";

export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

async function fromKeyFile(setting: string, path: string, open: (text: string) => Promise<PushSender>) {
  try {
    return await open(readFileSync(path, "utf8"));
  } catch (error) {
    throw new OperatorError(`${setting} must name a readable key file. ${String(error).split("\n")[0]}`);
  }
}

/** A platform with no key gets no pushes, and its library isn't loaded. */
export async function openPushSenders(settings: Settings): Promise<PushSenders> {
  const { APNS_KEY_FILE, APNS_KEY_ID = "", APPLE_TEAM_ID = "", APP_ID = "", FCM_KEY_FILE } = settings;
  const senders: PushSenders = {};
  if (APNS_KEY_FILE) {
    const ids = { keyId: APNS_KEY_ID, teamId: APPLE_TEAM_ID, bundleId: APP_ID };
    senders.ios = await fromKeyFile("APNS_KEY_FILE", APNS_KEY_FILE, async (key) =>
      (await import("./apns")).apnsSender({ url: settings.APNS_URL, key, ...ids }),
    );
  }
  if (FCM_KEY_FILE) {
    senders.android = await fromKeyFile("FCM_KEY_FILE", FCM_KEY_FILE, async (keyFile) =>
      (await import("./fcm")).fcmSender({ url: settings.FCM_URL, keyFile }),
    );
  }
  return senders;
}
