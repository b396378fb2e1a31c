import { postings } from "@local-job-map/core/contract/postings";
import { page } from "../../db/paging";
import { handle } from "../../feature";
import { ownPosting } from "./access";
import { isOpen, jobTextOf, type NamedPosting, selectPostings } from "./job-text";

const forOwner = <Posting extends NamedPosting>(posting: Posting, now: number) => ({
  ...posting,
  ...jobTextOf(posting),
  rejectReason: posting.status === "pending" ? null : posting.rejectReason,
  expired: posting.status === "live" && !isOpen(posting, now),
});

export const own = handle(postings.own, async ({ id }, { db, user, now }) =>
  forOwner(await ownPosting(db, user.id, id), now()),
);

export const mine = handle(postings.mine, async ({ cursor, locationId, status }, { db, user, now }) => {
  let query = selectPostings(db)
    .select((eb) => {
      const applicants = eb
        .selectFrom("applications")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("applications.postingId", "=", "postings.id");
      return [
        applicants.$asScalar().$notNull().as("applicants"),
        applicants.where("applications.status", "=", "sent").$asScalar().$notNull().as("newApplicants"),
      ];
    })
    .where("postings.employerId", "=", (eb) => eb.selectFrom("employers").select("id").where("userId", "=", user.id));
  if (locationId) query = query.where("postings.locationId", "=", locationId);
  if (status) query = query.where("postings.status", "=", status);

  const { items, nextCursor } = await page(query, {
    cursor,
    by: ["postings.createdAt", "postings.id"],
    direction: "desc",
    placeOf: (row) => [row.createdAt, row.id],
  });
  return { items: items.map((posting) => forOwner(posting, now())), nextCursor };
});
