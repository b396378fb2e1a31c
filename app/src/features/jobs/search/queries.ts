import { ageAt } from "@local-job-map/core/rules/age";
import { MINUTE, SECOND } from "@local-job-map/core/rules/calendar";
import type { Bbox } from "@local-job-map/core/rules/distance";
import type { Filters, Sort } from "@local-job-map/core/rules/filters";
import { useEffect, useMemo } from "react";
import { useOnline } from "../../../api/connectivity";
import { usePages, useRead } from "../../../api/reads";
import { useUser } from "../../../api/user";
import type { Viewport } from "../../../ui/map/props";
import { markersOffline, matchOffline, rowsOffline } from "./offline-search";
import { useHome, useTravelMode } from "./preferences";

/** These answers aren't stored: offline, the kept jobs stand in for all of them. */
const LIVE = { keep: false, keepPrevious: true };

/** The nearest jobs of the radius. They are fetched only when `wanted`, and read from the store otherwise. */
export const useKeptJobs = (wanted = false) =>
  useRead("postings.nearest", {}, { enabled: wanted, staleTime: 5 * MINUTE }).data;

/** The kept jobs that match, while there is no connection. */
function useOfflineMatches(filters: Filters) {
  const [online, kept, home, { birthDate }] = [useOnline(), useKeptJobs(), useHome(), useUser()];
  return useMemo(() => {
    if (online || !kept || !home || !birthDate) return undefined;
    return matchOffline(kept.items, filters, home, ageAt(birthDate, Date.now()), Date.now());
  }, [online, kept, home, birthDate, filters]);
}

/** The server answers a slow commute by formula, and has the exact answer a moment later. */
function useAskAgain(
  pending: boolean | undefined,
  { refetch, dataUpdatedAt }: { refetch(): unknown; dataUpdatedAt: number },
) {
  useEffect(() => {
    const timer = pending && dataUpdatedAt ? setTimeout(refetch, SECOND) : undefined;
    return () => clearTimeout(timer);
  }, [pending, refetch, dataUpdatedAt]);
}

export function useMarkers(filters: Filters, viewport: Viewport | undefined) {
  const offline = useOfflineMatches(filters);
  const { bbox = [0, 0, 0, 0], ...screen } = viewport ?? { width: 0, height: 0 };
  const query = useRead(
    "postings.inBox",
    { bbox, screen, filters },
    { ...LIVE, enabled: viewport !== undefined && !offline },
  );
  useAskAgain(query.data?.pending, query);
  const kept = useMemo(() => offline && viewport && markersOffline(offline, viewport), [offline, viewport]);
  return { markers: kept ?? query.data, query };
}

export function useJobRows(filters: Filters, { sort = "distance", bbox }: { sort?: Sort; bbox?: Bbox } = {}) {
  const [mode] = useTravelMode();
  const offline = useOfflineMatches(filters);
  const query = usePages(
    "postings.list",
    { filters, sort, mode, bbox },
    { ...LIVE, keepPrevious: !bbox, enabled: !offline },
  );
  useAskAgain(query.data?.pages[0]?.pending, query);
  const kept = useMemo(() => offline && rowsOffline(offline, { sort, mode, bbox }), [offline, sort, mode, bbox]);
  return { rows: kept ?? query.items, query: kept ? undefined : query };
}

/** How many jobs of the whole radius match. */
export function useJobCount(filters: Filters) {
  const offline = useOfflineMatches(filters);
  const query = useRead("postings.list", { filters }, { ...LIVE, enabled: !offline });
  useAskAgain(query.data?.pending, query);
  const approximate = filters.commute !== undefined && (offline !== undefined || query.data?.approximate === true);
  return { count: offline?.length ?? query.data?.total, approximate, query: offline ? undefined : query };
}

export function useReach({ commute }: Filters) {
  const query = useRead("postings.reach", commute ?? { mode: "drive", maxMinutes: 1 }, {
    keepPrevious: true,
    enabled: commute !== undefined,
  });
  useAskAgain(query.data?.pending, query);
  return commute && query.data?.area;
}
