import { SECOND } from "@local-job-map/core/rules/calendar";
import type { Point } from "@local-job-map/core/rules/distance";
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Platform } from "react-native";

export type Fix = (Point & { accuracyMeters: number }) | "denied" | "unavailable";

const PATIENCE = 10 * SECOND;

async function position(): Promise<Fix> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? Number.POSITIVE_INFINITY };
}

/** Where the device is, or why that isn't known within ten seconds. */
export async function locate(): Promise<Fix> {
  const asked = requestForegroundPermissionsAsync();
  // On a phone the time starts once the person has answered. A browser gives its answer only with the first fix.
  if (Platform.OS !== "web") await asked.catch(() => {});
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE, "unavailable");
    asked
      .then(({ granted, status }) => (granted ? position() : status === "denied" ? "denied" : "unavailable"))
      .then(resolve, () => resolve("unavailable"))
      .finally(() => clearTimeout(timer));
  });
}
