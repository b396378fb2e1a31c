import * as v from "valibot";
import { ROLES } from "../rules/roles";
import { Latitude, Longitude, line } from "./fields";
import { group } from "./procedure";

export const PRECISIONS = ["address", "interpolated", "street", "zip", "city"] as const;
export type Precision = (typeof PRECISIONS)[number];

export const Address = line(200);

export const GeocodeMatch = v.object({
  matchedAddress: v.string(),
  lat: v.number(),
  lng: v.number(),
  stateFips: v.string(),
  countyFips: v.string(),
  city: v.string(),
  state: v.string(),
  zip: v.string(),
  precision: v.picklist(PRECISIONS),
  inServiceArea: v.boolean(),
  /** The typed street isn't in the address data, so the match is only its ZIP code or town. */
  streetNotFound: v.boolean(),
});
export type GeocodeMatch = v.InferOutput<typeof GeocodeMatch>;

const Matches = v.object({ matches: v.array(GeocodeMatch) });

export const geocode = group("geocode", {
  search: {
    summary: "Places that fit a typed address, best first",
    access: ROLES,
    kind: "read",
    input: v.object({ query: Address }),
    output: Matches,
  },
  suggest: {
    summary: "Completions of a partly typed address",
    access: ROLES,
    kind: "read",
    input: v.object({ query: Address }),
    output: Matches,
  },
  reverse: {
    summary: "The nearest known address or place",
    access: ROLES,
    kind: "read",
    input: v.object({ lat: Latitude, lng: Longitude }),
    output: v.object({ match: v.nullable(GeocodeMatch) }),
  },
});
