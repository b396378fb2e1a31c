import type { ApplicationStatus, MessageKind, Outcome } from "@local-job-map/core/rules/application-status";
import type { JSONColumnType } from "kysely";

export type Side = "seeker" | "employer";

export interface ApplicationTables {
  applications: {
    id: string;
    postingId: string;
    employerId: string;
    seekerId: string;
    message: string;
    phone: string | null;
    seekerCity: string;
    seekerZip: string;
    status: ApplicationStatus;
    outcome: Outcome | null;
    /** Apart from `closed`, since a hired applicant's thread stays writable. */
    readOnly: boolean;
    /** Of the newest message. The application itself is 0. */
    lastPosition: number;
    seekerReadTo: number;
    seekerUnread: number;
    employerReadTo: number;
    employerUnread: number;
    createdAt: number;
    activeAt: number;
  };
  messages: {
    id: string;
    applicationId: string;
    position: number;
    sender: Side;
    kind: MessageKind;
    body: string;
    sentAt: number;
  };
  interviews: {
    applicationId: string;
    place: string;
    times: JSONColumnType<number[]>;
    minutes: number;
    chosenTime: number | null;
  };
  /** Between two accounts, so it holds for all of their threads. */
  blocks: { blockerId: string; blockedId: string };
}
