import type { Map as MapLibre, MapMouseEvent } from "maplibre-gl";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import type { JobMapProps } from "../props";
import { Credits, ZoomButtons } from "./controls";
import { createMap } from "./engine";
import { MarkerLayer } from "./marker-layer";
import { MovablePin } from "./movable-pin";
import { useCamera } from "./use-camera";
import { useStyle } from "./use-style";

export function BrowserMap({ onFail, ...props }: JobMapProps & { onFail(): void }) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();

  const open = useEffectEvent((element: HTMLElement) => {
    try {
      return createMap(element, props);
    } catch {
      onFail();
    }
  });
  useLayoutEffect(() => {
    const opened = container.current ? open(container.current) : undefined;
    setMap(opened);
    return () => opened?.remove();
  }, []);

  return (
    <>
      {/* `clip`, unlike `hidden`, can't be scrolled by the focus landing on a marker at the edge. */}
      <div ref={container} style={{ position: "absolute", inset: 0, overflow: "clip", isolation: "isolate" }} />
      {map && <OnMap map={map} {...props} />}
    </>
  );
}

function OnMap({ map, ...props }: JobMapProps & { map: MapLibre }) {
  const { label, inset, interactive = true, movablePin, onPressMap } = props;
  useCamera(map, props);
  useStyle(map, props);

  useEffect(() => {
    const canvas = map.getCanvas();
    canvas.setAttribute("role", interactive ? "application" : "img");
    canvas.setAttribute("aria-label", label);
  }, [map, label, interactive]);

  const press = useEffectEvent(({ originalEvent, lngLat: { lat, lng } }: MapMouseEvent) => {
    if (originalEvent.target !== map.getCanvas()) return;
    movablePin?.onMove({ lat, lng });
    onPressMap?.();
  });
  useEffect(() => map.on("click", (event) => press(event)).unsubscribe, [map]);

  return (
    <>
      <MarkerLayer map={map} {...props} />
      {movablePin && <MovablePin map={map} {...movablePin} />}
      {interactive && <ZoomButtons map={map} bottom={inset?.bottom} />}
      <Credits map={map} bottom={inset?.bottom} />
    </>
  );
}
