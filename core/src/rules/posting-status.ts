export const POSTING_STATUSES = ["draft", "pending", "live", "rejected", "closed"] as const;
export type PostingStatus = (typeof POSTING_STATUSES)[number];
