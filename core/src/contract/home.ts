import * as v from "valibot";
import { Latitude, Longitude, Nothing, say } from "./fields";
import { Address } from "./geocode";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const RADIUS_MILES = { min: 1, max: 50, default: 10 } as const;

const BAD_RADIUS = say({ en: "Choose 1 to 50 whole miles.", es: "Elige de 1 a 50 millas enteras." });

export const noHome = refusal("NO_HOME", 409, {
  en: "Set your home first.",
  es: "Primero indica dónde vives.",
});

/** Only its seeker ever gets this. */
export const Home = v.object({
  lat: v.number(),
  lng: v.number(),
  street: v.string(),
  city: v.string(),
  state: v.string(),
  zip: v.string(),
  inServiceArea: v.boolean(),
  radiusMiles: v.number(),
});
export type Home = v.InferOutput<typeof Home>;

export const home = group("home", {
  get: {
    summary: "The seeker's home and radius",
    access: ["seeker"],
    kind: "read",
    input: Nothing,
    output: v.object({ home: v.nullable(Home) }),
  },
  set: {
    summary: "Save the seeker's home and radius",
    access: ["seeker"],
    kind: "write",
    input: v.object({
      address: v.optional(Address),
      lat: Latitude,
      lng: Longitude,
      radiusMiles: v.pipe(
        v.number(BAD_RADIUS),
        v.integer(BAD_RADIUS),
        v.minValue(RADIUS_MILES.min, BAD_RADIUS),
        v.maxValue(RADIUS_MILES.max, BAD_RADIUS),
      ),
    }),
    output: Home,
  },
});
