import type { Language } from "@local-job-map/core/rules/language";
import type { JSONColumnType } from "kysely";

export interface SystemTables {
  /** One row. */
  installation: {
    id: 1;
    signingKey: string;
    /** Decided by the first `serve`; demo data and real data never share a database. */
    mode: "real" | "demo" | null;
    /** The newest revision given to a posting. */
    revision: number;
  };
  rateLimits: { key: string; used: number; resetsAt: number };
  outbox: {
    id: string;
    channel: "mail" | "push";
    kind: string;
    /** The ids of the records that it is rendered from when sent. */
    refs: JSONColumnType<Record<string, string>>;
    /** Null for a sign-in code, which may go to an address with no account. */
    userId: string | null;
    /** A code's email address, or a push's device token. */
    address: string | null;
    language: Language | null;
    burstKey: string | null;
    attempts: number;
    createdAt: number;
    /** The next try, or the end of a worker's lease. Null once sent or given up. */
    dueAt: number | null;
    sentAt: number | null;
  };
}
