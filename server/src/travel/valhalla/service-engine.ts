import type { Logger } from "pino";
import * as v from "valibot";
import { fault } from "../fault";
import { type Engine, meansNoRoute, NoRoute } from "./engine";

const REQUEST_TIMEOUT_MS = 30_000;
const STATUS_TIMEOUT_MS = 2000;
const STATUS_INTERVAL_MS = 5 * 60 * 1000;

const Refusal = v.object({ error_code: v.number(), error: v.string() });
const Status = v.object({ tileset_last_modified: v.number() });

/** A Valhalla service. The address may have a user and password, a path, and a query such as an API key. */
export async function connectEngine(address: string, log: Pick<Logger, "warn">): Promise<Engine> {
  const { origin, host, pathname, search, username, password } = new URL(address);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString("base64");
  const headers = { "content-type": "application/json", ...(username && { authorization: `Basic ${credentials}` }) };
  const inFlight = new Set<AbortController>();

  async function post(action: string, request: object, timeoutMs: number): Promise<unknown> {
    const url = `${origin}${pathname.replace(/\/$/, "")}/${action}${search}`;
    const call = new AbortController();
    const timer = setTimeout(
      () => call.abort(new Error(`Valhalla didn't answer ${action} in ${timeoutMs} ms`)),
      timeoutMs,
    );
    inFlight.add(call);
    try {
      const response = await fetch(url, {
        method: "POST",
        headers,
        body: JSON.stringify(request),
        // Requests hold homes, which go to the named service and nowhere else.
        redirect: "error",
        signal: call.signal,
      });
      if (response.ok) return await response.json();
      const refusal: unknown = await response.json().catch(() => null);
      if (!v.is(Refusal, refusal)) throw new Error(`Valhalla answered ${action} with HTTP ${response.status}`);
      if (meansNoRoute(refusal.error_code)) throw new NoRoute();
      throw new Error(`Valhalla refused ${action} with error ${refusal.error_code}: ${refusal.error}`);
    } finally {
      clearTimeout(timer);
      inFlight.delete(call);
    }
  }

  let edition = 0;
  async function checkEdition(): Promise<void> {
    try {
      edition = v.parse(Status, await post("status", {}, STATUS_TIMEOUT_MS)).tileset_last_modified;
    } catch (error) {
      log.warn(fault(error), "VALHALLA_URL doesn't answer as a Valhalla service; check the address and the service");
    }
  }
  await checkEdition();
  const poll = setInterval(checkEdition, STATUS_INTERVAL_MS).unref();

  return {
    networkId: () => `${host}/${edition}`,
    concurrency: 4,
    ask: (action, request) => post(action, request, REQUEST_TIMEOUT_MS),
    close() {
      clearInterval(poll);
      for (const call of inFlight) call.abort();
    },
  };
}
