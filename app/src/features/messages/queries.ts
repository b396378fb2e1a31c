import type { Thread } from "@local-job-map/core/contract/applications";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useOnline } from "../../api/connectivity";
import { usePages, useRead } from "../../api/reads";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { APPLICATION_LISTS } from "../applications/queries";
import { useStrings } from "./strings";

/** With the fetch that follows, a new message shows within three seconds. */
const ASK_EVERY_MS = 1500;

export const THREAD_READS = ["applications.get", "messages.byApplication", ...APPLICATION_LISTS] as const;

export const useThreadWrite = <Name extends Parameters<typeof useWrite>[0]>(name: Name) =>
  useWrite(name, { refreshes: [...THREAD_READS] });

/** Polls the thread's state alone, reads its messages when that moves on, and marks what is on screen as read. */
export function useThread(id: string) {
  const watching = [useIsFocused(), useOnline()].every(Boolean);
  const state = useRead("applications.get", { id }, { refetchInterval: watching && ASK_EVERY_MS, staleTime: 0 });
  const messages = usePages("messages.byApplication", { applicationId: id, newestFirst: true });
  const { mutate: markRead } = useWrite("messages.markRead", {
    refreshes: ["applications.get", "applications.unread", ...APPLICATION_LISTS],
  });
  const { lastPosition = 0, unread = 0 } = state.data ?? {};
  const shownTo = messages.items && (messages.items[0]?.position ?? 0);
  const { refetch } = messages;
  const askedAt = state.dataUpdatedAt;

  useEffect(() => {
    if (!watching || shownTo === undefined || askedAt === 0) return;
    if (shownTo < lastPosition) refetch({ cancelRefetch: false });
    else if (unread > 0) markRead({ applicationId: id, position: shownTo });
  }, [watching, shownTo, lastPosition, unread, askedAt, id, refetch, markRead]);

  return { state, messages };
}

export function useSides(thread: Thread | undefined) {
  const t = useStrings();
  const mine = useUser().role === "seeker" ? "seeker" : "employer";
  const otherName = thread && ((mine === "seeker" ? thread.employerName : thread.seekerName) || t("deleted"));
  return { mine, otherName: otherName ?? "" } as const;
}
