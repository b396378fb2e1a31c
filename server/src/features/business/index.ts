import { business } from "@local-job-map/core/contract/business";
import { type Feature, handle, type PersonalData } from "../../feature";
import { findBusiness } from "../postings/access";
import { closeBusiness } from "../postings/close";
import { jobTextOf, selectPostings } from "../postings/job-text";
import { renameBusiness } from "./name";
import { retireLocation, saveBusiness, saveLocation } from "./places";

const get = handle(business.get, async (_, { db, user }) => ({ business: (await findBusiness(db, user.id)) ?? null }));

const personalData: PersonalData = {
  async export(db, user) {
    const owned = await findBusiness(db, user.id);
    if (!owned) return {};
    const postings = await selectPostings(db).where("employerId", "=", owned.id).execute();
    return { business: owned, postings: postings.map(({ lastLive: _, ...posting }) => jobTextOf(posting)) };
  },

  /** What was public stays, as each posting's last live version, for those who saved it or applied. */
  async erase(trx, user, now) {
    const owned = await findBusiness(trx, user.id);
    if (!owned) return;
    await closeBusiness(trx, owned.id, now);
    await trx.deleteFrom("postings").where("employerId", "=", owned.id).where("status", "=", "draft").execute();
    const nowhere = { city: "", state: "", zip: "", lat: 0, lng: 0 };
    await trx
      .updateTable("postings")
      .set({ ...nowhere, street: null, title: "", description: "", schedule: "", benefits: "", otherPay: "" })
      .where("employerId", "=", owned.id)
      .execute();
    await trx
      .updateTable("locations")
      .set({ ...nowhere, name: "", street: "", retiredAt: now })
      .where("employerId", "=", owned.id)
      .execute();
    await trx.updateTable("employers").set({ businessName: "", trusted: false }).where("id", "=", owned.id).execute();
  },
};

export const businessFeature: Feature = {
  handlers: [get, saveBusiness, renameBusiness, saveLocation, retireLocation],
  personalData,
};
