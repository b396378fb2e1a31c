import { notFound } from "@local-job-map/core/contract/refusal";
import type { Db } from "../../db/database";
import type { Viewer } from "../../http/sessions";
import { isOpen, jobTextOf, lastLiveText, selectPostings } from "../postings/job-text";
import { ageOf } from "./prepare-search";

/**
 * A posting as this person may read it. Its owner and reviewers get its current text. Others get it while it is
 * open, and those who saved it or applied still get its last live version afterwards.
 */
export async function visibleJob(db: Db, user: Viewer, id: string, now: number) {
  const posting = await selectPostings(db)
    .leftJoin("savedJobs", (join) =>
      join.onRef("savedJobs.postingId", "=", "postings.id").on("savedJobs.seekerId", "=", user.id),
    )
    .leftJoin("applications", (join) =>
      join.onRef("applications.postingId", "=", "postings.id").on("applications.seekerId", "=", user.id),
    )
    .select(["employers.userId as ownerId", "savedJobs.savedAt", "applications.id as applicationId"])
    .where("postings.id", "=", id)
    .executeTakeFirst();
  if (!posting) throw notFound();

  const { applicationId, ownerId } = posting;
  const [open, saved] = [isOpen(posting, now), posting.savedAt !== null];
  if (user.role === "reviewer" || ownerId === user.id) return { text: jobTextOf(posting), open, saved, applicationId };

  const text = lastLiveText(posting);
  const oldEnough = user.role !== "seeker" || ageOf(user, now) >= (text?.minimumAge ?? 0);
  if (!text || !(applicationId || (oldEnough && (open || saved)))) throw notFound();
  return { text, open, saved, applicationId };
}
