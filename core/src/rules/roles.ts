export const ROLES = ["seeker", "employer", "reviewer"] as const;
export type Role = (typeof ROLES)[number];

/** Reviewers are made by an operator, never by sign-up. */
export const SIGN_UP_ROLES = ["seeker", "employer"] as const;
export type SignUpRole = (typeof SIGN_UP_ROLES)[number];
