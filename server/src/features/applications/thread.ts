import { randomUUID } from "node:crypto";
import { applicationStatusAfter } from "@local-job-map/core/rules/application-status";
import type { Row, Trx } from "../../db/database";
import { type OwnThread, otherSide } from "./access";
import { tell } from "./notices";

type Entry = Pick<Row<"messages">, "kind"> & Partial<Pick<Row<"messages">, "id" | "body">>;

/** Adds a message or an event to a thread, and tells the other side unless `quietly`. */
export async function append(trx: Trx, thread: OwnThread, entry: Entry, now: number, { quietly = false } = {}) {
  const { id: applicationId, side, status } = thread;
  const reader = otherSide(side);
  const position = thread.lastPosition + 1;
  const message = { id: randomUUID(), body: "", ...entry, applicationId, position, sender: side, sentAt: now };
  await trx.insertInto("messages").values(message).execute();
  await trx
    .updateTable("applications")
    .set({
      lastPosition: position,
      activeAt: now,
      status: side === "employer" ? applicationStatusAfter(status, "replied") : status,
    })
    .set(`${reader}Unread`, thread[`${reader}Unread`] + Number(!quietly))
    .where("id", "=", applicationId)
    .execute();
  if (!quietly) await tell(trx, reader, thread, entry.kind, now);
  return message;
}

export async function markRead(trx: Trx, thread: OwnThread, seenPosition: number): Promise<void> {
  const { id, side, status } = thread;
  const readTo = Math.max(thread[`${side}ReadTo`], Math.min(seenPosition, thread.lastPosition));
  const { count } = await trx
    .selectFrom("messages")
    .select(trx.fn.countAll<number>().as("count"))
    .where("applicationId", "=", id)
    .where("position", ">", readTo)
    .where("sender", "!=", side)
    .executeTakeFirstOrThrow();
  await trx
    .updateTable("applications")
    .set({ status: side === "employer" ? applicationStatusAfter(status, "viewed") : status })
    .set(`${side}ReadTo`, readTo)
    .set(`${side}Unread`, count)
    .where("id", "=", id)
    .execute();
}
