import { MapView, PointAnnotation, setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import type { Feature, Point } from "geojson";
import { useState } from "react";
import { View } from "react-native";
import { useTheme } from "../theme";
import { PlacedPin } from "./faces";
import { FitCamera } from "./phone/fit-camera";
import { MarkerLayers } from "./phone/marker-layers";
import { ShapeLayers } from "./phone/shape-layers";
import { useBasemap } from "./phone/use-basemap";
import { type Size, useViewportEvents } from "./phone/use-viewport-events";
import type { JobMapProps } from "./props";

let started: Promise<void> | undefined;

/** Android's SDK needs its token before any other call, whatever the style. */
async function startMapbox() {
  await setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null);
  setTelemetryEnabled(false);
}

/** Fills its parent. */
export function JobMap(props: JobMapProps) {
  const { label, interactive = true } = props;
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      aria-label={label}
      onLayout={async ({ nativeEvent: { layout } }) => {
        started ??= startMapbox();
        await started;
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
      style={{ flex: 1, backgroundColor: colors.sunken, pointerEvents: interactive ? "auto" : "none" }}
    >
      {size && <PhoneMap size={size} {...props} />}
    </View>
  );
}

function PhoneMap({ size, ...props }: JobMapProps & { size: Size }) {
  const { fit, inset, styleUrl, movablePin, onPressMap, onViewport } = props;
  const { basemap, loaded, events } = useBasemap(styleUrl);
  const bottom = (inset?.bottom ?? 0) + 8;

  function movePin({ geometry }: Feature<Point>) {
    const [lng, lat] = geometry.coordinates;
    if (lng !== undefined && lat !== undefined) movablePin?.onMove({ lat, lng });
  }

  return (
    <MapView
      style={{ flex: 1 }}
      {...basemap}
      {...events}
      {...useViewportEvents(size, onViewport)}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 8, bottom }}
      attributionPosition={{ right: 8, bottom }}
      // On Android, a texture can be clipped by a scrolling form, and a drag then moves the map and not the form.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onPress={(tapped) => {
        movePin(tapped);
        onPressMap?.();
      }}
    >
      <FitCamera fit={fit} inset={inset} size={size} />
      {loaded && <ShapeLayers {...props} />}
      {loaded && <MarkerLayers {...props} />}
      {loaded && movablePin && (
        <PointAnnotation
          id="movable-pin"
          title={movablePin.description}
          coordinate={[movablePin.point.lng, movablePin.point.lat]}
          anchor={{ x: 0.5, y: 1 }}
          draggable
          onDragEnd={movePin}
        >
          <View collapsable={false}>
            <PlacedPin />
          </View>
        </PointAnnotation>
      )}
    </MapView>
  );
}
