import { delMany, get, set, update } from "idb-keyval";
import type { storage as phoneStorage } from "./storage";

const otherTabs = new BroadcastChannel("storage");

/** IndexedDB, because two tabs can overwrite each other's changes to localStorage. */
export const storage: typeof phoneStorage = {
  read: get,
  write: set,
  remove: delMany,

  async update<Value>(key: string, change: (stored: Value | undefined) => Value) {
    let value!: Value;
    await update<Value>(key, (stored) => {
      value = change(stored);
      return value;
    });
    otherTabs.postMessage(key);
    return value;
  },

  watch(key, onUpdate) {
    const listener = ({ data }: MessageEvent) => data === key && onUpdate();
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },

  // Browsers offer locks only over HTTPS and on localhost.
  exclusively: async (name, task) => (navigator.locks ? navigator.locks.request(name, task) : task()),
};
