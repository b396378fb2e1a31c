import type { Filters } from "@local-job-map/core/rules/filters";
import type { JSONColumnType } from "kysely";

export interface SearchTables {
  savedJobs: { seekerId: string; postingId: string; savedAt: number };
  alerts: { id: string; seekerId: string; filters: JSONColumnType<Filters>; createdAt: number };
  /** All of a seeker's alerts make one digest. */
  digests: {
    seekerId: string;
    /** Jobs that went live by this time have been looked at, and are never sent again. */
    coveredTo: number;
    dueAt: number;
  };
}
