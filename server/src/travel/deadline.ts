import type { Logger } from "pino";
import { fault } from "./fault";

const DEADLINE_MS = 500;
const WARNING_INTERVAL_MS = 10_000;

export type Outcome<T> = { value: T } | { value?: undefined; missed: "late" | "failed" };

/** Waits for routing work, half a second at most unless told to `wait`. Late work goes on, to fill its cache. */
export type InTime = <T>(work: Promise<T>, wait?: boolean) => Promise<Outcome<T>>;

export function createDeadline(log: Pick<Logger, "warn">, now: () => number): InTime {
  let quietUntil = 0;

  function failed(error: unknown): Outcome<never> {
    if (now() >= quietUntil) {
      quietUntil = now() + WARNING_INTERVAL_MS;
      log.warn(fault(error), "Routing failed; travel times are approximate until it recovers");
    }
    return { missed: "failed" };
  }

  return (work, wait) =>
    new Promise((resolve) => {
      const timer = wait ? undefined : setTimeout(resolve, DEADLINE_MS, { missed: "late" } as const);
      work
        .then((value) => resolve({ value }))
        .catch((error) => resolve(failed(error)))
        .finally(() => clearTimeout(timer));
    });
}
