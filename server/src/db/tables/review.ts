import type { ReportReason } from "@local-job-map/core/contract/reports";
import type { StaffActionKind } from "@local-job-map/core/contract/review";

export interface ReviewTables {
  /** The jobs approved since the employer last lost trust. */
  approvals: { employerId: string; jobId: string };
  reports: {
    id: string;
    reporterId: string;
    reportedUserId: string;
    postingId: string;
    applicationId: string | null;
    reason: ReportReason;
    details: string;
    createdAt: number;
    resolvedAt: number | null;
  };
  staffActions: {
    id: string;
    reviewerId: string;
    action: StaffActionKind;
    /** The account that it concerned. */
    userId: string;
    postingId: string | null;
    reason: string;
    createdAt: number;
  };
}
