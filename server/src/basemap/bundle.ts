import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import Database from "better-sqlite3";
import Pbf from "pbf";
import { assetPath } from "../assets";
import { cutTile, type TileId } from "./tile";

/** The bundled tiles, glyphs and sprites, each stored gzipped and read when asked for. */
export function openBundle() {
  const db = new Database(assetPath("basemap.db"), { readonly: true });
  const select = db.prepare<[string], Buffer>("SELECT body FROM files WHERE name = ?").pluck();
  const file = (name: string) => select.get(name);

  /** Far from the service areas only shallow tiles are stored, and deeper ones are cut from those. */
  function tile(wanted: TileId, { z, x, y } = wanted): Buffer {
    const stored = file(`tiles/${z}/${x}/${y}`);
    if (!stored) return tile(wanted, { z: z - 1, x: x >> 1, y: y >> 1 });
    if (z === wanted.z) return stored;
    const { layers } = new VectorTile(new Pbf(gunzipSync(stored)));
    return cutTile(
      wanted,
      Object.values(layers).map((layer) => [
        layer.name,
        Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, z)),
      ]),
    );
  }

  return { file, tile, close: () => db.close() };
}
