export const POSTING_STATUSES = ["draft", "pending", "live", "rejected", "closed"] as const;
export type PostingStatus = (typeof POSTING_STATUSES)[number];

const TRANSITIONS = {
  saveDraft: { draft: "draft" },
  sendToReview: { draft: "pending", pending: "pending", live: "pending", rejected: "pending" },
  publish: { draft: "live", pending: "live", live: "live" },
  /** A change that needs no review. */
  amend: { draft: "draft", pending: "pending", live: "live", rejected: "rejected" },
  approve: { pending: "live", live: "live" },
  reject: { pending: "rejected", live: "rejected" },
  close: { pending: "closed", live: "closed", rejected: "closed", closed: "closed" },
} as const satisfies Record<string, Partial<Record<PostingStatus, PostingStatus>>>;

export type PostingEvent = keyof typeof TRANSITIONS;

/** Undefined where the event can't happen. */
export const postingStatusAfter = (status: PostingStatus, event: PostingEvent): PostingStatus | undefined =>
  (TRANSITIONS[event] as Partial<Record<PostingStatus, PostingStatus>>)[status];

/** Approved jobs that make an employer trusted, after which their postings go live at once. */
export const APPROVALS_FOR_TRUST = 2;

export const APPLY_BY_DAYS = { default: 30, most: 90 } as const;
