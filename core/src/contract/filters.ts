import * as v from "valibot";
import { CATEGORIES, EMPLOYMENT_TYPES, SHIFTS } from "../rules/job-terms";
import { PAY_TYPES, PAY_UNITS } from "../rules/pay";
import { TRAVEL_MODES } from "../rules/travel";
import { Dollars, line } from "./fields";

export const MAX_COMMUTE_MINUTES = 120;
export const MAX_SEARCH_LENGTH = 100;

export const TravelMode = v.picklist(TRAVEL_MODES);

export const Commute = v.object({
  mode: TravelMode,
  maxMinutes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_COMMUTE_MINUTES)),
});

export const Filters = v.object({
  minPay: v.optional(v.object({ amount: Dollars, unit: v.picklist(PAY_UNITS) })),
  maxMiles: v.optional(v.pipe(v.number(), v.finite(), v.gtValue(0))),
  payType: v.optional(v.picklist(PAY_TYPES)),
  categories: v.optional(v.pipe(v.array(v.picklist(CATEGORIES)), v.maxLength(20))),
  employmentType: v.optional(v.picklist(EMPLOYMENT_TYPES)),
  shifts: v.optional(v.pipe(v.array(v.picklist(SHIFTS)), v.maxLength(20))),
  noExperience: v.optional(v.boolean()),
  text: v.optional(line(MAX_SEARCH_LENGTH, { required: false })),
  commute: v.optional(Commute),
});
