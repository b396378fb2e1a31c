import { applications } from "@local-job-map/core/contract/applications";
import type { ValidInput } from "@local-job-map/core/contract/procedure";
import type { Db } from "../../db/database";
import { page } from "../../db/paging";
import type { Side } from "../../db/tables/applications";
import { handle } from "../../feature";
import type { Viewer } from "../../http/sessions";
import { ownPosting } from "../postings/access";
import { seenBy, selectApplications } from "./access";

type Query = ReturnType<typeof selectApplications>;
type ApplicantFilters = ValidInput<typeof applications.forEmployer>;

async function latestFirst(side: Side, query: Query, cursor: string | null | undefined) {
  const { items, nextCursor } = await page(query, {
    cursor,
    by: ["applications.activeAt", "applications.id"],
    direction: "desc",
    placeOf: (row) => [row.activeAt, row.id],
  });
  return { items: items.map((row) => seenBy(side, row)), nextCursor };
}

export const employerIdOf = (db: Db, user: Viewer) =>
  db.selectFrom("employers").select("id").where("userId", "=", user.id);

export async function applicantsOf(db: Db, user: Viewer, { postingId, locationId, status, cursor }: ApplicantFilters) {
  let query = postingId
    ? selectApplications(db).where("applications.postingId", "=", (await ownPosting(db, user.id, postingId)).id)
    : selectApplications(db).where("applications.employerId", "=", employerIdOf(db, user));
  if (locationId) query = query.where("postings.locationId", "=", locationId);
  if (status) query = query.where("applications.status", "=", status);
  return latestFirst("employer", query, cursor);
}

export const mine = handle(applications.mine, ({ cursor }, { db, user }) =>
  latestFirst("seeker", selectApplications(db).where("applications.seekerId", "=", user.id), cursor),
);

export const forPosting = handle(applications.forPosting, (filters, { db, user }) => applicantsOf(db, user, filters));

export const forEmployer = handle(applications.forEmployer, (filters, { db, user }) => applicantsOf(db, user, filters));

export const unread = handle(applications.unread, (_, { db, user }) => {
  const count = db.selectFrom("applications").select(db.fn.countAll<number>().as("count"));
  const own =
    user.role === "seeker"
      ? count.where("seekerId", "=", user.id).where("seekerUnread", ">", 0)
      : count.where("employerId", "=", employerIdOf(db, user)).where("employerUnread", ">", 0);
  return own.executeTakeFirstOrThrow();
});
