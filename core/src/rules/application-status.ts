import type { Phrase } from "./language";

export const APPLICATION_STATUSES = ["sent", "viewed", "replied", "closed"] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** A status only moves forward. */
export const applicationStatusAfter = (status: ApplicationStatus, reached: ApplicationStatus): ApplicationStatus =>
  APPLICATION_STATUSES.indexOf(reached) > APPLICATION_STATUSES.indexOf(status) ? reached : status;

export const OUTCOMES = ["hired", "declined", "withdrawn"] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** What a thread's entry records. Any of them may carry text. */
export const MESSAGE_KINDS = ["text", "interviewOffered", "interviewBooked", ...OUTCOMES] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const STATUS_NAMES: Record<ApplicationStatus | Outcome, Phrase> = {
  sent: { en: "Sent", es: "Enviada" },
  viewed: { en: "Viewed", es: "Vista" },
  replied: { en: "Replied", es: "Respondida" },
  closed: { en: "Closed", es: "Cerrada" },
  hired: { en: "Hired", es: "Contratación" },
  declined: { en: "Declined", es: "Rechazada" },
  withdrawn: { en: "Withdrawn", es: "Retirada" },
};
