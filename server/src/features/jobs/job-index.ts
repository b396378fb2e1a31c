import type { Db } from "../../db/database";

export interface JobIndex {
  revision: number;
}

export async function openJobIndex(db: Db): Promise<JobIndex> {
  return db.selectFrom("installation").select("revision").executeTakeFirstOrThrow();
}
