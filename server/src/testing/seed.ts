import { randomUUID } from "node:crypto";
import type { Client } from "@local-job-map/core/client";
import { addDays, DAY, dateIn } from "@local-job-map/core/rules/calendar";
import { areaPoint, EARTH_RADIUS_MILES, type Point } from "@local-job-map/core/rules/distance";
import type { Shift } from "@local-job-map/core/rules/job-terms";
import type { Role } from "@local-job-map/core/rules/roles";
import type { Row } from "../db/database";
import { nextRevision } from "../db/revision";
import { insertUser, signInAs } from "../features/account/users";
import type { Services } from "../services";

export const DENVER = { lat: 39.7392, lng: -104.9903 };
const DENVER_PLACE = { ...DENVER, city: "Denver", state: "CO", zip: "80202", serviceAreaId: "colorado" } as const;

export const milesNorth = ({ lat, lng }: Point, miles: number): Point => ({
  lat: lat + (miles / EARTH_RADIUS_MILES) * (180 / Math.PI),
  lng,
});

type NewPosting = Partial<Omit<Row<"postings">, "shifts" | "lastLive">> & { shifts?: Shift[] };

/** Puts people and postings straight into the database, so that a test starts where its subject does. */
export function seeder(services: Pick<Services, "db" | "signer" | "now">, client: (token: string) => Client) {
  const { db, now } = services;

  async function person(role: Role, profile: Partial<Row<"users">> = {}) {
    const email = profile.email ?? `${role}-${randomUUID()}@example.com`;
    const defaults = { role, email, displayName: `Test ${role}`, birthDate: "1995-05-05", createdAt: now() };
    const session = await signInAs(db, services, await insertUser(db, { ...defaults, ...profile }));
    return { id: session.user.id, email, ...session, api: client(session.token) };
  }

  /** Lives in central Denver, with a 10-mile radius. */
  async function seeker({ home, ...profile }: Partial<Row<"users">> & { home?: Partial<Row<"homes">> } = {}) {
    const who = await person("seeker", profile);
    const defaults = { userId: who.id, ...DENVER_PLACE, street: "1 Home St", radiusMiles: 10, version: 1 };
    await db
      .insertInto("homes")
      .values({ ...defaults, ...home })
      .execute();
    return { ...who, user: { ...who.user, setUp: true } };
  }

  /** Has one location in central Denver. */
  async function employer(
    options: { businessName?: string; trusted?: boolean; location?: Partial<Row<"locations">> } = {},
  ) {
    const { businessName = "Test Market", trusted = true, location } = options;
    const who = await person("employer");
    const [employerId, locationId, createdAt] = [randomUUID(), randomUUID(), now()];
    await db
      .insertInto("employers")
      .values({ id: employerId, userId: who.id, businessName, trusted, createdAt })
      .execute();
    await db
      .insertInto("locations")
      .values({
        id: locationId,
        employerId,
        name: "Main",
        street: "100 Sample St",
        ...DENVER_PLACE,
        createdAt,
        ...location,
      })
      .execute();
    return { ...who, user: { ...who.user, setUp: true }, employerId, locationId };
  }

  /** Live cashier jobs at $20 an hour in central Denver, unless told otherwise. Returns their ids. */
  async function postings({ employerId, locationId }: { employerId: string; locationId: string }, each: NewPosting[]) {
    const time = now();
    const rows = each.map(({ shifts = [], ...changes }) => {
      const id = changes.id ?? randomUUID();
      const row = {
        ...({ id, employerId, locationId, jobId: id, status: "live", version: 1 } as const),
        ...({ title: "Cashier", category: "retail", payType: "hourly", payMinCents: 2000, payMaxCents: null } as const),
        ...({ schedule: "Weekdays", description: "Help customers.", otherPay: "", benefits: "" } as const),
        ...({ shifts: JSON.stringify(shifts), noExperience: false, minimumAge: 16 } as const),
        ...{ applyBy: addDays(dateIn("America/Denver", time), 30), expiresAt: time + 30 * DAY },
        ...{ showFullAddress: true, street: "100 Sample St", city: "Denver", state: "CO", zip: "80202", ...DENVER },
        ...{ createdAt: time, updatedAt: time, liveAt: time },
        ...changes,
      };
      return row.showFullAddress ? row : { ...row, street: null, ...areaPoint(row) };
    });
    await db.transaction().execute(async (trx) => {
      const revision = await nextRevision(trx);
      for (const row of rows)
        await trx
          .insertInto("postings")
          .values({ ...row, revision })
          .execute();
    });
    return rows.map(({ id }) => id);
  }

  return {
    person,
    seeker,
    employer,
    reviewer: () => person("reviewer", { birthDate: null }),
    postings,
    /** One posting, by a new trusted employer unless `by` names one. */
    async posting({ by, ...changes }: NewPosting & { by?: { employerId: string; locationId: string } } = {}) {
      const [id] = await postings(by ?? (await employer()), [changes]);
      return id as string;
    },
  };
}
