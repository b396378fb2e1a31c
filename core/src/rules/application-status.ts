export const APPLICATION_STATUSES = ["sent", "viewed", "replied", "closed"] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const OUTCOMES = ["hired", "declined", "withdrawn"] as const;
export type Outcome = (typeof OUTCOMES)[number];
