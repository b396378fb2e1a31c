export const TRAVEL_MODES = ["drive", "bike", "walk", "transit"] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The modes that follow streets. Transit is always estimated from the drive. */
export type StreetMode = Exclude<TravelMode, "transit">;

export interface Commute {
  mode: TravelMode;
  maxMinutes: number;
}

export type TravelTimes = Record<"driveMin" | "bikeMin" | "walkMin" | "transitEstMin", number>;

const MILES_PER_HOUR: Record<StreetMode, number> = { drive: 30, bike: 10, walk: 3 };
const TRANSIT_SLOWDOWN = 1.8;
const TRANSIT_WAIT_MINUTES = 10;

export const wholeMinutes = (minutes: number): number => Math.max(1, Math.round(minutes));

export const transitMinutes = (driveMin: number): number =>
  Math.round(driveMin * TRANSIT_SLOWDOWN + TRANSIT_WAIT_MINUTES);

/** Minutes over a straight line at the mode's average speed. */
export function formulaMinutes(mode: TravelMode, miles: number): number {
  if (mode === "transit") return transitMinutes(formulaMinutes("drive", miles));
  return wholeMinutes((miles / MILES_PER_HOUR[mode]) * 60);
}

export const formulaTimes = (miles: number): TravelTimes => ({
  driveMin: formulaMinutes("drive", miles),
  bikeMin: formulaMinutes("bike", miles),
  walkMin: formulaMinutes("walk", miles),
  transitEstMin: formulaMinutes("transit", miles),
});

/** The same limit on streets: for transit, the longest drive whose estimate fits, which may be none (0). */
export function streetLimit({ mode, maxMinutes }: Commute): { mode: StreetMode; maxMinutes: number } {
  if (mode !== "transit") return { mode, maxMinutes };
  const longestDrive = Math.ceil((maxMinutes + 0.5 - TRANSIT_WAIT_MINUTES) / TRANSIT_SLOWDOWN) - 1;
  return { mode: "drive", maxMinutes: Math.max(0, longestDrive) };
}

/** A job fits a commute by the formula exactly when it is nearer than this. */
export function formulaReachMiles(commute: Commute): number {
  const { mode, maxMinutes } = streetLimit(commute);
  return maxMinutes < 1 ? 0 : ((maxMinutes + 0.5) / 60) * MILES_PER_HOUR[mode];
}
