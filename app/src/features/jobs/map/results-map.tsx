import type { Home } from "@local-job-map/core/contract/home";
import { type Bbox, metersBetween } from "@local-job-map/core/rules/distance";
import { useState } from "react";
import { useGo } from "../../../navigation/routes";
import { Button } from "../../../ui/button";
import { IconButton } from "../../../ui/icon-button";
import { JobMap } from "../../../ui/map/job-map";
import { MapOverlay } from "../../../ui/map/overlay";
import type { Viewport } from "../../../ui/map/props";
import { useWide } from "../../../ui/theme";
import { KeepThreadsOffline } from "../../applications/keep-offline";
import { useMapStyle } from "../../place/use-map-style";
import { useSavedJobs } from "../../saved/queries";
import { SearchBar } from "../filters/search-bar";
import { ResultCount } from "../result-count";
import { useFilters, useRecordVisit } from "../search/preferences";
import { useJobCount, useKeptJobs, useMarkers, useReach } from "../search/queries";
import { useStrings } from "../strings";
import { FailurePanel, NoMatchPanel, OutsidePanel } from "./panels";
import { JobCard, JobsHere, type Selection } from "./selection";
import { useCamera } from "./use-camera";
import { useMapMarkers } from "./use-map-markers";

/** Zooming in wouldn't part jobs that are this close. */
const SAME_PLACE_METERS = 120;

const isOnePlace = ([west, south, east, north]: Bbox) =>
  metersBetween({ lat: south, lng: west }, { lat: north, lng: east }) < SAME_PLACE_METERS;

export function ResultsMap({ home }: { home: Home }) {
  const t = useStrings();
  const go = useGo();
  const wide = useWide();
  const [filters] = useFilters();
  const [viewport, setViewport] = useState<Viewport>();
  const [selected, setSelected] = useState<Selection & { filters: unknown }>();
  const [showAnyway, setShowAnyway] = useState(false);
  const { markers, query } = useMarkers(filters, viewport);
  const { pins, clusters } = useMapMarkers(markers);
  const { count, query: counting } = useJobCount(filters);
  const reach = useReach(filters);
  const radiusMiles = filters.maxMiles ?? home.radiusMiles;
  const camera = useCamera(home, radiusMiles, reach);
  useRecordVisit(query.dataUpdatedAt);

  const selection = selected?.filters === filters ? selected : undefined;
  const deselect = () => setSelected(undefined);
  function pressPin(id: string) {
    const pin = pins.find((candidate) => candidate.id === id);
    if (pin) setSelected({ id, count: 1, bbox: [pin.lng, pin.lat, pin.lng, pin.lat], filters });
  }
  function pressCluster(id: string) {
    const cluster = clusters.find((candidate) => candidate.id === id);
    if (cluster && isOnePlace(cluster.bbox)) return setSelected({ ...cluster, filters });
    deselect();
    if (cluster) camera.zoomTo(cluster.bbox);
  }

  const outside = !home.inServiceArea && !showAnyway;
  const failure = counting?.error ?? (markers ? undefined : query.error);
  function panel() {
    if (outside) return <OutsidePanel count={count} onShow={() => setShowAnyway(true)} />;
    if (selection?.count === 1) return <JobCard selection={selection} onClose={deselect} />;
    if (failure)
      return (
        <FailurePanel message={failure.message} onRetry={() => Promise.all([query.refetch(), counting?.refetch()])} />
      );
    if (count === 0) return <NoMatchPanel />;
    if (wide) return undefined;
    return (
      <ResultCount>
        <Button compact icon="list" label={t("list")} onPress={() => go.to("JobList")} />
      </ResultCount>
    );
  }

  const styleUrl = useMapStyle();
  return (
    <MapOverlay
      top={!wide && <SearchBar floating />}
      tool={<IconButton variant="floating" icon="locate-fixed" label={t("recenter")} onPress={camera.showWhole} />}
      panel={panel()}
      panelKey={selection?.id}
    >
      {(inset) => (
        <>
          <JobMap
            label={t("mapLabel")}
            {...{ styleUrl, inset, home, radiusMiles, reach, ...(!outside && { pins, clusters }) }}
            fit={camera.fit}
            selectedId={selection?.id}
            onViewport={setViewport}
            onPressPin={pressPin}
            onPressCluster={pressCluster}
            onPressMap={deselect}
          />
          {selection && selection.count > 1 && <JobsHere selection={selection} onClose={deselect} />}
          {markers && <KeepForOffline />}
        </>
      )}
    </MapOverlay>
  );
}

/** Fetches what the app needs with no connection. It is mounted after the first pins, so as not to slow them. */
function KeepForOffline() {
  useKeptJobs(true);
  useSavedJobs();
  return <KeepThreadsOffline />;
}
