import { boxAround, type Point } from "@local-job-map/core/rules/distance";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Banner } from "../../ui/banner";
import { Stack } from "../../ui/layout";
import { JobMap } from "../../ui/map/job-map";
import { useTheme } from "../../ui/theme";
import { sizes } from "../../ui/tokens";
import type { PickedPlace } from "./picked-place";
import { useStrings } from "./strings";
import { useMapStyle } from "./use-map-style";

/** How far around the pin the map first shows: enough to hold the true place. */
const MILES_AROUND = {
  address: 0.3,
  interpolated: 0.3,
  device: 0.3,
  moved: 0.5,
  saved: 0.5,
  street: 1,
  "rough-device": 1.5,
  zip: 2,
  city: 4,
  unplaced: 6,
};
const SURE_WITHIN_MILES = 0.5;

interface PinMapProps {
  place: PickedPlace;
  radiusMiles?: number;
  onMove(point: Point): void;
}

/** Opens close on the pin, and draws back to the whole circle when the radius changes. */
export function PinMap({ place, radiusMiles, onMove }: PinMapProps) {
  const t = useStrings();
  const { colors } = useTheme();
  const height = Math.max(220, Math.min(340, useWindowDimensions().height * 0.36));
  const precision = place.precision ?? "saved";
  const sure = MILES_AROUND[precision] <= SURE_WITHIN_MILES;

  const [view, setView] = useState(() => ({
    radiusMiles,
    fit: boxAround(place, (precision === "saved" && radiusMiles) || MILES_AROUND[precision]),
  }));
  if (radiusMiles && radiusMiles !== view.radiusMiles) setView({ radiusMiles, fit: boxAround(place, radiusMiles) });

  const notes = [
    place.streetNotFound && t("streetNotFound"),
    place.near && t("near", { place: place.near }),
    t(sure ? "check" : "move"),
  ];
  return (
    <Stack gap={8}>
      <Banner
        tone={sure ? "neutral" : "warn"}
        icon={sure ? "map-pin" : undefined}
        title={t(precision)}
        text={notes.filter(Boolean).join(" ")}
      />
      <View
        style={{ height, borderRadius: sizes.corner, borderWidth: 1, borderColor: colors.rule, overflow: "hidden" }}
      >
        <JobMap
          label={t("map")}
          styleUrl={useMapStyle()}
          fit={view.fit}
          radiusMiles={radiusMiles}
          movablePin={{ point: place, description: t("pin"), onMove }}
        />
      </View>
    </Stack>
  );
}
