import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { PALETTES, type Palette } from "./palettes";
import { BOLD, byZoom, line, name, ofKind } from "./style-parts";
import { BASE_MAX_ZOOM } from "./tile";

const CREDITS = 'Natural Earth, US Census, <a href="https://www.geonames.org">GeoNames</a>';

/** Zooms at which imported streets are cut. */
export const STREET_ZOOMS = { minzoom: 12, maxzoom: 14 };

const base = (layer: string) => ({ source: "base", "source-layer": layer });
const STREETS = { source: "streets", "source-layer": "street" };
const HOUSES = { source: "streets", "source-layer": "house" };

/** The bundled lines are up to a few hundred metres off, which would mislead someone who is checking a pin. */
const FADES_CLOSE_UP = byZoom([13, 1], [15.5, 0.25]);

/** A point is about 58 km wide at zoom 0 in these latitudes. A narrow river is drawn wider than it is. */
const riverWidth = (zoom: number): [number, ExpressionSpecification] => [
  zoom,
  ["max", zoom / 4 - 0.4, ["/", ["get", "meters"], 58_000 / 2 ** zoom]],
];

const ground = (colors: Palette): LayerSpecification[] => [
  { id: "land", type: "background", paint: { "background-color": colors.land } },
  { id: "urban", type: "fill", ...base("urban"), paint: { "fill-color": colors.urban } },
  line("river", base("river"), {
    "line-color": colors.water,
    "line-width": byZoom(...[5, 7, 9, 10, 11, 12, 13, 14, 15].map(riverWidth)),
    "line-opacity": byZoom(
      [11, 1],
      [12, ["case", ["get", "exact"], 1, 0]],
      [14, ["case", ["get", "exact"], 1, 0]],
      [15.5, 0],
    ),
  }),
  {
    id: "water",
    type: "fill",
    ...base("water"),
    paint: { "fill-color": colors.water, "fill-outline-color": colors.water },
  },
  line(
    "county",
    { ...base("boundary"), filter: ofKind("county"), maxzoom: 12 },
    { "line-color": colors.county, "line-dasharray": [3, 3], "line-opacity": byZoom([10, 1], [12, 0]) },
  ),
  line(
    "state",
    { ...base("boundary"), filter: ofKind("state"), maxzoom: 12 },
    { "line-color": colors.state, "line-dasharray": [4, 2, 0.5, 2], "line-opacity": byZoom([10, 1], [12, 0]) },
  ),
];

function highways(colors: Palette, opacity: ExpressionSpecification | number): LayerSpecification[] {
  const kinds = [
    { kind: "road", fill: colors.road, edge: colors.roadEdge, far: 0.4, near: 4.5 },
    { kind: "highway", fill: colors.road, edge: colors.roadEdge, far: 1, near: 6.5 },
    { kind: "freeway", fill: colors.freeway, edge: colors.freewayEdge, far: 1.8, near: 8 },
  ];
  return kinds.flatMap(({ kind, fill, edge, far, near }) => {
    const stroke = (id: string, color: string, extra: number) =>
      line(
        id,
        { ...base("road"), filter: ofKind(kind) },
        {
          "line-color": color,
          "line-width": byZoom([4, far / 3], [7, far + extra / 2], [14, near + extra]),
          "line-opacity": opacity,
        },
      );
    return [stroke(`${kind}-edge`, edge, 1.8), stroke(kind, fill, 0)];
  });
}

const streets = (colors: Palette): LayerSpecification[] => [
  line("street-edge", STREETS, { "line-color": colors.roadEdge, "line-width": byZoom([12, 0.6], [14, 3.6], [18, 18]) }),
  line("street", STREETS, { "line-color": colors.road, "line-width": byZoom([12, 0.5], [14, 2.4], [18, 16]) }),
];

