import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { Palette } from "./palettes";

const REGULAR = ["Overpass Regular"];
export const BOLD = ["Overpass Bold"];

/** A value that changes smoothly between zooms: `byZoom([8, 1], [14, 4])`. */
export const byZoom = (
  ...stops: [zoom: number, value: number | ExpressionSpecification][]
): ExpressionSpecification => ["interpolate", ["exponential", 1.3], ["zoom"], ...stops.flat()];

export const ofKind = (kind: string): ExpressionSpecification => ["==", ["get", "kind"], kind];

type Origin = Pick<LineLayerSpecification, "source" | "source-layer" | "filter" | "minzoom" | "maxzoom">;

export const line = (id: string, origin: Origin, paint: LineLayerSpecification["paint"]): LineLayerSpecification => ({
  id,
  type: "line",
  ...origin,
  layout: { "line-cap": "round", "line-join": "round" },
  paint,
});

export const name = (
  id: string,
  origin: Origin,
  { halo }: Palette,
  color: string,
  layout: SymbolLayerSpecification["layout"],
): SymbolLayerSpecification => ({
  id,
  type: "symbol",
  ...origin,
  layout: { "text-field": ["get", "name"], "text-font": REGULAR, ...layout },
  paint: { "text-color": color, "text-halo-color": halo, "text-halo-width": 1.5 },
});
