import NetInfo from "@react-native-community/netinfo";
import { serverUrl } from "./server-url";

/** Tells whether the device has a network, now and at each change. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: "GET",
    reachabilityTest: async ({ ok }) => ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
