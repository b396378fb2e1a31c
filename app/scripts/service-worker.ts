// Bundled by build-web.ts, which fills in RELEASE_FILES.
import { clientsClaim } from "workbox-core";
import { ExpirationPlugin } from "workbox-expiration";
import { addRoute, matchPrecache, precache } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { StaleWhileRevalidate } from "workbox-strategies";

declare const RELEASE_FILES: { url: string; revision: string }[];
declare const self: ServiceWorkerGlobalScope;

const SERVER_PAGES = [
  /^\/(api|jobs|unsubscribe|terms|privacy|contact|healthz|metrics|\.well-known)(\/|\?|$)/,
  /^\/(sitemap|robots)/,
];

/** How long a weak signal may hold up the start before the stored page is used. */
const PAGE_TIMEOUT_MS = 2500;

/** The server's page names the newest release, so a reload never shows an old one. */
async function appPage({ request }: { request: Request }) {
  const fresh = await fetch(request, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(() => undefined);
  if (fresh && fresh.status < 500) return fresh;
  return (await matchPrecache("/index.html")) ?? fetch(request);
}

precache(RELEASE_FILES);
registerRoute(new NavigationRoute(appPage, { denylist: SERVER_PAGES }));
addRoute();
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith("/map/"),
  new StaleWhileRevalidate({
    cacheName: "basemap",
    plugins: [new ExpirationPlugin({ maxEntries: 600, purgeOnQuotaError: true })],
  }),
);

self.skipWaiting();
clientsClaim();
