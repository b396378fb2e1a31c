import { SECOND } from "@local-job-map/core/rules/calendar";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { watchNetwork } from "../platform/network";
import { fetchText } from "./transport";

const PROBE_TIMEOUT_MS = 5 * SECOND;
const PROBE_EVERY_MS = 3 * SECOND;

let watching = false;
let connected = true;
let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** A device can have a network and still not reach us, so only our server's answer counts as online. */
export async function probeServer(): Promise<void> {
  if (!watching || !connected || probing) return;
  clearTimeout(nextProbe);
  probing = true;
  const answer = await fetchText("/healthz", {}, PROBE_TIMEOUT_MS).catch(() => undefined);
  probing = false;
  onlineManager.setOnline(connected && answer?.status === 200);
  if (!onlineManager.isOnline()) nextProbe = setTimeout(probeServer, PROBE_EVERY_MS);
}

export function watchConnectivity(): () => void {
  watching = true;
  // TanStack Query would otherwise trust the browser's events, which a phone doesn't have.
  onlineManager.setEventListener(() => undefined);
  const stopWatchingNetwork = watchNetwork((hasNetwork) => {
    connected = hasNetwork;
    if (!connected) onlineManager.setOnline(false);
    else if (!onlineManager.isOnline()) probeServer();
  });
  const appState = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  return () => {
    watching = false;
    clearTimeout(nextProbe);
    stopWatchingNetwork();
    appState.remove();
  };
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