const houses = (colors: Palette): LayerSpecification[] => [
  {
    id: "house",
    type: "circle",
    ...HOUSES,
    minzoom: 14,
    paint: { "circle-color": colors.shieldEdge, "circle-radius": byZoom([14, 1.2], [18, 4]) },
  },
  name("house-number", { ...HOUSES, minzoom: 16.5 }, colors, colors.minorText, {
    "text-size": 11,
    "text-anchor": "top",
    "text-offset": [0, 0.4],
  }),
];

const streetNames = (colors: Palette) =>
  name("street-name", { ...STREETS, minzoom: 14 }, colors, colors.minorText, {
    "symbol-placement": "line",
    "text-size": byZoom([14, 11], [18, 14]),
  });

const shields = (network: string, minzoom: number, color: string): LayerSpecification => ({
  id: `${network}-shield`,
  type: "symbol",
  ...base("road"),
  minzoom,
  maxzoom: 14.5,
  filter: ["==", ["get", "network"], network],
  layout: {
    "symbol-placement": "line",
    "symbol-spacing": 220,
    "icon-image": ["concat", `${network}-`, ["length", ["get", "ref"]]],
    "icon-rotation-alignment": "viewport",
    "icon-padding": 18,
    "text-field": ["get", "ref"],
    "text-font": BOLD,
    "text-size": 10,
    "text-offset": [0, 0.1],
    "text-max-angle": 180,
    "text-rotation-alignment": "viewport",
  },
  paint: { "text-color": color },
});

const CITY_THOUSANDS = 100;

/** Later layers win where labels would collide. */
const labels = (colors: Palette): LayerSpecification[] => [
  name(
    "river-name",
    { ...base("river"), minzoom: 8, maxzoom: 14, filter: ["any", ["get", "exact"], ["<", ["zoom"], 11]] },
    colors,
    colors.waterText,
    {
      "symbol-placement": "line",
      "text-size": 11,
      "text-letter-spacing": 0.08,
    },
  ),
  shields("state", 8.5, colors.minorText),
  shields("federal", 7.5, colors.minorText),
  name("town", { ...base("town"), filter: ["<", ["get", "thousands"], CITY_THOUSANDS] }, colors, colors.minorText, {
    "text-size": byZoom([7, 11], [13, ["step", ["get", "thousands"], 13, 20, 15]]),
    "text-max-width": 7,
    "text-padding": 8,
    "symbol-sort-key": ["-", ["get", "thousands"]],
  }),
  shields("interstate", 6, colors.onInterstate),
  name("city", { ...base("town"), filter: [">=", ["get", "thousands"], CITY_THOUSANDS] }, colors, colors.town, {
    "text-font": BOLD,
    "text-size": byZoom([4, 11], [10, ["step", ["get", "thousands"], 14, 350, 17]], [13, 18]),
    "text-padding": 6,
    "symbol-sort-key": ["-", ["get", "thousands"]],
  }),
];

/** `root` is the absolute address of /map, which Mapbox's phone SDKs need. A new import gets past cached tiles. */
export function mapStyle(scheme: keyof typeof PALETTES, root: string, addressVersion: number): StyleSpecification {
  const colors = PALETTES[scheme];
  const tiles = (source: string, query = ""): SourceSpecification & { type: "vector" } => ({
    type: "vector",
    tiles: [`${root}/${source}/{z}/{x}/{y}${query}`],
  });
  return {
    version: 8,
    name: `Local Job Map, ${scheme}`,
    glyphs: `${root}/glyphs/{fontstack}/{range}`,
    sprite: `${root}/sprites/${scheme}`,
    sources: {
      base: { ...tiles("tiles"), maxzoom: BASE_MAX_ZOOM, attribution: CREDITS },
      streets: { ...tiles("streets", `?v=${addressVersion}`), ...STREET_ZOOMS },
    },
    layers: [
      ...ground(colors),
      ...streets(colors),
      ...highways(colors, FADES_CLOSE_UP),
      ...houses(colors),
      streetNames(colors),
      ...labels(colors),
    ],
  };
}
