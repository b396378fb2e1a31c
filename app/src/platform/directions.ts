import type { Point } from "@local-job-map/core/rules/distance";
import type { TravelMode } from "@local-job-map/core/rules/travel";
import { Linking, Platform } from "react-native";

const GOOGLE_MODES: Record<TravelMode, string> = {
  drive: "driving",
  bike: "bicycling",
  walk: "walking",
  transit: "transit",
};
/** Apple's links have no flag for cycling. */
const APPLE_MODES: Record<TravelMode, string> = {
  drive: "&dirflg=d",
  bike: "",
  walk: "&dirflg=w",
  transit: "&dirflg=r",
};

/** The link holds only the destination; the maps app finds the start for itself. */
export function openDirections({ lat, lng }: Point, mode: TravelMode): Promise<void> {
  return Linking.openURL(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lng}${APPLE_MODES[mode]}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=${GOOGLE_MODES[mode]}`,
  );
}
