import { noBusiness } from "@local-job-map/core/contract/business";
import { notFound } from "@local-job-map/core/contract/refusal";
import { timeZoneOf } from "@local-job-map/core/rules/service-areas";
import type { Db, Row } from "../../db/database";
import { type NamedPosting, selectPostings } from "./job-text";

export type Location = Row<"locations"> & { inServiceArea: boolean; timeZone: string };

/** An employer with the locations that it hasn't retired, oldest first. */
export type Business = Row<"employers"> & { locations: Location[] };

export const describeLocation = (row: Row<"locations">): Location => ({
  ...row,
  inServiceArea: row.serviceAreaId !== null,
  timeZone: timeZoneOf(row.serviceAreaId),
});

export const locationOf = async (db: Db, { locationId }: { locationId: string }): Promise<Location> =>
  describeLocation(await db.selectFrom("locations").selectAll().where("id", "=", locationId).executeTakeFirstOrThrow());

export async function findBusiness(db: Db, userId: string): Promise<Business | undefined> {
  const employer = await db.selectFrom("employers").selectAll().where("userId", "=", userId).executeTakeFirst();
  if (!employer) return undefined;
  const locations = await db
    .selectFrom("locations")
    .selectAll()
    .where("employerId", "=", employer.id)
    .where("retiredAt", "is", null)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  return { ...employer, locations: locations.map(describeLocation) };
}

export async function ownBusiness(db: Db, userId: string): Promise<Business> {
  const business = await findBusiness(db, userId);
  if (!business) throw noBusiness();
  return business;
}

/** With no id, the first. */
export function ownLocation({ locations }: Business, id: string | undefined): Location {
  const location = locations.find((candidate) => id === undefined || candidate.id === id);
  if (!location) throw notFound({ field: "locationId" });
  return location;
}

export async function ownPosting(db: Db, userId: string, id: string): Promise<NamedPosting> {
  const posting = await selectPostings(db)
    .where("postings.id", "=", id)
    .where("employers.userId", "=", userId)
    .executeTakeFirst();
  if (!posting) throw notFound();
  return posting;
}
