import type { Application } from "@local-job-map/core/contract/applications";
import { useEffect, useRef } from "react";
import { usePages, useRead } from "../../api/reads";
import { useUser } from "../../api/user";

const THREADS_KEPT = 20;
const ONCE = { staleTime: Number.POSITIVE_INFINITY };

/** Draws nothing. It reads the latest threads, so that they open with no connection. */
export function KeepThreadsOffline() {
  const { items } = usePages(useUser().role === "seeker" ? "applications.mine" : "applications.forEmployer", {});
  return items?.slice(0, THREADS_KEPT).map((application) => <KeepThread key={application.id} {...application} />);
}

function KeepThread({ id, unread, status }: Application) {
  const { refetch: readThread } = useRead("applications.get", { id }, ONCE);
  const { refetch: readMessages } = usePages("messages.byApplication", { applicationId: id, newestFirst: true }, ONCE);
  const state = `${unread} ${status}`;
  const known = useRef(state);
  useEffect(() => {
    if (known.current === state) return;
    known.current = state;
    readThread();
    readMessages();
  }, [state, readThread, readMessages]);
  return null;
}
