import { DAY, SECOND } from "@local-job-map/core/rules/calendar";
import { type DehydratedState, dehydrate, hydrate, type InfiniteData, QueryClient } from "@tanstack/react-query";
import * as v from "valibot";
import { storage } from "../platform/storage";
import { isUnreachable } from "./errors";
import { procedureNamed, type ReadName } from "./procedures";

const FRESH_MS = 15 * SECOND;
const KEPT_MS = 30 * DAY;
const SAVE_AFTER_MS = 250;
/** Android can't read a stored value of over 2 MB. */
const MAX_STORED_CHARACTERS = 1_500_000;

type StoredRead = DehydratedState["queries"][number];

/** A key is the procedure's name, one of these, and the input. */
export const SINGLE = "single";
export const PAGED = "paged";

export const createCache = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Offline, a read fails at once and keeps its data, so no screen waits on a skeleton.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
        gcTime: Number.POSITIVE_INFINITY,
        retry: (failures, error) => failures < 1 && error.status !== 0 && isUnreachable(error),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

/** Drops answers under way, which may predate the change, and reads again what is on screen. */
export async function refresh(cache: QueryClient, names: readonly ReadName[]): Promise<void> {
  const filter = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => names.some((name) => name === queryKey[0]),
  };
  await cache.cancelQueries(filter);
  await cache.invalidateQueries(filter);
}

/** An earlier release may have stored answers of another shape. */
function isUsable({ queryKey: [name, kind], state }: StoredRead): boolean {
  const output = procedureNamed(name)?.output;
  if (!output || state.dataUpdatedAt < Date.now() - KEPT_MS) return false;
  const answers = kind === PAGED ? (state.data as InfiniteData<unknown>).pages : [state.data];
  return answers.every((answer) => v.is(output, answer));
}

export async function restoreCache(cache: QueryClient, key: string): Promise<void> {
  const stored = (await storage.read<StoredRead[]>(key)) ?? [];
  hydrate(cache, { queries: stored.filter(isUsable), mutations: [] });
}

/** The newest answers that fit. Each is marked stale, so that a restart shows it at once and asks again. */
function readsToStore(cache: QueryClient): StoredRead[] {
  let room = MAX_STORED_CHARACTERS;
  return dehydrate(cache, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.keep !== false,
  })
    .queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((read): StoredRead => {
      const settled = { status: "success", error: null, fetchFailureReason: null, isInvalidated: true } as const;
      return { ...read, state: { ...read.state, ...settled } };
    })
    .filter((read) => {
      const size = JSON.stringify(read).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

/** Stores the cache shortly after each new answer, until the returned function is called. */
export function keepCacheStored(cache: QueryClient, key: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function save() {
    timer = undefined;
    storage.write(key, readsToStore(cache)).catch(console.warn);
  }
  const unsubscribe = cache.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || event.query.meta?.keep === false) return;
    timer ??= setTimeout(save, SAVE_AFTER_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
