import { setImmediate } from "node:timers/promises";
import { Mutex } from "async-mutex";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { selectPostings } from "../postings/job-text";
import { LiveJobs } from "./live-jobs";

const ROWS_A_READ = 500;
const WASTE_WORTH_A_REBUILD = 10_000;

export interface JobIndex {
  /** The live jobs, with every write up to `revision` in them, whichever process made it. */
  at(revision: number): Promise<LiveJobs>;
  /** Starts afresh once most of the index is versions that have gone. Searches go on meanwhile. */
  compact(): Promise<void>;
}

export const latestRevision = async (db: Db): Promise<number> =>
  (await db.selectFrom("installation").select("revision").executeTakeFirstOrThrow()).revision;

export async function openJobIndex(db: Db): Promise<JobIndex> {
  async function readSince(jobs: LiveJobs, seen: number): Promise<void> {
    let after = sql<boolean>`postings.revision > ${seen}`;
    while (true) {
      const rows = await selectPostings(db)
        .where(after)
        .orderBy("postings.revision")
        .orderBy("postings.id")
        .limit(ROWS_A_READ)
        .execute();
      for (const row of rows) jobs.apply(row);
      const last = rows[ROWS_A_READ - 1];
      if (!last) return;
      after = sql`(postings.revision, postings.id) > (${last.revision}, ${last.id})`;
      await setImmediate();
    }
  }

  async function load() {
    const loaded = { jobs: new LiveJobs(), seen: await latestRevision(db) };
    await readSince(loaded.jobs, -1);
    return loaded;
  }

  let current = await load();
  const updating = new Mutex();

  return {
    async at(revision) {
      if (revision <= current.seen) return current.jobs;
      return updating.runExclusive(async () => {
        if (revision > current.seen) {
          await readSince(current.jobs, current.seen);
          current.seen = revision;
        }
        return current.jobs;
      });
    },
    async compact() {
      if (current.jobs.waste < WASTE_WORTH_A_REBUILD) return;
      const fresh = await load();
      await updating.runExclusive(async () => {
        await readSince(fresh.jobs, fresh.seen);
        current = { jobs: fresh.jobs, seen: Math.max(fresh.seen, current.seen) };
      });
    },
  };
}
