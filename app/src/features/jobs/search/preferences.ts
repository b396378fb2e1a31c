import { MINUTE } from "@local-job-map/core/rules/calendar";
import type { Filters } from "@local-job-map/core/rules/filters";
import type { TravelMode } from "@local-job-map/core/rules/travel";
import { useEffect, useMemo } from "react";
import { useRead } from "../../../api/reads";
import { useStoredState } from "../../../api/stored-state";
import type { IconName } from "../../../ui/icon";

export const MODE_ICONS: Record<TravelMode, IconName> = {
  drive: "car",
  bike: "bike",
  walk: "footprints",
  transit: "bus",
};

const NO_FILTERS: Filters = {};
/** A pause this long makes the next look a new visit. */
const BETWEEN_VISITS = 30 * MINUTE;

export const useHome = () => useRead("home.get", {}).data?.home ?? undefined;

export const useTravelMode = () => useStoredState<TravelMode>("travel-mode", "drive");

/** Without what narrows nothing, so that equal searches share a cached answer. */
export function tidy(filters: Filters, radiusMiles = Number.POSITIVE_INFINITY): Filters {
  const narrows = ([key, value]: [string, unknown]) =>
    key === "maxMiles" ? Number(value) < radiusMiles : Array.isArray(value) ? value.length > 0 : Boolean(value);
  return Object.fromEntries(Object.entries(filters).filter(narrows));
}

export function useFilters() {
  const [stored, setFilters] = useStoredState("filters", NO_FILTERS);
  const radiusMiles = useHome()?.radiusMiles;
  return [useMemo(() => tidy(stored, radiusMiles), [stored, radiusMiles]), setFilters] as const;
}

const useVisits = () => useStoredState<{ previous?: number; latest?: number }>("visits", {});

/** Jobs that went live after this are marked as new. Nothing is, on a first visit. */
export const useLastVisit = (): number => useVisits()[0].previous ?? Number.POSITIVE_INFINITY;

/** Counts each answer that the map shows as a look at it. */
export function useRecordVisit(answeredAt: number): void {
  const [{ previous, latest }, setVisits] = useVisits();
  useEffect(() => {
    if (answeredAt === 0 || answeredAt - (latest ?? 0) < MINUTE) return;
    setVisits({ previous: latest && answeredAt - latest > BETWEEN_VISITS ? latest : previous, latest: answeredAt });
  }, [answeredAt, previous, latest, setVisits]);
}
