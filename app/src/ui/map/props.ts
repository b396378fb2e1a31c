import type { Bbox, Point } from "@local-job-map/core/rules/distance";

export interface MapPin extends Point {
  id: string;
  /** Pay, such as "$21/hr". */
  label: string;
  /** What a screen reader says. */
  description: string;
  mark?: "saved" | "applied" | "new";
}

export interface MapCluster extends Point {
  id: string;
  count: number;
  description: string;
}

export interface Viewport {
  bbox: Bbox;
  /** In points. */
  width: number;
  height: number;
}

export type Ring = [lng: number, lat: number][];

/** What the web map and the phone map both take. Neither reads any other state. */
export interface JobMapProps {
  /** Names the map for a screen reader. */
  label: string;
  /** Until it is known, the pins and shapes are drawn on a blank ground. */
  styleUrl: string | undefined;
  /** The camera moves to fit this box whenever it is a new array. */
  fit: Bbox;
  /** Points of the map that something covers; `fit` and the credits keep clear of them. */
  inset?: { top?: number; bottom?: number };
  /** False makes a still picture, which doesn't trap scrolling. */
  interactive?: boolean;
  home?: Point;
  /** A circle around the home, or around the movable pin. */
  radiusMiles?: number;
  /** Polygons of the reachable area. */
  reach?: Ring[][];
  route?: Ring;
  pins?: MapPin[];
  clusters?: MapCluster[];
  selectedId?: string;
  /** A pin that a person places: by dragging it, tapping the map or with the arrow keys. */
  movablePin?: { point: Point; description: string; onMove(point: Point): void };
  onPressPin?(id: string): void;
  onPressCluster?(id: string): void;
  onPressMap?(): void;
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onViewport?(viewport: Viewport): void;
}
