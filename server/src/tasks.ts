import { setTimeout } from "node:timers/promises";
import type { Task } from "./feature";
import type { Services } from "./services";

/** Runs each task now and then at its interval. The returned function stops them, and waits for any under way. */
export function startTasks(services: Services, tasks: Task[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat({ name, everyMs, run }: Task) {
    while (!signal.aborted) {
      await run(services).catch((error: Error) =>
        services.log.error({ task: name, stack: error.stack }, "task failed"),
      );
      await setTimeout(everyMs, undefined, { signal }).catch(() => {});
    }
  }

  const running = Promise.all(tasks.map(repeat));
  return async () => {
    stopping.abort();
    await running;
  };
}
