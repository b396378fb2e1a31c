import { GeoJSONVT } from "@maplibre/geojson-vt";
import type { Feature as TileFeature } from "@maplibre/vt-pbf";
import { BASE_MAX_ZOOM, encodeTile, type TileId } from "../../src/basemap/tile";
import { isBundled } from "./coverage";
import type { Layer } from "./layers";
import type { BundledFile } from "./sources";

/** Keeps what a zoom shows. Lines and polygons with the same properties become one feature, which is much smaller. */
function shownAt(zoom: number, features: TileFeature[]): TileFeature[] {
  const merged = new Map<unknown, TileFeature>();
  for (const feature of features) {
    const { from, ...tags } = feature.tags ?? {};
    if (from > zoom) continue;
    const key = feature.type === 1 ? feature : JSON.stringify(tags);
    const same = merged.get(key);
    if (same && same.type !== 1 && feature.type !== 1) same.geometry = same.geometry.concat(feature.geometry);
    else merged.set(key, { ...feature, id: undefined, tags });
  }
  return [...merged.values()];
}

export function pyramid(layers: Layer[]): BundledFile[] {
  const indexes = layers.map(({ name, features }) => ({
    name,
    index: new GeoJSONVT(
      { type: "FeatureCollection", features },
      { maxZoom: BASE_MAX_ZOOM + 1, indexMaxZoom: 0, tolerance: 4 },
    ),
  }));

  function tilesFrom(tile: TileId): BundledFile[] {
    const { z, x, y } = tile;
    if (z > BASE_MAX_ZOOM || !isBundled(tile)) return [];
    const body = encodeTile(
      indexes.map(({ name, index }) => [name, shownAt(z, index.getTile(z, x, y)?.features ?? [])]),
    );
    const children = [0, 1].flatMap((dx) => [0, 1].map((dy) => ({ z: z + 1, x: 2 * x + dx, y: 2 * y + dy })));
    return [[`tiles/${z}/${x}/${y}`, body], ...children.flatMap(tilesFrom)];
  }
  return tilesFrom({ z: 0, x: 0, y: 0 });
}
