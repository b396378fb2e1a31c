import { addressNotFound, isApproximate, needsStreet, pinTooFar } from "@local-job-map/core/contract/geocode";
import { metersBetween, type Point } from "@local-job-map/core/rules/distance";
import { type ServiceAreaId, serviceAreaOf } from "@local-job-map/core/rules/service-areas";
import type { Geocoder, Interpretation } from "./geocoder";
import type { Match } from "./match";

export interface ConfirmedPlace extends Point {
  street: string;
  city: string;
  state: string;
  zip: string;
  serviceAreaId: ServiceAreaId | null;
}

const EXACT_REACH_METERS = 1_000;
const APPROXIMATE_REACH_METERS = 30_000;

/** Decides what a confirmed pin is called and whether it is served. A client's word is never taken for either. */
export function confirmPlace(
  geocoder: Geocoder,
  { address, lat, lng }: Point & { address?: string },
  kind: "home" | "business",
): ConfirmedPlace {
  const pin = { lat, lng };
  const typed = geocoder.interpret(address ?? "");
  const match = matchInReach(typed.candidates, pin);
  const atPin = geocoder.reverse(pin);
  if (kind === "business" && typed.poBoxOnly) throw needsStreet();
  if (kind === "business" && !match) {
    if (typed.candidates.length > 0) throw pinTooFar();
    if (!typed.hasNumber || !atPin) throw addressNotFound();
  }

  // A street that no data knows, typed without a town, belongs wherever its pin was put.
  const placedByHand = typed.candidates.length === 0 && typed.hasNumber;
  const street = match?.street ?? (placedByHand ? typed.street : (atPin?.street ?? ""));
  const { city = "", state = "" } = match ?? atPin ?? {};
  const zip = (match ? zipOf(match, typed, atPin) : atPin?.zip) ?? "";
  const area = serviceAreaOf({ county: geocoder.countyAt(pin) ?? "", zip });
  return { ...pin, street, city, state, zip, serviceAreaId: area?.id ?? null };
}

function matchInReach(matches: Match[], pin: Point): Match | undefined {
  const reach = (match: Match) => (isApproximate(match.precision) ? APPROXIMATE_REACH_METERS : EXACT_REACH_METERS);
  return matches
    .filter((match) => metersBetween(match, pin) <= reach(match))
    .sort((a, b) => metersBetween(a, pin) - metersBetween(b, pin))[0];
}

function zipOf(match: Match, { zip }: Interpretation, atPin: Match | undefined): string {
  if (zip && metersBetween(zip, match) <= APPROXIMATE_REACH_METERS) return zip.zip;
  return match.precision === "city" && atPin ? atPin.zip : match.zip;
}
