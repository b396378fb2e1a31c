import { basename } from "node:path";
import { engineConfig } from "./config";
import { type Engine, meansNoRoute, NoRoute } from "./engine";

/** Valhalla inside this process, on the network in `tileDir`. Its work runs on libuv's threads. */
export async function loadEngine(tileDir: string): Promise<Engine> {
  const { Actor } = await import("@valhallajs/valhallajs");
  const actor = new Actor(engineConfig(tileDir));
  const networkId = basename(tileDir);

  return {
    networkId: () => networkId,
    // With three lanes, one of libuv's four threads is always left to password hashing and files.
    concurrency: 1,
    async ask(action, request) {
      try {
        return await actor[action === "sources_to_targets" ? "matrix" : action](request);
      } catch (error) {
        throw error instanceof Error && "code" in error && meansNoRoute(error.code) ? new NoRoute() : error;
      }
    },
  };
}
