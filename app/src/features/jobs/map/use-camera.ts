import type { Home } from "@local-job-map/core/contract/home";
import { type Bbox, boxAround } from "@local-job-map/core/rules/distance";
import { useEffect, useMemo, useState } from "react";
import type { Ring } from "../../../ui/map/props";

/** The box that holds these points, a little wider so that none sits on its edge. */
export function boxOf(points: Ring, margin = 0.15): Bbox {
  const [lngs, lats] = [points.map(([lng]) => lng), points.map(([, lat]) => lat)];
  const [west, south, east, north] = [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
  const pad = Math.max((east - west) * margin, (north - south) * margin, 0.0003);
  return [west - pad, south - pad, east + pad, north + pad];
}

/** The map shows all that is being searched, and goes back to that when the search's extent changes. */
export function useCamera({ lat, lng }: Home, miles: number, reach: Ring[][] | undefined) {
  const whole = useMemo((): Bbox => {
    const circle = boxAround({ lat, lng }, miles);
    const outline = reach?.flatMap(([outer = []]) => outer) ?? [];
    if (outline.length === 0) return circle;
    const [west, south, east, north] = boxOf(outline, 0.02);
    return [
      Math.max(west, circle[0]),
      Math.max(south, circle[1]),
      Math.min(east, circle[2]),
      Math.min(north, circle[3]),
    ];
  }, [lat, lng, miles, reach]);

  const [fit, setFit] = useState(whole);
  useEffect(() => setFit(whole), [whole]);
  return {
    fit,
    showWhole: () => setFit([...whole]),
    zoomTo: ([west, south, east, north]: Bbox) =>
      setFit(
        boxOf([
          [west, south],
          [east, north],
        ]),
      ),
  };
}
