import { setImmediate } from "node:timers/promises";
import type { JobSummary } from "@local-job-map/core/contract/jobs";
import { DAY, HOUR, MINUTE } from "@local-job-map/core/rules/calendar";
import { notify } from "../../notifications/notice";
import type { Services } from "../../services";
import { prepareSearch, type Seeker } from "../jobs/prepare-search";
import { alertsOf } from "./manage";
import { newJobs } from "./notice";

const SEEKERS_A_BATCH = 200;
const BATCHES_A_RUN = 25;
const JOBS_A_MAIL = 10;
/** A posting's time is taken before it commits, and maybe on another server's clock. */
const SETTLING_TIME = MINUTE;

/** Nearest first. */
async function jobsNewTo(services: Services, seeker: Seeker, from: number, to: number): Promise<JobSummary[]> {
  const distances = new Map<JobSummary, number>();
  for (const { filters, createdAt } of await alertsOf(services.db, seeker.id)) {
    const { jobs, search } = await prepareSearch(services, seeker, filters, { wait: true });
    const since = Math.max(from, createdAt);
    const matches = jobs.search(search);
    matches.slots().forEach((slot, at) => {
      const job = jobs.summary(slot);
      if (job.liveAt > since && job.liveAt <= to) distances.set(job, matches.distance[at] as number);
    });
  }
  const nearestFirst = [...distances].sort((a, b) => a[1] - b[1]);
  // A job edited between two alerts' searches is there twice.
  return [...new Map(nearestFirst.map(([job]) => [job.id, job])).values()];
}

/** Returns whether more may be due. */
async function sendBatch(services: Services): Promise<boolean> {
  const { db } = services;
  const now = services.now();
  const due = await db
    .selectFrom("digests")
    .innerJoin("users", "users.id", "digests.seekerId")
    .leftJoin("homes", "homes.userId", "users.id")
    .select(["users.id", "users.birthDate", "homes.userId as homeOwner", "digests.coveredTo", "digests.dueAt"])
    .where("digests.dueAt", "<=", now)
    .orderBy("digests.dueAt")
    .limit(SEEKERS_A_BATCH)
    .execute();
  if (due.length === 0) return false;

  const coveredTo = now - SETTLING_TIME;
  const digests: { seeker: (typeof due)[number]; jobs: JobSummary[] }[] = [];
  for (const seeker of due) {
    digests.push({
      seeker,
      jobs: seeker.homeOwner ? await jobsNewTo(services, seeker, seeker.coveredTo, coveredTo) : [],
    });
    await setImmediate();
  }

  await db.transaction().execute(async (trx) => {
    for (const { seeker, jobs } of digests) {
      // Another server may have got there first.
      const claimed = await trx
        .updateTable("digests")
        .set({ coveredTo: Math.max(coveredTo, seeker.coveredTo), dueAt: now + (jobs.length > 0 ? DAY : HOUR) })
        .where("seekerId", "=", seeker.id)
        .where("dueAt", "=", seeker.dueAt)
        .returning("seekerId")
        .executeTakeFirst();
      if (!claimed || jobs.length === 0) continue;
      const postingIds = jobs
        .slice(0, JOBS_A_MAIL)
        .map(({ id }) => id)
        .join();
      await notify(trx, newJobs, {
        userId: seeker.id,
        refs: { seekerId: seeker.id, postingIds, count: String(jobs.length) },
        now,
      });
    }
  });
  return due.length === SEEKERS_A_BATCH;
}

/** Looks hourly until there is something new, and then waits a day. A run is short, so that shutdown is too. */
export async function sendDigests(services: Services): Promise<void> {
  for (let batch = 0; batch < BATCHES_A_RUN; batch++) if (!(await sendBatch(services))) return;
}
