import * as v from "valibot";
import { CATEGORIES, EMPLOYMENT_TYPES, MINIMUM_AGES, SHIFTS } from "../rules/job-terms";
import { PAY_TYPES } from "../rules/pay";

/** One version of a posting, as seekers read it. For an area-only posting the point is rounded and the street is null. */
export const JobText = v.object({
  title: v.string(),
  employerName: v.string(),
  category: v.picklist(CATEGORIES),
  payType: v.picklist(PAY_TYPES),
  payMin: v.number(),
  payMax: v.nullable(v.number()),
  otherPay: v.string(),
  benefits: v.string(),
  schedule: v.string(),
  description: v.string(),
  employmentType: v.nullable(v.picklist(EMPLOYMENT_TYPES)),
  shifts: v.array(v.picklist(SHIFTS)),
  noExperience: v.boolean(),
  minimumAge: v.picklist(MINIMUM_AGES),
  /** YYYY-MM-DD; open until that day ends at the job's location. */
  applyBy: v.string(),
  showFullAddress: v.boolean(),
  street: v.nullable(v.string()),
  city: v.string(),
  state: v.string(),
  zip: v.string(),
  lat: v.number(),
  lng: v.number(),
});
export type JobText = v.InferOutput<typeof JobText>;
