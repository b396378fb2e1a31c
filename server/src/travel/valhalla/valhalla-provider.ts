import { METERS_PER_MILE, milesBetween, type Point } from "@local-job-map/core/rules/distance";
import { formulaReachMiles, wholeMinutes } from "@local-job-map/core/rules/travel";
import PQueue from "p-queue";
import { formulaLeg, formulaReach } from "../formula-provider";
import type { Lane, TravelTimeProvider } from "../provider";
import type { Minutes } from "../travel";
import type { Engine } from "./engine";
import { SNAP_METERS } from "./places";
import { findDurations, findOutline, findRoute } from "./requests";

/** In each lane. Past it, a request fails at once and the formula answers. */
export const MAX_WAITING = 64;
/** The widest search radius. A saved job can be farther, and walking there would tie up the engine. */
const MAX_ROUTED_MILES = 50;
/** The outline is traced on a grid and smoothed, so a job that fits can lie a little outside it. */
const OUTLINE_SLACK = { factor: 1.1, miles: (2 * SNAP_METERS) / METERS_PER_MILE };

const routable = (from: Point, to: Point): boolean => milesBetween(from, to) <= MAX_ROUTED_MILES;
const onStreets = (seconds: number): Minutes => ({ minutes: wholeMinutes(seconds / 60), approximate: false });

export function valhallaProvider(engine: Engine): TravelTimeProvider {
  const { concurrency } = engine;
  const newQueue = () => new PQueue({ concurrency });
  const queues = { quick: newQueue(), bulk: newQueue() };
  let closed = false;

  async function enqueue<T>(queue: PQueue, work: () => Promise<T>): Promise<T> {
    if (queue.size >= MAX_WAITING) throw new Error("Too many routing requests are waiting");
    const run = () => (closed ? Promise.reject(new Error("Routing has stopped")) : work());
    return queue.add(run, { throwOnTimeout: true });
  }

  function askIn(lane: Lane): Engine["ask"] {
    return (action, request) => enqueue(queues[lane], () => engine.ask(action, request));
  }

  return {
    id: () => `valhalla:${engine.networkId()}`,

    async leg(from, to, mode) {
      const route = routable(from, to) ? await findRoute(askIn("quick"), from, to, mode) : null;
      return route ? { ...onStreets(route.seconds), line: route.line } : formulaLeg(from, to, mode);
    },

    async minutes(from, to, mode, lane) {
      const near = to.filter((point) => routable(from, point));
      const durations = await findDurations(askIn(lane), from, near, mode);
      return to.map((point) => {
        const seconds = durations.get(point);
        return seconds === undefined ? formulaLeg(from, point, mode) : onStreets(seconds);
      });
    },

    async area(from, mode, maxMinutes) {
      // Up to half a minute over still rounds to the limit.
      const area = await findOutline(askIn("bulk"), from, mode, maxMinutes + 0.5);
      if (!area) return formulaReach(from, { mode, maxMinutes });
      const farthest = area.flat(2).reduce((miles, [lng, lat]) => Math.max(miles, milesBetween(from, { lat, lng })), 0);
      // Jobs off the network are judged by the formula, so its circle is inside the bound too.
      const maxMiles = Math.max(
        farthest * OUTLINE_SLACK.factor + OUTLINE_SLACK.miles,
        formulaReachMiles({ mode, maxMinutes }),
      );
      return { maxMiles, area, approximate: false };
    },

    async close() {
      closed = true;
      engine.close?.();
      await Promise.all(Object.values(queues).map((queue) => queue.onIdle()));
    },
  };
}
