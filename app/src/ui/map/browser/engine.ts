import { Map as MapLibre } from "maplibre-gl";
import { fitPadding, ZOOMS } from "../camera";
import type { JobMapProps } from "../props";
import { NO_BASEMAP } from "../shapes";

/** Throws where the browser has no WebGL. */
export function createMap(container: HTMLElement, { fit, inset, interactive = true, movablePin }: JobMapProps) {
  const map = new MapLibre({
    container,
    style: NO_BASEMAP,
    bounds: fit,
    fitBoundsOptions: { padding: fitPadding(inset) },
    minZoom: ZOOMS.min,
    maxZoom: ZOOMS.max,
    interactive,
    // A map for placing a pin sits in a form, which the wheel should go on scrolling.
    scrollZoom: !movablePin,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    attributionControl: false,
    // Beyond two, a phone's GPU does over twice the work for nothing that shows.
    pixelRatio: Math.min(devicePixelRatio, 2),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that fails leaves a blank square, which is all that there is to say. Unheard, each would reach the console.
  map.on("error", () => {});
  // All that we use of MapLibre's 70 KB style sheet.
  map.getCanvas().style.position = "absolute";
  if (interactive) Object.assign(map.getCanvasContainer().style, { touchAction: "none", cursor: "grab" });
  // Browser tests ask the engine what it has drawn.
  Object.assign(container, { map });
  return map;
}
