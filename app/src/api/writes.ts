import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { refresh } from "./cache";
import type { InputOf, Name, OutputOf, ReadName } from "./procedures";
import type { QueuedWrite } from "./queued-write";
import { useScope } from "./scope";
import type { WriteQueue } from "./write-queue";

export { randomUUID as newId } from "expo-crypto";

/** A write that needs a connection. It resolves once the reads on screen that it `refreshes` show it. */
export function useWrite<N extends Name>(name: N, { refreshes = [] }: { refreshes?: ReadName[] } = {}) {
  const { call, cache } = useScope();
  return useMutation({
    mutationFn: (input: InputOf<N>): Promise<OutputOf<N>> => call(name, input),
    onSuccess: () => refresh(cache, refreshes),
    // A refusal often means that the screen is out of date.
    onError: ({ status }) => void (status === 404 || status === 409 ? refresh(cache, refreshes) : undefined),
  });
}

/** For writes that are safe to repeat, and so can wait for a connection. */
export const useQueue = (): Pick<WriteQueue, "add" | "retry" | "discard"> => useScope().queue;

/**
 * The queued writes of a procedure that `read` can't show yet, oldest first: pending, failed, or sent since it was
 * answered. A screen lays them over the read's data, so no cached answer undoes what a person did.
 */
export function useQueued<N extends Name, Preview = unknown>(name: N, read?: { dataUpdatedAt: number }) {
  const writes = useStore(useScope().queue.store, (state) => state.writes);
  const readAt = read?.dataUpdatedAt ?? Number.POSITIVE_INFINITY;
  return useMemo(
    () =>
      writes.filter(
        (write) => write.name === name && (write.status !== "sent" || (write.settledAt ?? 0) >= readAt),
      ) as QueuedWrite<N, Preview>[],
    [writes, name, readAt],
  );
}

export const useUnsentCount = (): number =>
  useStore(useScope().queue.store, ({ writes }) => writes.filter(({ status }) => status !== "sent").length);
