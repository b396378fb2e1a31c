import {
  alreadyApplied,
  applications,
  blocked,
  jobClosed,
  tooYoungForJob,
} from "@local-job-map/core/contract/applications";
import { noHome } from "@local-job-map/core/contract/home";
import { idTaken, notFound } from "@local-job-map/core/contract/refusal";
import { handle } from "../../feature";
import { ageOf } from "../jobs/prepare-search";
import { isOpen, selectPostings } from "../postings/job-text";
import { blockersAmong, ownThread } from "./access";
import { tell } from "./notices";

export const create = handle(applications.create, ({ id, postingId, message, phone }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const stored = trx.selectFrom("applications").select(["id", "status", "seekerId", "postingId"]);
    const repeated = await stored.where("id", "=", id).executeTakeFirst();
    if (repeated?.seekerId === user.id && repeated.postingId === postingId) return repeated;
    if (repeated) throw idTaken();
    if (await stored.where("seekerId", "=", user.id).where("postingId", "=", postingId).executeTakeFirst())
      throw alreadyApplied();

    const posting = await selectPostings(trx)
      .select("employers.userId")
      .where("postings.id", "=", postingId)
      .executeTakeFirst();
    if (!posting || posting.liveAt === null) throw notFound();
    if (!isOpen(posting, now())) throw jobClosed();
    if (ageOf(user, now()) < posting.minimumAge) throw tooYoungForJob();
    if ((await blockersAmong(trx, user.id, posting.userId)).length > 0) throw blocked();

    // These two columns are all of the home that an employer ever gets.
    const area = await trx
      .selectFrom("homes")
      .select(["city as seekerCity", "zip as seekerZip"])
      .where("userId", "=", user.id)
      .executeTakeFirst();
    if (!area) throw noHome();

    await trx
      .insertInto("applications")
      .values({
        ...{ id, postingId, employerId: posting.employerId, seekerId: user.id, message, phone: phone || null, ...area },
        ...{ status: "sent", readOnly: false, lastPosition: 0, createdAt: now(), activeAt: now() },
        ...{ seekerReadTo: 0, seekerUnread: 0, employerReadTo: 0, employerUnread: 1 },
      })
      .execute();
    const thread = await ownThread(trx, user, id);
    await tell(trx, "employer", thread, "applied", now());
    return thread;
  }),
);
