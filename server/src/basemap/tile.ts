import { gzipSync } from "node:zlib";
import type { Bbox } from "@local-job-map/core/rules/distance";
import { latOf, lngOf } from "@local-job-map/core/rules/mercator";
import { geoJSONToTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt, type Feature as TileFeature } from "@maplibre/vt-pbf";
import type { Feature } from "geojson";

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** The deepest bundled tiles, which hold positions to about 4 m. Maps magnify them beyond it. */
export const BASE_MAX_ZOOM = 11;

export function tileBox({ z, x, y }: TileId): Bbox {
  const across = 2 ** z;
  return [lngOf(x / across), latOf((y + 1) / across), lngOf((x + 1) / across), latOf(y / across)];
}

/** A gzipped Mapbox Vector Tile. */
export function encodeTile(layers: [name: string, features: TileFeature[]][]): Buffer {
  const filled = layers.filter(([, features]) => features.length > 0).map(([name, features]) => [name, { features }]);
  return gzipSync(fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: 4096 }));
}

/** Clips layers of GeoJSON to one tile. */
export function cutTile({ z, x, y }: TileId, layers: [name: string, features: Feature[]][]): Buffer {
  return encodeTile(
    layers.map(([name, features]) => [
      name,
      geoJSONToTile({ type: "FeatureCollection", features }, z, x, y, { clip: true, maxZoom: 24, tolerance: 1 })
        .features,
    ]),
  );
}
