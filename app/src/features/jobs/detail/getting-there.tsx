import type { Home } from "@local-job-map/core/contract/home";
import type { JobDetail } from "@local-job-map/core/contract/jobs";
import { payLabel } from "@local-job-map/core/rules/pay";
import { TRAVEL_MODES, type TravelMode, type TravelTimes } from "@local-job-map/core/rules/travel";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useRead } from "../../../api/reads";
import { useFormat } from "../../../i18n/format";
import { useLanguage } from "../../../i18n/language";
import { openDirections } from "../../../platform/directions";
import { Button } from "../../../ui/button";
import { JobMap } from "../../../ui/map/job-map";
import { Section } from "../../../ui/section";
import { Text } from "../../../ui/text";
import { Tiles } from "../../../ui/tiles";
import { useMapStyle } from "../../place/use-map-style";
import { boxOf } from "../map/use-camera";
import { MODE_ICONS, useHome, useTravelMode } from "../search/preferences";
import { useStrings } from "../strings";

const MINUTES_BY: Record<TravelMode, keyof TravelTimes> = {
  drive: "driveMin",
  bike: "bikeMin",
  walk: "walkMin",
  transit: "transitEstMin",
};
const MAP_HEIGHT = 200;

export function GettingThere({ job }: { job: JobDetail }) {
  const t = useStrings();
  const format = useFormat();
  const home = useHome();
  const [mode, setMode] = useState(useTravelMode()[0]);
  const { travel, distanceMiles, showFullAddress } = job;
  const note = !showFullAddress
    ? t("areaOnlyText")
    : !travel
      ? t("timesUnavailable")
      : travel.approximate && t("approximateTimes");
  return (
    <Section
      title={t("gettingThere")}
      hint={distanceMiles === null ? undefined : t("fromHome", { miles: format.miles(distanceMiles) })}
      gap={12}
    >
      {travel && (
        <Tiles
          label={t("mode")}
          value={mode}
          onChange={setMode}
          tiles={TRAVEL_MODES.map((value) => ({
            value,
            icon: MODE_ICONS[value],
            figure: t("minutes", { minutes: travel[MINUTES_BY[value]] }),
            label: value === "transit" ? t("transitEstimate", { minutes: travel.transitEstMin }) : t(value),
          }))}
        />
      )}
      {note && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
      {home && <TripMap {...{ job, home, mode }} />}
      {showFullAddress && (
        <Button
          variant="secondary"
          icon="navigation"
          label={t("directions")}
          onPress={() => openDirections(job, mode)}
        />
      )}
    </Section>
  );
}

function TripMap({ job, home, mode }: { job: JobDetail; home: Home; mode: TravelMode }) {
  const t = useStrings();
  const { id, lat, lng, title } = job;
  const route =
    useRead("postings.route", { id, mode }, { keep: false, enabled: job.travel?.approximate === false }).data?.line ??
    undefined;
  const label = payLabel(job, useLanguage());
  const pins = useMemo(() => [{ id, lat, lng, label, description: title }], [id, lat, lng, label, title]);
  const fit = useMemo(
    () => boxOf([[home.lng, home.lat], [lng, lat], ...(route ?? [])], 0.3),
    [home.lng, home.lat, lng, lat, route],
  );
  return (
    <View style={{ height: MAP_HEIGHT }}>
      <JobMap label={t("tripMap")} styleUrl={useMapStyle()} interactive={false} {...{ home, pins, fit, route }} />
    </View>
  );
}
