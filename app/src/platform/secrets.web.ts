import type { secrets as phoneSecrets } from "./secrets";

export const secrets: typeof phoneSecrets = {
  read: async (key) => localStorage.getItem(key),

  write: async (key, text) => (text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text)),

  watch(key, onWrite) {
    // A null key means that all of the site's data was cleared.
    addEventListener("storage", (event) => (event.key === key || event.key === null) && onWrite());
  },
};
