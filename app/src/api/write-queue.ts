import { SECOND } from "@local-job-map/core/rules/calendar";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { storage } from "../platform/storage";
import { isPassing, toApiError } from "./errors";
import type { InputOf, Name } from "./procedures";
import { inheritedError, type QueuedWrite, type WriteOptions, withOutcome, withRetry, withWrite } from "./queued-write";

const FIRST_WAIT_MS = 100;
const LONGEST_WAIT_MS = 30 * SECOND;

interface QueueSetup {
  key: string;
  send(write: QueuedWrite): Promise<unknown>;
  /** Called in every browser tab, whichever one sent the write. */
  onSettled(write: QueuedWrite): void;
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Writes go out one at a time, in order. Storage holds the truth, since browser tabs share it. */
export function createWriteQueue({ key, send, onSettled }: QueueSetup) {
  const store = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
  let running = false;
  let sending = false;
  let woken = false;
  let waitMs = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(writes: QueuedWrite[]): QueuedWrite[] {
    const wasPending = new Set(
      store.getState().writes.flatMap((write) => (write.status === "pending" ? write.key : [])),
    );
    store.setState({ writes });
    for (const write of writes) if (write.status !== "pending" && wasPending.has(write.key)) onSettled(write);
    return writes;
  }

  const load = async () => show((await storage.read<QueuedWrite[]>(key)) ?? []);

  async function change(edit: (writes: QueuedWrite[]) => QueuedWrite[]) {
    show(await storage.update<QueuedWrite[]>(key, (writes = []) => edit(writes)));
  }

  /** Rejects when the write should be tried again. */
  async function refusalOf(write: QueuedWrite): Promise<QueuedWrite["error"]> {
    try {
      await send(write);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isPassing(error) || error.status === 401) throw error;
      return { code: error.code, message: error.message };
    }
  }

  async function sendAll() {
    while (running) {
      const writes = await load();
      const next = writes.find(({ status }) => status === "pending");
      if (!next || !running) return;
      const error = inheritedError(writes, next) ?? (await refusalOf(next));
      if (running) await change((latest) => withOutcome(latest, next.key, error, Date.now()));
      waitMs = FIRST_WAIT_MS;
    }
  }

  async function flush(): Promise<void> {
    woken = true;
    if (sending) return;
    sending = true;
    while (woken && running) {
      woken = false;
      clearTimeout(timer);
      await storage.exclusively(key, sendAll).catch(() => {
        if (running) timer = setTimeout(flush, waitMs);
        waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
      });
    }
    sending = false;
  }

  return {
    store,
    load,
    flush,

    /** Sends until the returned function is called. */
    start(): () => void {
      running = true;
      // The tab that queued a write may close before it is sent.
      const stopWatching = storage.watch(key, () => load().then(flush));
      flush();
      return () => {
        running = false;
        clearTimeout(timer);
        stopWatching();
      };
    },

    /** Resolves once the write is stored, not once it is sent. */
    async add<N extends Name>(name: N, input: InputOf<N>, options: WriteOptions): Promise<void> {
      const write: QueuedWrite = {
        ...options,
        key: randomUUID(),
        name,
        input,
        queuedAt: Date.now(),
        status: "pending",
      };
      await change((writes) => withWrite(writes, write));
      flush();
    },

    async retry(writeKey: string): Promise<void> {
      await change((writes) => withRetry(writes, writeKey));
      flush();
    },

    discard: (writeKey: string) => change((writes) => writes.filter((write) => write.key !== writeKey)),
  };
}
