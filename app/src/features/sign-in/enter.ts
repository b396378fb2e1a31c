import type { Session } from "@local-job-map/core/contract/auth";
import { useScope } from "../../api/scope";
import { setSession } from "../../api/session";

/** Starts the session, and erases what was typed to get it. */
export function useEnter(): (session: Session) => Promise<void> {
  const scope = useScope();
  return async (session) => {
    await scope.wipe().catch(console.warn);
    await setSession(session);
  };
}
