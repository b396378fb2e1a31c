export interface ReviewTables {
  /** The jobs approved since the employer last lost trust. */
  approvals: { employerId: string; jobId: string };
}
