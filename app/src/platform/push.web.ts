import type { push as phonePush } from "./push";

/** On the web, mail does this job. */
export const push: typeof phonePush = {
  permission: async () => "unsupported",
  ask: async () => {},
  device: () => Promise.reject(new Error("The web app has no push token.")),
  watch: () => () => {},
  watchTaps: () => () => {},
  dismissAll: async () => {},
};
