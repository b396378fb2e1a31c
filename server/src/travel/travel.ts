import type { Point } from "@local-job-map/core/rules/distance";
import type { Commute, TravelMode, TravelTimes } from "@local-job-map/core/rules/travel";

export type Line = [lng: number, lat: number][];

/** An outer ring, then its holes. */
export type Polygon = Line[];

interface Approximate {
  /** True when the figure comes from straight-line distance, not from streets. */
  approximate: boolean;
}

export interface Trip {
  seekerId: string;
  home: Point & { version: number };
  posting: Point & { id: string };
}

export interface Minutes extends Approximate {
  minutes: number;
}

/** Which jobs fit a commute. */
export interface Reach extends Approximate {
  /** No job fits unless it is nearer than this in a straight line. */
  maxMiles: number;
  /** Decides among the jobs within `maxMiles`, quickly. Absent when all of them fit. */
  includes?(lat: number, lng: number): boolean;
  /** A guide to draw; `includes` decides. */
  area: Polygon[];
  /** The formula is standing in while streets are worked out: asking again soon gives the exact answer. */
  pending?: boolean;
}

export interface LiveJobs {
  /** Changes whenever a job appears or moves. While it stands, `pointsWithin` isn't asked again. */
  revision: number;
  /** Of every live job, whatever the filters. Repeats are fine. */
  pointsWithin(center: Point, miles: number): Iterable<Point>;
}

/** Every answer comes within half a second: by the formula, marked approximate, if streets take longer or fail. */
export interface Travel {
  /** Null when even the fallback fails. Call it outside any transaction: it writes the cache. */
  timesFor(trip: Trip): Promise<(TravelTimes & Approximate) | null>;
  /** Null for transit, and where there are no streets to follow. */
  route(home: Point, destination: Point, mode: TravelMode): Promise<Line | null>;
  /** In the order of `destinations`: one page of a list. */
  minutesTo(home: Point, destinations: Point[], mode: TravelMode): Promise<Minutes[]>;
  /** `wait` lifts the deadline, for work that nobody is watching. */
  reach(home: Point, commute: Commute, jobs: LiveJobs, options?: { wait?: boolean }): Promise<Reach>;
  /** Drops queued routing, and resolves once the engine is idle. */
  close(): Promise<void>;
}
