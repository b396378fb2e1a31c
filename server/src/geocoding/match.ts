import type { GeocodeMatch, Precision } from "@local-job-map/core/contract/geocode";
import type { Point } from "@local-job-map/core/rules/distance";
import { serviceAreaOf } from "@local-job-map/core/rules/service-areas";

export interface Locality {
  city: string;
  state: string;
  zip: string;
  /** Five-digit FIPS code. */
  county: string;
}

export type Site = Locality & Point;

export interface Match extends GeocodeMatch {
  /** Number, street and unit; empty for a bare ZIP code or town. */
  street: string;
}

export const MAX_MATCHES = 8;

export const countyOf = ({ stateFips, countyFips }: GeocodeMatch): string => stateFips + countyFips;

const sixDecimals = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

export function toMatch(site: Site, precision: Precision, street: string, streetNotFound = false): Match {
  const { city, state, zip, county } = site;
  // A town has many ZIP codes, and the address must not seem to name one.
  const region = precision === "city" ? state : `${state} ${zip}`;
  return {
    matchedAddress: [street, city, region].filter(Boolean).join(", "),
    street,
    lat: sixDecimals(site.lat),
    lng: sixDecimals(site.lng),
    stateFips: county.slice(0, 2),
    countyFips: county.slice(2),
    city,
    state,
    zip,
    precision,
    inServiceArea: serviceAreaOf(site) !== undefined,
    streetNotFound,
  };
}
