import type { JobDetail } from "@local-job-map/core/contract/jobs";
import { milesBetween } from "@local-job-map/core/rules/distance";
import { formulaTimes } from "@local-job-map/core/rules/travel";
import { useOnline } from "../../../api/connectivity";
import { useCache, useRead } from "../../../api/reads";
import { useHome } from "../search/preferences";
import { useKeptJobs } from "../search/queries";

/** A job from the server or, with no connection, from those that the phone has kept or saved. */
export function useJob(id: string) {
  const query = useRead("postings.get", { id });
  const [online, home, kept, cache] = [useOnline(), useHome(), useKeptJobs(), useCache()];
  if (query.error?.status === 404) return { query };
  if (query.data || online || !home) return { job: query.data, query };

  const nearby = kept?.items.find((job) => job.id === id);
  const text = nearby
    ? { ...nearby, open: nearby.expiresAt > Date.now() }
    : cache
        .answers("saved.list")
        .flatMap(({ items }) => items)
        .find(({ postingId }) => postingId === id);
  if (!text) return { query };

  const distanceMiles = milesBetween(home, text);
  const travel = text.showFullAddress ? { ...formulaTimes(distanceMiles), approximate: true } : null;
  const job: JobDetail = { ...text, id, distanceMiles, travel, saved: false, applied: false, applicationId: null };
  return { job, query };
}
