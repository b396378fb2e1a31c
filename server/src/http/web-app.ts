import { basename } from "node:path";
import fastifyStatic from "@fastify/static";
import { notFound } from "@local-job-map/core/contract/refusal";
import type { FastifyInstance } from "fastify";
import { packagePath } from "../assets";
import type { Services } from "../services";
import { serveAppLinks } from "./app-links";

/** Bundles have a hash of their content in their name. The page and the service worker announce a release. */
function cachingOf(path: string): string {
  if (/[.-][0-9a-f]{32}[.@]/.test(basename(path))) return "public, max-age=31536000, immutable";
  return /\.(woff2|png|svg)(\.|$)/.test(basename(path)) ? "public, max-age=86400" : "no-cache";
}

/** A missing script or tile must fail as one, not arrive as the app's page. */
const NOT_A_PAGE = /^\/(api|map|\.well-known)\/|^[^?]*\.\w+(\?|$)/;

/** Serves the web build. The app routes any page address that the server doesn't know. */
export async function serveWebApp(server: FastifyInstance, { settings }: Services): Promise<void> {
  serveAppLinks(server, settings);
  await server.register(fastifyStatic, {
    root: packagePath("dist/web"),
    preCompressed: true,
    cacheControl: false,
    // Both come from a file's size and time, which npm's packing makes the same in every release of index.html.
    etag: false,
    lastModified: false,
    setHeaders(response, path) {
      response.setHeader("cache-control", cachingOf(path));
      response.setHeader("vary", "accept-encoding");
    },
  });

  server.setNotFoundHandler((request, reply) => {
    if (!["GET", "HEAD"].includes(request.method) || NOT_A_PAGE.test(request.url)) throw notFound();
    return reply.sendFile("index.html");
  });
}
