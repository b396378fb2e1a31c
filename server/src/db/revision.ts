import type { Trx } from "./database";

/**
 * The revision for the postings that this transaction writes. Each server's map index reads the rows past the last
 * revision that it saw, which a sequence couldn't promise: its numbers may commit out of order.
 */
export async function nextRevision(trx: Trx): Promise<number> {
  const { revision } = await trx
    .updateTable("installation")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .returning("revision")
    .executeTakeFirstOrThrow();
  return revision;
}
