import { SECOND } from "@local-job-map/core/rules/calendar";
import { useEffect, useRef } from "react";
import { useCache, useRead } from "../../api/reads";

const BADGE_EVERY = 10 * SECOND;

export const APPLICATION_LISTS = [
  "applications.mine",
  "applications.forEmployer",
  "applications.forPosting",
  "postings.mine",
] as const;

/** The tab's badge. A change in it means that the lists are out of date too. */
export function useUnreadCount(): number | undefined {
  const count = useRead("applications.unread", {}, { refetchInterval: BADGE_EVERY }).data?.count;
  const known = useRef(count);
  const cache = useCache();
  useEffect(() => {
    if (known.current !== undefined && known.current !== count) cache.refresh(...APPLICATION_LISTS);
    known.current = count;
  }, [count, cache]);
  return count;
}
