import type { Map as MapLibre } from "maplibre-gl";
import { useEffect, useEffectEvent, useRef } from "react";
import { fitPadding, MOVE_MILLISECONDS } from "../camera";
import type { JobMapProps } from "../props";

/** Holds the camera on `fit` until a person moves it, and reports where it rests. MapLibre heeds reduced motion. */
export function useCamera(map: MapLibre, { fit, inset, onViewport }: JobMapProps): void {
  const following = useRef(true);

  const show = useEffectEvent((box: JobMapProps["fit"], duration: number) => {
    map.fitBounds(box, { padding: fitPadding(inset), duration, linear: true });
  });
  const shown = useRef(fit);
  useEffect(() => {
    if (shown.current === fit) return;
    shown.current = fit;
    following.current = true;
    show(fit, MOVE_MILLISECONDS);
  }, [fit]);

  const report = useEffectEvent(() => {
    const { clientWidth: width, clientHeight: height } = map.getContainer();
    // A map on a hidden screen has no size.
    if (!width || !height) return;
    const bounds = map.getBounds();
    onViewport?.({ bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()], width, height });
  });
  useEffect(() => {
    report();
    const subscriptions = [
      map.on("moveend", () => report()),
      map.on("movestart", ({ originalEvent }) => {
        if (originalEvent) following.current = false;
      }),
      map.on("resize", () => following.current && show(shown.current, 0)),
    ];
    return () => {
      for (const { unsubscribe } of subscriptions) unsubscribe();
    };
  }, [map]);
}
