import {
  CATEGORIES,
  type Category,
  EMPLOYMENT_TYPES,
  type EmploymentType,
  MINIMUM_AGES,
  type MinimumAge,
  SHIFTS,
  type Shift,
} from "./job-terms";
import { PAY_TYPES, type PayType, type PayUnit, yearlyCents } from "./pay";
import type { Commute } from "./travel";

export interface Filters {
  minPay?: { amount: number; unit: PayUnit };
  maxMiles?: number;
  payType?: PayType;
  categories?: Category[];
  employmentType?: EmploymentType;
  /** Any one of them. */
  shifts?: Shift[];
  noExperience?: boolean;
  text?: string;
  commute?: Commute;
}

interface JobTerms {
  category: Category;
  payType: PayType;
  employmentType: EmploymentType | null;
  shifts: Shift[];
  noExperience: boolean;
  minimumAge: MinimumAge;
}

// Each trait is one bit, so that the map query tests all of a job's terms in one step.
const TRAITS = [
  ...CATEGORIES,
  ...PAY_TYPES,
  ...EMPLOYMENT_TYPES,
  null,
  ...SHIFTS,
  ...MINIMUM_AGES,
  "experience",
] as const;
const bits = (traits: readonly (typeof TRAITS)[number][]): number =>
  traits.reduce<number>((mask, trait) => mask | (1 << TRAITS.indexOf(trait)), 0);

export const traitsOf = ({ category, payType, employmentType, shifts, noExperience, minimumAge }: JobTerms): number =>
  bits([category, payType, employmentType, minimumAge, ...shifts]) | (noExperience ? 0 : bits(["experience"]));

/** Filters in the form that `meets` reads. Words and the commute are judged apart. */
export interface Criteria {
  unwantedTraits: number;
  /** A job needs at least one. */
  wantedTraits: number;
  minYearlyCents: number;
  maxMiles: number;
  now: number;
}

export function criteriaOf(filters: Filters, seeker: { age: number; radiusMiles: number }, now: number): Criteria {
  const { minPay, maxMiles = seeker.radiusMiles, payType, categories, employmentType, shifts, noExperience } = filters;
  return {
    unwantedTraits:
      bits(MINIMUM_AGES.filter((minimum) => minimum > seeker.age)) |
      (categories?.length ? bits(CATEGORIES) ^ bits(categories) : 0) |
      (payType ? bits(PAY_TYPES) ^ bits([payType]) : 0) |
      (employmentType ? bits([...EMPLOYMENT_TYPES, null]) ^ bits([employmentType]) : 0) |
      (noExperience ? bits(["experience"]) : 0),
    wantedTraits: bits(shifts?.length ? shifts : PAY_TYPES),
    minYearlyCents: minPay ? yearlyCents(minPay.amount, minPay.unit) : 0,
    maxMiles: Math.min(maxMiles, seeker.radiusMiles),
    now,
  };
}

/** The one test of a job's terms, on the server and on an offline phone. */
export const meets = (criteria: Criteria, traits: number, topYearlyCents: number, expiresAt: number): boolean =>
  (traits & criteria.unwantedTraits) === 0 &&
  (traits & criteria.wantedTraits) !== 0 &&
  topYearlyCents >= criteria.minYearlyCents &&
  expiresAt > criteria.now;

export const SORTS = ["distance", "pay", "newest"] as const;
export type Sort = (typeof SORTS)[number];

/** The lowest comes first, and ids break ties. `distance` may be anything that grows with the miles. */
export const sortKey = (sort: Sort, distance: number, topYearlyCents: number, liveAt: number): number =>
  sort === "distance" ? distance : sort === "pay" ? -topYearlyCents : -liveAt;
