import { MINUTE } from "@local-job-map/core/rules/calendar";
import { type InfiniteData, keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { PAGED, refresh, SINGLE } from "./cache";
import type { InputOf, OutputOf, ReadName } from "./procedures";
import { useScope } from "./scope";

interface ReadOptions {
  enabled?: boolean;
  /** In milliseconds, as `refetchInterval` is. */
  staleTime?: number;
  refetchInterval?: number | false;
  /** Shows the last input's answer until the new one's arrives. */
  keepPrevious?: boolean;
  /** False for answers of no use offline, such as suggestions. They aren't stored, and are soon forgotten. */
  keep?: boolean;
  /** Reads afresh for each visit to the screen, and then only when a write refreshes it. */
  once?: boolean;
}

const queryOptions = ({ keepPrevious, keep = true, once, ...options }: ReadOptions) => ({
  ...options,
  meta: { keep },
  ...(!keep && { gcTime: 2 * MINUTE }),
  ...(once && { gcTime: 0, staleTime: Number.POSITIVE_INFINITY }),
  ...(keepPrevious && { placeholderData: keepPreviousData }),
});

export function useRead<N extends ReadName>(name: N, input: InputOf<N>, options: ReadOptions = {}) {
  const { call } = useScope();
  return useQuery<OutputOf<N>>({
    ...(queryOptions(options) as object),
    queryKey: [name, SINGLE, input],
    queryFn: () => call(name, input),
  });
}

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type PagedName = { [N in ReadName]: OutputOf<N> extends Page ? N : never }[ReadName];
type PageOf<N extends PagedName> = OutputOf<N> & Page;
type ItemOf<N extends PagedName> = OutputOf<N> extends { items: (infer Item)[] } ? Item : never;

/** A list, a page at a time: `items` holds every page so far, and `loadMore` suits a list's `onEndReached`. */
export function usePages<N extends PagedName>(name: N, input: Omit<InputOf<N>, "cursor">, options: ReadOptions = {}) {
  const { call } = useScope();
  const read = useInfiniteQuery({
    ...(queryOptions(options) as object),
    queryKey: [name, PAGED, input],
    queryFn: async ({ pageParam }) =>
      (await call(name, { ...input, ...(pageParam && { cursor: pageParam }) } as InputOf<N>)) as PageOf<N>,
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page) => page.nextCursor,
  });
  const items = useMemo(
    () => read.data?.pages.flatMap((page: Page) => page.items) as ItemOf<N>[] | undefined,
    [read.data],
  );
  function loadMore() {
    if (read.hasNextPage && !read.isFetching) read.fetchNextPage();
  }
  return { ...read, items, loadMore };
}

/** The cache, outside of rendering. */
export function useCache() {
  const { cache, call } = useScope();
  return useMemo(
    () => ({
      refresh: (...names: ReadName[]) => refresh(cache, names),

      /** The cached answer while it is fresh, or else the server's. */
      fetch: <N extends ReadName>(name: N, input: InputOf<N>, options: Pick<ReadOptions, "staleTime" | "keep"> = {}) =>
        cache.fetchQuery({
          ...queryOptions(options),
          queryKey: [name, SINGLE, input],
          queryFn: () => call(name, input),
        }),

      set<N extends ReadName>(name: N, input: InputOf<N>, answer: OutputOf<N>) {
        cache.setQueryData<unknown>([name, SINGLE, input], answer);
      },

      /** Every cached answer or page of a procedure, whatever its input. */
      answers: <N extends ReadName>(name: N): OutputOf<N>[] =>
        cache
          .getQueriesData({ queryKey: [name] })
          .flatMap(([[, kind], data]) => (kind === PAGED ? (data as InfiniteData<unknown> | undefined)?.pages : [data]))
          .filter((answer) => answer !== undefined) as OutputOf<N>[],
    }),
    [cache, call],
  );
}
