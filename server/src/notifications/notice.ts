import { randomUUID } from "node:crypto";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import type { Language } from "@local-job-map/core/rules/language";
import type { Trx } from "../db/database";
import type { Services } from "../services";

/** What a mail or a push says. It never holds message text, a phone number or a seeker's address. */
export interface Content {
  subject: string;
  paragraphs: string[];
  /** Links below the paragraphs, such as the jobs of an alert. */
  links?: Link[];
  /** The mail's button, and where a tap on the push leads. */
  action?: Link;
  /** A path that unsubscribes on POST, for mail clients' own button and the mail's footer. */
  unsubscribePath?: string;
  /** The lock screen's text. Defaults to the subject. */
  push?: string;
}

export interface Link {
  label: string;
  /** From the site's root, such as "/thread/123". */
  path: string;
}

export interface Notice<Refs> {
  kind: string;
  /** Runs when the notice is sent. Undefined drops it, for a record that has gone or no longer needs it. */
  render(refs: Refs, language: Language, services: Services): Promise<Content | undefined>;
}

export const notice = <Refs extends Record<string, string>>(
  kind: string,
  render: Notice<Refs>["render"],
): Notice<Refs> => ({
  kind,
  render,
});

const BURST_WINDOW = 15 * MINUTE;

interface Delivery<Refs> {
  userId: string;
  refs: Refs;
  now: number;
  /** One person gets one mail for a key within the burst window; every push still goes. */
  burstKey?: string;
}

/** Queues a mail, and a push to each of the person's phones, in the transaction that causes them. */
export async function notify<Refs>(trx: Trx, { kind }: Notice<Refs>, delivery: Delivery<Refs>): Promise<void> {
  const { userId, refs, now, burstKey } = delivery;
  const devices = await trx.selectFrom("devices").select("token").where("userId", "=", userId).execute();
  const mailed =
    burstKey &&
    (await trx
      .selectFrom("outbox")
      .select("id")
      .where("userId", "=", userId)
      .where("burstKey", "=", burstKey)
      .where("createdAt", ">", now - BURST_WINDOW)
      .executeTakeFirst());

  const rows = [
    ...(mailed ? [] : [{ channel: "mail" as const, address: null, burstKey: burstKey ?? null }]),
    ...devices.map(({ token }) => ({ channel: "push" as const, address: token, burstKey: null })),
  ];
  if (rows.length === 0) return;
  const shared = { kind, refs: JSON.stringify(refs), userId, attempts: 0, createdAt: now, dueAt: now };
  await trx
    .insertInto("outbox")
    .values(rows.map((row) => ({ id: randomUUID(), ...shared, ...row })))
    .execute();
}
