import type { Feature, Geometry } from "geojson";
import type { Geocoder } from "../geocoding/geocoder";
import { STREET_ZOOMS } from "./style";
import { cutTile, type TileId, tileBox } from "./tile";

const named = (name: string, geometry: Geometry): Feature => ({ type: "Feature", properties: { name }, geometry });

/** The imported streets and, close up, the imported houses: what a person checks a pin against. */
export function streetTile(geocoder: Geocoder, tile: TileId): Buffer {
  const box = tileBox(tile);
  const houses = tile.z === STREET_ZOOMS.maxzoom ? geocoder.housesIn(box) : [];
  return cutTile(tile, [
    ["street", geocoder.streetsIn(box).map(({ name, line }) => named(name, { type: "LineString", coordinates: line }))],
    ["house", houses.map(({ number, lat, lng }) => named(number, { type: "Point", coordinates: [lng, lat] }))],
  ]);
}
