import { boxAround, milesBetween, type Point } from "@local-job-map/core/rules/distance";
import { type Commute, formulaMinutes, formulaReachMiles, type StreetMode } from "@local-job-map/core/rules/travel";
import type { TravelTimeProvider } from "./provider";
import type { Line, Minutes, Reach } from "./travel";

const CIRCLE_SIDES = 48;

function circle(center: Point, miles: number): Line {
  const [, , east, north] = boxAround(center, miles);
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, corner) => {
    const angle = ((corner % CIRCLE_SIDES) / CIRCLE_SIDES) * 2 * Math.PI;
    const lng = center.lng + (east - center.lng) * Math.cos(angle);
    const lat = center.lat + (north - center.lat) * Math.sin(angle);
    return [Number(lng.toFixed(5)), Number(lat.toFixed(5))];
  });
}

export const formulaLeg = (from: Point, to: Point, mode: StreetMode): Minutes => ({
  minutes: formulaMinutes(mode, milesBetween(from, to)),
  approximate: true,
});

export function formulaReach(home: Point, commute: Commute): Reach {
  const maxMiles = formulaReachMiles(commute);
  return { maxMiles, area: [[circle(home, maxMiles)]], approximate: true };
}

/** Straight-line distance at fixed average speeds. */
export const formulaProvider: TravelTimeProvider = {
  id: () => "formula",
  leg: async (from, to, mode) => formulaLeg(from, to, mode),
  minutes: async (from, to, mode) => to.map((point) => formulaLeg(from, point, mode)),
  area: async (from, mode, maxMinutes) => formulaReach(from, { mode, maxMinutes }),
  close: async () => {},
};
