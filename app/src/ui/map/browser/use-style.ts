import type { FeatureCollection } from "geojson";
import type { GeoJSONSource, LayerSpecification, Map as MapLibre, StyleSpecification } from "maplibre-gl";
import { useEffect, useEffectEvent, useState } from "react";
import { useTheme } from "../../theme";
import type { Colors } from "../../tokens";
import type { JobMapProps } from "../props";
import { NO_BASEMAP, shapePaints, useShapes } from "../shapes";

const SHAPES = "job-map-shapes";

function withShapes(style: StyleSpecification, data: FeatureCollection, colors: Colors): StyleSpecification {
  const { fills, lines } = shapePaints(colors);
  const layers = [
    ...fills.map(({ id, filter, color, opacity }): LayerSpecification => {
      const paint = { "fill-color": color, "fill-opacity": opacity };
      return { id, type: "fill", source: SHAPES, filter, paint };
    }),
    ...lines.map(({ id, filter, color, width }): LayerSpecification => {
      const paint = { "line-color": color, "line-width": width };
      return { id, type: "line", source: SHAPES, filter, paint, layout: { "line-cap": "round", "line-join": "round" } };
    }),
  ];
  return {
    ...style,
    // A style's own camera would move the map.
    center: undefined,
    zoom: undefined,
    sources: { ...style.sources, [SHAPES]: { type: "geojson", data, tolerance: 0 } },
    layers: [...style.layers, ...layers],
  };
}

/** Draws the radius, reach and route at once, and slips the basemap under them if and when it arrives. */
export function useStyle(map: MapLibre, props: JobMapProps): void {
  const { styleUrl } = props;
  const { colors } = useTheme();
  const shapes = useShapes(props);
  const [ready, setReady] = useState(() => map.getStyle() !== undefined);
  const compose = useEffectEvent((style: StyleSpecification) => withShapes(style, shapes, colors));

  useEffect(() => map.on("style.load", () => setReady(true)).unsubscribe, [map]);

  useEffect(() => {
    if (!ready) return;
    function load() {
      map.setStyle(compose(NO_BASEMAP));
      if (styleUrl) map.setStyle(styleUrl, { transformStyle: (_, style) => compose(style) });
    }
    load();
    // MapLibre never asks again for a tile that failed.
    addEventListener("online", load);
    return () => removeEventListener("online", load);
  }, [map, ready, styleUrl]);

  useEffect(() => {
    if (ready) map.getSource<GeoJSONSource>(SHAPES)?.setData(shapes);
  }, [map, ready, shapes]);
}
