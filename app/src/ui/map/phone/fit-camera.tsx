import { Camera } from "@rnmapbox/maps";
import { type ComponentRef, useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "../../theme";
import { fitPadding, MOVE_MILLISECONDS, ZOOMS } from "../camera";
import type { JobMapProps } from "../props";
import type { Size } from "./use-viewport-events";

type FitProps = Pick<JobMapProps, "fit" | "inset"> & { size: Size };

/** Grows the box in place of padding the camera, so that the bounds which Mapbox reports are always the whole map's. */
function boundsOf({ fit: [west, south, east, north], inset, size }: FitProps) {
  const { top, bottom, left, right } = fitPadding(inset);
  const lngPerPoint = (east - west) / Math.max(size.width - left - right, 1);
  const latPerPoint = (north - south) / Math.max(size.height - top - bottom, size.height / 4);
  return {
    sw: [west - left * lngPerPoint, south - bottom * latPerPoint],
    ne: [east + right * lngPerPoint, north + top * latPerPoint],
  };
}

export function FitCamera(props: FitProps) {
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const still = useReducedMotion();
  const [first] = useState(() => ({ bounds: boundsOf(props) }));
  const shown = useRef(props.fit);

  const move = useEffectEvent(() => {
    const animationDuration = still ? 0 : MOVE_MILLISECONDS;
    camera.current?.setCamera({ bounds: boundsOf(props), animationMode: "easeTo", animationDuration });
  });
  useEffect(() => {
    if (shown.current !== props.fit) move();
    shown.current = props.fit;
  }, [props.fit]);

  return <Camera ref={camera} defaultSettings={first} minZoomLevel={ZOOMS.min} maxZoomLevel={ZOOMS.max} />;
}
