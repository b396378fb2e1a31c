import type { InputOf, Name, ReadName } from "./procedures";

export interface WriteOptions<Preview = unknown> {
  /** Reads to ask again once the server has answered. */
  refreshes: ReadName[];
  /** The `id` in the input of an earlier write. If that one fails, so does this. */
  dependsOn?: string;
  /** What a screen needs to draw the write before the server has it, such as the job's title. */
  preview?: Preview;
}

export interface QueuedWrite<N extends Name = Name, Preview = unknown> extends WriteOptions<Preview> {
  key: string;
  name: N;
  input: InputOf<N>;
  queuedAt: number;
  status: "pending" | "sent" | "failed";
  /** When it was sent or failed. */
  settledAt?: number;
  error?: { code: string; message: string };
}

/** Sent writes stay a while, to correct cached reads that are older than they are. */
const SENT_KEPT = 100;

const idOf = ({ input }: QueuedWrite): unknown => (input as { id?: string }).id;

const dependsOn = (write: QueuedWrite, earlier: QueuedWrite) =>
  write.dependsOn !== undefined && write.dependsOn === idOf(earlier);

const pendingAgain = ({ error: _error, settledAt: _settledAt, ...write }: QueuedWrite): QueuedWrite => ({
  ...write,
  status: "pending",
});

/** A write with the id of an unsent one, such as a corrected application, takes its place. */
export function withWrite(writes: QueuedWrite[], added: QueuedWrite): QueuedWrite[] {
  const replaced = writes.find(
    (write) => write.status === "failed" && write.name === added.name && idOf(write) && idOf(write) === idOf(added),
  );
  return replaced
    ? withRetry(
        writes.map((write) => (write === replaced ? added : write)),
        added.key,
      )
    : [...writes, added];
}

export function withOutcome(
  writes: QueuedWrite[],
  key: string,
  error: QueuedWrite["error"],
  now: number,
): QueuedWrite[] {
  const settled = writes.map(
    (write): QueuedWrite =>
      write.key === key ? { ...write, status: error ? "failed" : "sent", settledAt: now, error } : write,
  );
  const forgotten = new Set(settled.filter(({ status }) => status === "sent").slice(0, -SENT_KEPT));
  return settled.filter((write) => !forgotten.has(write));
}

/** Those that failed with it are tried again too. */
export function withRetry(writes: QueuedWrite[], key: string): QueuedWrite[] {
  const retried = writes.find((write) => write.key === key);
  return writes.map((write) =>
    retried && write.status === "failed" && (write === retried || dependsOn(write, retried))
      ? pendingAgain(write)
      : write,
  );
}

export const inheritedError = (writes: QueuedWrite[], write: QueuedWrite): QueuedWrite["error"] =>
  writes.find((earlier) => earlier.status === "failed" && dependsOn(write, earlier))?.error;
