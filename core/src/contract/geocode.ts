import * as v from "valibot";
import { ROLES } from "../rules/roles";
import { Latitude, Longitude, line } from "./fields";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const PRECISIONS = ["address", "interpolated", "street", "zip", "city"] as const;
export type Precision = (typeof PRECISIONS)[number];

/** The person is told so, and asked to move the pin. */
export const isApproximate = (precision: Precision): boolean => precision !== "address" && precision !== "interpolated";

export const Address = line(200);

export const addressNotFound = refusal(
  "ADDRESS_NOT_FOUND",
  422,
  { en: "We couldn't find that address", es: "No encontramos esa dirección" },
  { field: "address" },
);

export const needsStreet = refusal(
  "NEEDS_STREET",
  422,
  {
    en: "Enter the street address where people will work, not a PO Box.",
    es: "Escribe la dirección del lugar de trabajo, con calle y número, no un apartado postal.",
  },
  { field: "address" },
);

export const pinTooFar = refusal(
  "PIN_TOO_FAR",
  422,
  {
    en: "The pin is too far from that address. Move the pin or correct the address.",
    es: "El marcador está demasiado lejos de esa dirección. Mueve el marcador o corrige la dirección.",
  },
  { field: "address" },
);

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
