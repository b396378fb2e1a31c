import { useSyncExternalStore } from "react";

/** Holds one thing that any code can put up, for a component near the root to draw. */
export function createSlot<Content>() {
  let content: Content | undefined;
  const listeners = new Set<() => void>();
  const get = () => content;

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function set(next: Content | undefined) {
    content = next;
    for (const listener of listeners) listener();
  }

  return { get, set, useContent: () => useSyncExternalStore(subscribe, get) };
}
