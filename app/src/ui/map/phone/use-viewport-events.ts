import type { MapState } from "@rnmapbox/maps";
import { useEffect, useRef } from "react";
import type { JobMapProps, Viewport } from "../props";

export type Size = Pick<Viewport, "width" | "height">;

const REST_MILLISECONDS = 120;

/** Mapbox is idle only once its tiles have come, and again after each new pin, so rest is timed here and told once. */
export function useViewportEvents({ width, height }: Size, onViewport: JobMapProps["onViewport"]) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const told = useRef("");
  useEffect(() => () => clearTimeout(timer.current), []);

  function tell({ properties: { bounds } }: MapState) {
    const [west = 0, south = 0, east = 0, north = 0] = [...bounds.sw, ...bounds.ne];
    const viewport: Viewport = { bbox: [west, south, east, north], width, height };
    if (told.current === JSON.stringify(viewport)) return;
    told.current = JSON.stringify(viewport);
    onViewport?.(viewport);
  }

  return {
    onMapIdle: tell,
    onCameraChanged(state: MapState) {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => tell(state), REST_MILLISECONDS);
    },
  };
}
