/** Named as in Valhalla's HTTP API. */
export type Action = "route" | "locate" | "sources_to_targets" | "isochrone";

/** Valhalla, in this process or behind a URL. Both take the same requests. */
export interface Engine {
  /** Names the road network's present edition. */
  networkId(): string;
  /** Requests that may run at once in each lane. */
  concurrency: number;
  /** Rejects with `NoRoute` when the network can't join the places. */
  ask(action: Action, request: object): Promise<unknown>;
  close?(): void;
}

export class NoRoute extends Error {}

/** Too far apart, in unconnected regions, no road nearby, no path. */
const NO_ROUTE_CODES: unknown[] = [154, 170, 171, 442];

export const meansNoRoute = (valhallaCode: unknown): boolean => NO_ROUTE_CODES.includes(valhallaCode);

export const INSTALL_ENGINE =
  "Run `npm install @valhallajs/valhallajs@3.9.2` where local-job-map is installed (Linux, or macOS on Apple silicon), or set VALHALLA_URL.";
