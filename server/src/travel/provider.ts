import type { Point } from "@local-job-map/core/rules/distance";
import type { StreetMode } from "@local-job-map/core/rules/travel";
import type { Line, Minutes, Reach } from "./travel";

export interface Leg extends Minutes {
  /** Absent when the minutes are approximate. */
  line?: Line;
}

/** `bulk` work may take seconds, and never holds up `quick` work. */
export type Lane = "quick" | "bulk";

/** A source of travel times. It answers for any place, by the formula where it knows no streets, and rejects on a fault. */
export interface TravelTimeProvider {
  /** Changes whenever the answers may, which ends everything cached. */
  id(): string;
  leg(from: Point, to: Point, mode: StreetMode): Promise<Leg>;
  /** In the order of `to`. */
  minutes(from: Point, to: Point[], mode: StreetMode, lane: Lane): Promise<Minutes[]>;
  /** When approximate, the bound is the whole answer; otherwise `minutes` decides inside it. */
  area(from: Point, mode: StreetMode, maxMinutes: number): Promise<Omit<Reach, "includes" | "pending">>;
  close(): Promise<void>;
}
