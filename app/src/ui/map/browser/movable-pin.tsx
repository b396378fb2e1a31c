import { type Map as MapLibre, Marker } from "maplibre-gl";
import { type KeyboardEvent, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { PlacedPin } from "../faces";
import type { JobMapProps } from "../props";

const STEP_PIXELS = 8;
const STEPS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

function createMarker() {
  const element = document.createElement("div");
  Object.assign(element.style, { position: "absolute", top: 0, left: 0, zIndex: 3 });
  // MapLibre makes a marker with no role into a button, and ours is inside it.
  element.setAttribute("role", "none");
  return new Marker({ element, anchor: "bottom", draggable: true });
}

export function MovablePin({
  map,
  point,
  description,
  onMove,
}: NonNullable<JobMapProps["movablePin"]> & { map: MapLibre }) {
  const [marker] = useState(createMarker);

  useEffect(() => {
    marker.setLngLat([point.lng, point.lat]);
  }, [marker, point.lng, point.lat]);

  const drop = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat();
    onMove({ lat, lng });
  });
  useEffect(() => {
    marker.addTo(map).getElement().removeAttribute("aria-label");
    const { unsubscribe } = marker.on("dragend", () => drop());
    return () => {
      unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  function nudge(event: KeyboardEvent) {
    const [right, down] = STEPS[event.key] ?? [];
    if (right === undefined || down === undefined) return;
    // MapLibre would pan, and the page would scroll.
    event.stopPropagation();
    event.preventDefault();
    const { x, y } = map.project(point);
    const pixels = STEP_PIXELS * (event.shiftKey ? 5 : 1);
    const next = map.unproject([x + right * pixels, y + down * pixels]);
    if (!map.getBounds().contains(next)) map.panTo(next);
    onMove({ lat: next.lat, lng: next.lng });
  }

  return createPortal(
    <div
      // biome-ignore lint/a11y/noNoninteractiveTabindex: as an application, a screen reader gives it the arrow keys
      tabIndex={0}
      role="application"
      aria-label={description}
      data-marker="movable"
      onKeyDownCapture={nudge}
      style={{ display: "flex", cursor: "move", outlineOffset: 2, boxShadow: "none" }}
    >
      <PlacedPin />
    </div>,
    marker.getElement(),
  );
}
