import type { Point } from "@local-job-map/core/rules/distance";
import { type Map as MapLibre, MercatorCoordinate } from "maplibre-gl";
import { type CSSProperties, type KeyboardEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { sizes } from "../../tokens";
import { HomeDisc, MarkerFace } from "../faces";
import { MARKER_LIFT, markersOf, pressMarker } from "../markers";
import type { JobMapProps } from "../props";
import { useStrings } from "../strings";

const WORLD_PIXELS_AT_ZOOM_0 = 512;
const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

const BARE: CSSProperties = { position: "absolute", display: "flex", padding: 0, border: 0, background: "none" };

/**
 * Markers are real buttons in one layer, placed by their distance from its origin times `--world`, the world's width
 * in pixels. A pan moves only the layer and a zoom changes only that number, however many markers there are.
 */
export function MarkerLayer({ map, ...props }: JobMapProps & { map: MapLibre }) {
  const { pins, clusters, selectedId, home, inset, interactive = true } = props;
  const t = useStrings();
  const layer = useRef<HTMLDivElement>(null);
  const [origin] = useState(() => MercatorCoordinate.fromLngLat(map.getCenter()));
  const markers = useMemo(() => markersOf({ pins, clusters, selectedId }), [pins, clusters, selectedId]);
  const [lastFocused, setLastFocused] = useState<string>();
  const tabStop =
    markers.find(({ id }) => id === lastFocused) ?? markers.find(({ selected }) => selected) ?? markers[0];

  useLayoutEffect(() => {
    function follow() {
      const { x, y } = map.project(origin.toLngLat());
      layer.current?.style.setProperty("transform", `translate(${Math.round(x)}px, ${Math.round(y)}px)`);
      layer.current?.style.setProperty("--world", `${WORLD_PIXELS_AT_ZOOM_0 * 2 ** map.getZoom()}px`);
    }
    follow();
    return map.on("move", follow).unsubscribe;
  }, [map, origin]);

  function placed(point: Point, lift: number): CSSProperties {
    const { x, y } = MercatorCoordinate.fromLngLat(point);
    const along = (distance: number) => `var(--world) * ${distance.toFixed(10)} - 50%`;
    return { ...BARE, transform: `translate(calc(${along(x - origin.x)}), calc(${along(y - origin.y)} - ${lift}px))` };
  }

  function step(event: KeyboardEvent<HTMLElement>) {
    const by = STEPS[event.key];
    if (!by) return;
    // MapLibre would pan.
    event.stopPropagation();
    event.preventDefault();
    const buttons = [...event.currentTarget.querySelectorAll("button")];
    const current = buttons.findIndex((button) => button.matches(":focus"));
    buttons.at((current + by) % buttons.length)?.focus();
  }

  function reveal(point: Point) {
    const { x, y } = map.project(point);
    const { clientWidth, clientHeight } = map.getContainer();
    const covered = y < (inset?.top ?? 0) + MARKER_LIFT || y > clientHeight - (inset?.bottom ?? 0);
    if (covered || x < 0 || x > clientWidth) map.panTo(point);
  }

  return createPortal(
    <div ref={layer} style={{ position: "absolute", willChange: "transform", width: 0 }}>
      <div
        {...(interactive &&
          markers.length > 0 && { role: "toolbar", "aria-label": t("markers"), onKeyDownCapture: step })}
      >
        {markers.map((marker) => {
          const { id, kind, text, mark, selected, description } = marker;
          return (
            <button
              key={`${kind} ${id}`}
              type="button"
              data-marker={kind}
              data-id={id}
              data-mark={mark}
              aria-label={description}
              aria-pressed={interactive ? selected : undefined}
              disabled={!interactive}
              tabIndex={marker === tabStop ? 0 : -1}
              onClick={() => pressMarker(props, marker)}
              onFocus={({ target }) => {
                setLastFocused(id);
                if (target.matches(":focus-visible")) reveal(marker);
              }}
              style={{
                ...placed(marker, MARKER_LIFT),
                width: "max-content",
                borderRadius: sizes.corner,
                cursor: interactive ? "pointer" : undefined,
                zIndex: selected ? 2 : undefined,
                // The page's focus ring is drawn inward, where a marker would cover it.
                outlineOffset: 2,
                boxShadow: "none",
              }}
            >
              <MarkerFace kind={kind} text={text} mark={mark} selected={selected} />
            </button>
          );
        })}
      </div>
      {home && (
        <div role="img" aria-label={t("home")} data-marker="home" style={{ ...placed(home, 0), pointerEvents: "none" }}>
          <HomeDisc />
        </div>
      )}
    </div>,
    map.getCanvasContainer(),
  );
}
