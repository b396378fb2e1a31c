import { randomUUID } from "node:crypto";
import {
  business,
  lastLocation,
  locationInUse,
  locations,
  MAX_LOCATIONS,
  nameTaken,
  outsideAreas,
  tooManyLocations,
} from "@local-job-map/core/contract/business";
import { idTaken } from "@local-job-map/core/contract/refusal";
import type { Trx } from "../../db/database";
import { handle } from "../../feature";
import { type ConfirmedPlace, confirmPlace } from "../../geocoding/confirm-place";
import { type Business, describeLocation, findBusiness, ownBusiness, ownLocation } from "../postings/access";
import { deadline } from "../postings/deadline";
import { selectPostings } from "../postings/job-text";
import { carriedAlong, differs, publicPlace, storePostings } from "../postings/lifecycle";
import { rename } from "./name";

const unclosedAt = (trx: Trx, locationId: string) =>
  selectPostings(trx).where("postings.locationId", "=", locationId).where("postings.status", "!=", "closed").execute();

/** Adds or changes a location, and takes its postings along. */
async function place(
  trx: Trx,
  owner: Business,
  named: { id: string; name: string },
  where: ConfirmedPlace,
  now: number,
) {
  const changes = { ...named, ...where };
  const location = describeLocation(
    await trx
      .insertInto("locations")
      .values({ ...changes, employerId: owner.id, createdAt: now })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(changes))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );

  const postings = await unclosedAt(trx, location.id);
  if (!location.inServiceArea && postings.some(({ status }) => status !== "draft"))
    throw outsideAreas({ field: "address" });
  const moved = postings.flatMap((posting) => {
    const { expiresAt } = deadline(posting.applyBy, location.timeZone, now);
    const there = publicPlace(location, posting.showFullAddress);
    // Within its rounding cell an area-only posting doesn't move at all: even a new ZIP code would narrow it down.
    const stays = posting.showFullAddress ? !differs(posting, there) : !differs(posting, there, ["lat", "lng"]);
    return stays ? [] : carriedAlong(posting, { ...there, expiresAt }, owner.trusted, now);
  });
  await storePostings(trx, moved);
  return { ...location, movedPostings: moved };
}

export const saveBusiness = handle(business.save, ({ businessName, ...pin }, { db, user, geocoder, now }) => {
  const where = confirmPlace(geocoder, pin, "business");
  return db.transaction().execute(async (trx) => {
    if (!(await findBusiness(trx, user.id))) {
      const employer = { id: randomUUID(), userId: user.id, businessName, trusted: false, createdAt: now() };
      await trx.insertInto("employers").values(employer).execute();
    }
    const owner = await ownBusiness(trx, user.id);
    await rename(trx, owner, businessName, now());
    const { id, name } = owner.locations[0] ?? { id: randomUUID(), name: where.city };
    return place(trx, owner, { id, name }, where, now());
  });
});

export const saveLocation = handle(locations.save, ({ id, name, ...pin }, { db, user, geocoder, now }) => {
  const where = confirmPlace(geocoder, pin, "business");
  return db.transaction().execute(async (trx) => {
    const owner = await ownBusiness(trx, user.id);
    const others = owner.locations.filter((location) => location.id !== id);
    const isNew = others.length === owner.locations.length;
    if (isNew && (await trx.selectFrom("locations").select("id").where("id", "=", id).executeTakeFirst()))
      throw idTaken();
    if (others.length >= MAX_LOCATIONS) throw tooManyLocations();
    if (others.some((other) => other.name.toLowerCase() === name.toLowerCase())) throw nameTaken();
    return place(trx, owner, { id, name }, where, now());
  });
});

export const retireLocation = handle(locations.retire, async ({ id }, { db, user, now }) => {
  await db.transaction().execute(async (trx) => {
    const owner = await ownBusiness(trx, user.id);
    ownLocation(owner, id);
    if (owner.locations.length === 1) throw lastLocation();
    if ((await unclosedAt(trx, id)).some(({ status }) => status !== "draft")) throw locationInUse();
    await trx.updateTable("locations").set({ retiredAt: now() }).where("id", "=", id).execute();
  });
  return {};
});
