import { DAY, HOUR, MINUTE, SECOND } from "@local-job-map/core/rules/calendar";
import type { Row } from "../db/database";
import type { Task } from "../feature";
import type { Services } from "../services";
import { deliver } from "./deliver";
import type { Notice } from "./notice";

/** The wait before each of the three retries. */
const RETRY_DELAYS = [5 * SECOND, MINUTE, 5 * MINUTE];
/** Far longer than a send can take; a row whose worker died is tried again after it. */
const LEASE = 5 * MINUTE;
const MAX_SENDING = 20;
const KEEP_FINISHED = 7 * DAY;

/** The worker that sends queued mail and pushes. Any number of them can share a database. */
export function createOutbox(services: Services, notices: Notice<never>[]) {
  const { db, log, now } = services;
  const sending = new Set<Promise<void>>();
  let closed = false;

  async function lease(): Promise<Row<"outbox">[]> {
    const time = now();
    const due = db.selectFrom("outbox").select("id").where("dueAt", "<=", time).orderBy("dueAt");
    if (closed || !(await due.limit(1).executeTakeFirst())) return [];
    return db.transaction().execute((trx) =>
      trx
        .updateTable("outbox")
        .set((eb) => ({ dueAt: time + LEASE, attempts: eb("attempts", "+", 1) }))
        .where("id", "in", due.limit(Math.max(0, MAX_SENDING - sending.size)))
        .returningAll()
        .execute(),
    );
  }

  async function send(row: Row<"outbox">): Promise<void> {
    const { id, kind, channel, attempts, userId } = row;
    const update = db.updateTable("outbox").where("id", "=", id);
    try {
      const notice = notices.find((candidate) => candidate.kind === kind);
      if (!notice) throw new Error("No such kind of notice.");
      await deliver(services, notice, row);
    } catch (error) {
      const delay = RETRY_DELAYS[attempts - 1];
      // A mail server's refusal often quotes the recipient.
      const reason = String(error).replace(/\S+@\S+/g, "[address]");
      log.error(
        { id, kind, channel, attempts, reason },
        delay ? "delivery failed and will be retried" : "delivery failed",
      );
      await update.set({ dueAt: delay ? now() + delay : null }).execute();
      return;
    }
    // A code's row holds the code and an address; nothing is kept of it.
    if (userId === null) await db.deleteFrom("outbox").where("id", "=", id).execute();
    else await update.set({ dueAt: null, sentAt: now(), address: null }).execute();
  }

  /** Starts what is due without waiting for it, so that a mail server that hangs holds up nothing else. */
  async function startDue(): Promise<void> {
    const rows = await lease();
    const backlog = sending.size + rows.length >= MAX_SENDING;
    for (const row of rows) {
      const job: Promise<void> = send(row)
        .then(() => (backlog && sending.size <= MAX_SENDING / 2 ? startDue() : undefined))
        .catch((error: Error) => log.error({ id: row.id, stack: error.stack }, "outbox failed"))
        .finally(() => sending.delete(job));
      sending.add(job);
    }
  }

  async function idle(): Promise<void> {
    while (sending.size > 0) await Promise.all(sending);
  }

  async function forgetFinished(): Promise<void> {
    await db
      .deleteFrom("outbox")
      .where("dueAt", "is", null)
      .where("createdAt", "<", now() - KEEP_FINISHED)
      .execute();
  }

  return {
    tasks: [
      { name: "send mail and pushes", everyMs: 250, run: startDue },
      { name: "forget old mail and pushes", everyMs: HOUR, run: forgetFinished },
    ] satisfies Task[],
    idle,
    async close() {
      closed = true;
      await idle();
    },
  };
}
