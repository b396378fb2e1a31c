import * as v from "valibot";
import { Id, Latitude, Longitude, line, Nothing } from "./fields";
import { Address } from "./geocode";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const MAX_LOCATIONS = 200;

export const noBusiness = refusal("NO_BUSINESS", 409, {
  en: "Set up your business first.",
  es: "Primero configura tu negocio.",
});

export const outsideAreas = refusal("OUTSIDE_AREAS", 409, {
  en: "Posting is only available in covered areas.",
  es: "Solo se puede publicar en las zonas con cobertura.",
});

export const tooManyLocations = refusal("TOO_MANY_LOCATIONS", 409, {
  en: `A business can have ${MAX_LOCATIONS} locations. Retire one first.`,
  es: `Un negocio puede tener ${MAX_LOCATIONS} ubicaciones. Retira una primero.`,
});

export const nameTaken = refusal(
  "NAME_TAKEN",
  409,
  { en: "Another of your locations has this name.", es: "Otra de tus ubicaciones ya tiene este nombre." },
  { field: "name" },
);

export const lastLocation = refusal("LAST_LOCATION", 409, {
  en: "A business needs one location. Add another first, or move this one.",
  es: "Un negocio necesita una ubicación. Agrega otra primero o mueve esta.",
});

export const locationInUse = refusal("LOCATION_IN_USE", 409, {
  en: "This location has open postings. Close them first.",
  es: "Esta ubicación tiene anuncios abiertos. Ciérralos primero.",
});

/** Only its owner and reviewers get this. */
export const Location = v.object({
  id: v.string(),
  name: v.string(),
  street: v.string(),
  city: v.string(),
  state: v.string(),
  zip: v.string(),
  lat: v.number(),
  lng: v.number(),
  inServiceArea: v.boolean(),
  timeZone: v.string(),
});
export type Location = v.InferOutput<typeof Location>;

const PIN = { address: Address, lat: Latitude, lng: Longitude };
const Placed = v.object({
  ...Location.entries,
  movedPostings: v.array(v.object({ id: v.string(), title: v.string() })),
});

export const BusinessName = line(100);

export const business = group("business", {
  get: {
    summary: "The employer's business and its locations",
    access: ["employer"],
    kind: "read",
    input: Nothing,
    output: v.object({
      business: v.nullable(v.object({ businessName: v.string(), trusted: v.boolean(), locations: v.array(Location) })),
    }),
  },
  save: {
    summary: "Set the business's name and its first location",
    access: ["employer"],
    kind: "write",
    input: v.object({ businessName: BusinessName, ...PIN }),
    output: Placed,
  },
  rename: {
    summary: "Change the business's name",
    access: ["employer"],
    kind: "write",
    input: v.object({ businessName: BusinessName }),
    output: Nothing,
  },
});

export const locations = group("locations", {
  save: {
    summary: "Add a location, or rename or move one; its postings move with it",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id, name: line(60), ...PIN }),
    output: Placed,
  },
  retire: {
    summary: "Retire a location that has no open postings",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id }),
    output: Nothing,
  },
});
