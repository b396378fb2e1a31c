import { HOUR } from "@local-job-map/core/rules/calendar";
import { Linking } from "react-native";
import { createStore } from "zustand";
import { push } from "../platform/push";
import { storage } from "../platform/storage";

const KEY = "kept-link";
const KEPT_MS = HOUR;

interface Links {
  /** A path from the address bar, a mail or a push that no navigator has taken yet. */
  opened?: string;
  /** A path that waits for sign-in or setup. */
  kept?: string;
}

export const links = createStore<Links>(() => ({}));

/** "https://host/job/1" and "localjobmap://job/1" both give "/job/1". */
export const pathOfUrl = (url: string): string => url.replace(/^(https?:\/\/[^/]*|[\w+.-]+:\/\/)\/?/, "/");

const open = (opened: string) => links.setState({ opened });

export async function restoreLinks(): Promise<void> {
  const url = await Linking.getInitialURL();
  if (url && !links.getState().opened) open(pathOfUrl(url));
  const stored = await storage.read<{ path: string; at: number }>(KEY);
  if (stored && stored.at > Date.now() - KEPT_MS) links.setState({ kept: stored.path });
}

export function watchLinks(): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => open(pathOfUrl(url)));
  const stopWatchingTaps = push.watchTaps(open);
  return () => {
    subscription.remove();
    stopWatchingTaps();
  };
}

/** Stored, since a cheap phone may restart the app while its owner fetches a code from their mail. */
export function keepLink(path: string | undefined): void {
  if (path === links.getState().kept) return;
  links.setState({ kept: path });
  (path ? storage.write(KEY, { path, at: Date.now() }) : storage.remove([KEY])).catch(console.warn);
}
