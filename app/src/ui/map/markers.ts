import type { Point } from "@local-job-map/core/rules/distance";
import type { JobMapProps, MapPin } from "./props";

/** All that decides how a marker looks. */
export interface Face {
  kind: "pin" | "cluster";
  text: string;
  mark?: MapPin["mark"];
  selected: boolean;
}

export interface Marker extends Point, Face {
  id: string;
  description: string;
}

/** A marker's centre stands this many points above its place, so that a pin's pointer touches it. */
export const MARKER_LIFT = 15;

/** At most four characters, and never more than the count: 1,290 is "1.2k". */
function shortCount(count: number): string {
  if (count < 1000) return `${count}`;
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

/** In reading order, from north to south. */
export function markersOf({
  pins = [],
  clusters = [],
  selectedId,
}: Pick<JobMapProps, "pins" | "clusters" | "selectedId">): Marker[] {
  const markers = [
    ...pins.map(({ label, ...pin }) => ({ ...pin, kind: "pin" as const, text: label })),
    ...clusters.map(({ count, ...cluster }) => ({ ...cluster, kind: "cluster" as const, text: shortCount(count) })),
  ];
  return markers.map((marker) => ({ ...marker, selected: marker.id === selectedId })).sort((a, b) => b.lat - a.lat);
}

export const pressMarker = ({ onPressPin, onPressCluster }: JobMapProps, { kind, id }: Pick<Marker, "kind" | "id">) =>
  (kind === "pin" ? onPressPin : onPressCluster)?.(id);
