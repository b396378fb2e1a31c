import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import type { Services } from "../services";
import { openBundle } from "./bundle";
import { streetTile } from "./street-tile";
import { mapStyle, STREET_ZOOMS } from "./style";
import { BASE_MAX_ZOOM, type TileId } from "./tile";

const PROTOBUF = "application/x-protobuf";
const CACHE_BYTES = 8_000_000;
const DAY_SECONDS = 86_400;

type Request<Params extends string> = FastifyRequest<{ Params: Record<Params, string> }>;

/** Every map engine and browser accepts gzip. `private` keeps the paths of tiles out of shared caches. */
const sendGzipped = (reply: FastifyReply, type: string, body: Buffer) =>
  reply
    .type(type)
    .header("content-encoding", "gzip")
    .header("cache-control", `private, max-age=${DAY_SECONDS}`)
    .send(body);

function tileAt({ params }: Request<"z" | "x" | "y">, minzoom: number, maxzoom: number): TileId | undefined {
  const [z, x, y] = [Number(params.z), Number(params.x), Number(params.y)];
  return z >= minzoom && z <= maxzoom && x < 2 ** z && y < 2 ** z ? { z, x, y } : undefined;
}

const TILE_PATH = ":z(^\\d+$)/:x(^\\d+$)/:y(^\\d+$)";

/** The map's styles, tiles, glyphs and sprites, under /map. */
export function basemapRoutes(server: FastifyInstance, { settings, geocoder }: Services): void {
  const bundle = openBundle();
  server.addHook("onClose", async () => bundle.close());
  const cache = new LRUCache<string, Buffer>({ maxSize: CACHE_BYTES, sizeCalculation: ({ length }) => length + 200 });

  for (const scheme of ["light", "dark"] as const) {
    server.get(`/map/${scheme}.json`, (request, reply) => {
      const origin = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
      return reply
        .header("cache-control", "private, max-age=300")
        .send(mapStyle(scheme, `${origin}/map`, geocoder.dataVersion()));
    });
  }

  server.get(`/map/tiles/${TILE_PATH}`, (request: Request<"z" | "x" | "y">, reply) => {
    const tile = tileAt(request, 0, BASE_MAX_ZOOM);
    if (!tile) return reply.callNotFound();
    const key = JSON.stringify(tile);
    const body = cache.get(key) ?? bundle.tile(tile);
    cache.set(key, body);
    return sendGzipped(reply, PROTOBUF, body);
  });

  server.get(`/map/streets/${TILE_PATH}`, (request: Request<"z" | "x" | "y">, reply) => {
    const tile = tileAt(request, STREET_ZOOMS.minzoom, STREET_ZOOMS.maxzoom);
    if (!tile) return reply.callNotFound();
    const key = JSON.stringify([tile, geocoder.dataVersion()]);
    const body = cache.get(key) ?? streetTile(geocoder, tile);
    cache.set(key, body);
    return sendGzipped(reply, PROTOBUF, body);
  });

  server.get("/map/glyphs/:font/:range", ({ params }: Request<"font" | "range">, reply) => {
    const body = bundle.file(`glyphs/${params.font}/${params.range}`);
    // An error would drop every label of the tile, not only the characters that the font lacks.
    return body ? sendGzipped(reply, PROTOBUF, body) : reply.type(PROTOBUF).send();
  });

  server.get("/map/sprites/:name", ({ params }: Request<"name">, reply) => {
    const body = bundle.file(`sprites/${params.name}`);
    if (!body) return reply.callNotFound();
    return sendGzipped(reply, params.name.endsWith(".png") ? "image/png" : "application/json", body);
  });
}
