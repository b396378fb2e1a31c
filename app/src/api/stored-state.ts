import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { useScope } from "./scope";

/** Like `useState`, but shared by name, kept through a restart and wiped at sign-out. Setting undefined resets it. */
export function useStoredState<Value>(name: string, initial: Value) {
  const { values, setValue } = useScope();
  const [fallback] = useState(() => initial);
  const value = useStore(values, (stored) => stored[name] as Value | undefined) ?? fallback;
  const set = useCallback((next: Value | undefined) => setValue(name, next), [setValue, name]);
  return [value, set] as const;
}
