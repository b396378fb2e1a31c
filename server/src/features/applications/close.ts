import type { Trx } from "../../db/database";

type Which = { postingId: string } | { employerId: string } | { seekerId: string };

/** Closes applications and makes their threads read-only. An employer's own Close spares the hired. */
export async function closeApplications(trx: Trx, which: Which, { spareHired = false } = {}): Promise<void> {
  await trx
    .updateTable("applications")
    .set({ status: "closed", readOnly: true })
    .where((eb) => eb.and(which))
    .$if(spareHired, (query) => query.where("outcome", "is", null))
    .execute();
}
