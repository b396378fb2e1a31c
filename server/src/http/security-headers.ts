import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from "node:http";
import { Socket } from "node:net";
import helmet from "helmet";
import type { Settings } from "../settings";

/** Helmet's headers, worked out once: they are the same for every answer. */
export function securityHeaders({ MAP_STYLE_URL }: Settings): OutgoingHttpHeaders {
  // Another provider's style may name any of its hosts for tiles, fonts and icons.
  const mapHosts = MAP_STYLE_URL ? ["https:", new URL(MAP_STYLE_URL).origin] : [];
  const addHeaders = helmet({
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        connectSrc: ["'self'", ...mapHosts],
        imgSrc: ["'self'", "data:", "blob:", ...mapHosts],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  addHeaders(request, response, () => {});
  return response.getHeaders();
}
