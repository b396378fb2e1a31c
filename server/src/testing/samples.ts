import { randomUUID } from "node:crypto";
import type { Client } from "@local-job-map/core/client";
import type { Filters } from "@local-job-map/core/rules/filters";

/** The least that `postings.submit` takes, bar an id. */
export const CASHIER = {
  title: "Cashier",
  category: "retail",
  payType: "hourly",
  payMin: 20,
  schedule: "Weekdays",
  description: "Help customers.",
  showFullAddress: true,
} as const;

export const BAKERSFIELD_SHOP = { address: "1600 Truxtun Ave, Bakersfield, CA 93301", lat: 35.3736, lng: -119.0201 };

export const post = ({ api }: { api: Client }, changes: object = {}) =>
  api.postings.submit({ id: randomUUID(), ...CASHIER, ...changes });

export const apply = ({ api }: { api: Client }, postingId: string, changes: object = {}) =>
  api.applications.create({ id: randomUUID(), postingId, message: "I can start on Monday.", ...changes });

export const say = ({ api }: { api: Client }, applicationId: string, body = "Hello") =>
  api.messages.send({ id: randomUUID(), applicationId, body });

export async function decide(
  { api }: { api: Client },
  postingId: string,
  decision: "approve" | "reject" = "approve",
  reason?: string,
) {
  const { version } = await api.reviews.get({ postingId });
  return api.reviews.decide({ postingId, version, decision, reason });
}

/** Every page of the seeker's list. */
export async function listAll(
  { api }: { api: Client },
  input: { filters?: Filters; sort?: "distance" | "pay" | "newest" } = {},
) {
  let page = await api.postings.list(input);
  const rows = [...page.items];
  while (page.nextCursor) {
    page = await api.postings.list({ ...input, cursor: page.nextCursor });
    rows.push(...page.items);
  }
  return rows;
}

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
