import { APP_LINK_PREFIXES } from "@local-job-map/core/rules/app-links";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../settings";

/** The files by which iOS and Android learn that this host's links may open the phone app. */
export function serveAppLinks(server: FastifyInstance, { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings): void {
  if (APP_ID && APPLE_TEAM_ID) {
    const components = APP_LINK_PREFIXES.map((prefix) => ({ "/": `${prefix}*` }));
    server.get("/.well-known/apple-app-site-association", () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }
  if (APP_ID && ANDROID_CERT_SHA256) {
    const fingerprints = ANDROID_CERT_SHA256.toUpperCase().split(/\s*,\s*/);
    server.get("/.well-known/assetlinks.json", () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: { namespace: "android_app", package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
      },
    ]);
  }
}
