export interface SearchTables {
  savedJobs: { seekerId: string; postingId: string; savedAt: number };
}
