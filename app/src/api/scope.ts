import type { Client } from "@local-job-map/core/client";
import { onlineManager } from "@tanstack/react-query";
import { createContext, use } from "react";
import { createStore } from "zustand";
import { storage } from "../platform/storage";
import { createCache, keepCacheStored, refresh, restoreCache } from "./cache";
import { probeServer } from "./connectivity";
import { isSessionRefused, isUnreachable, toApiError } from "./errors";
import { callByName, type InputOf, type Name, type OutputOf } from "./procedures";
import { createWriteQueue } from "./write-queue";

type Values = Record<string, unknown>;

export type Scope = ReturnType<typeof createScope>;

/** All that one account has on this device. A late answer lands in its own scope, which nobody else reads. */
export function createScope(owner: string, client: Client, onSessionRefused: () => void) {
  const keys = { cache: `${owner}/cache`, queue: `${owner}/queue`, values: `${owner}/values` };
  const cache = createCache();
  const values = createStore<Values>(() => ({}));
  let stops: (() => void)[] = [];

  async function call<N extends Name>(name: N, input: InputOf<N>): Promise<OutputOf<N>> {
    try {
      return await callByName(client, name, input);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isUnreachable(error)) probeServer();
      if (isSessionRefused(error)) onSessionRefused();
      throw error;
    }
  }

  const queue = createWriteQueue({
    key: keys.queue,
    send: ({ name, input }) => call(name, input),
    onSettled: ({ refreshes }) => refresh(cache, refreshes),
  });

  const loadValues = async () => values.setState((await storage.read<Values>(keys.values)) ?? {});

  function stop() {
    for (const stopOne of stops) stopOne();
    stops = [];
  }

  return {
    call,
    cache,
    queue,
    values,
    stop,

    /** With no usable storage the app still works online. */
    restore: () => Promise.allSettled([restoreCache(cache, keys.cache), queue.load(), loadValues()]),

    start() {
      stops = [
        keepCacheStored(cache, keys.cache),
        queue.start(),
        onlineManager.subscribe((online) => online && queue.flush()),
      ];
    },

    setValue(name: string, value: unknown) {
      values.setState({ [name]: value });
      // A screen that saves as it closes must not bring back what sign-out wiped.
      if (stops.length === 0) return;
      storage.update<Values>(keys.values, (stored) => ({ ...stored, [name]: value })).catch(console.warn);
    },

    async wipe() {
      stop();
      await storage.remove(Object.values(keys));
    },
  };
}

export const ScopeContext = createContext<Scope | null>(null);

export function useScope(): Scope {
  const scope = use(ScopeContext);
  if (!scope) throw new Error("The API's hooks need an ApiProvider above them.");
  return scope;
}
