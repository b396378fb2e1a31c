import type { ApplicationStatus, Outcome } from "@local-job-map/core/rules/application-status";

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
    createdAt: number;
  };
  messages: {
    id: string;
    applicationId: string;
    /** Counts from 1 in each thread. */
    position: number;
    senderId: string;
    body: string;
    sentAt: number;
  };
}
