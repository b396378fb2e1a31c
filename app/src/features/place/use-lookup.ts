import type { ApiError } from "@local-job-map/core/client";
import type { GeocodeMatch } from "@local-job-map/core/contract/geocode";
import type { Point } from "@local-job-map/core/rules/distance";
import { useEffect, useRef, useState } from "react";
import { toApiError } from "../../api/errors";
import { useCache } from "../../api/reads";
import { locate } from "../../platform/location";
import { type PickedPlace, placeOf } from "./picked-place";

export type Lookup =
  | {
      step:
        | "idle"
        | "typing"
        | "searching"
        | "locating"
        | "empty"
        | "notFound"
        | "whichArea"
        | "denied"
        | "unavailable";
    }
  | { step: "which"; matches: GeocodeMatch[] }
  | { step: "failed"; error: ApiError; retry(): void };

/** A fix from Wi-Fi or a cell tower can be blocks off. */
const ROUGH_FIX_METERS = 150;
const PASSING = { keep: false };

/** The ways to a pin: a search, the device's position, or a person's own hand. */
export function useLookup(onPick: (place: PickedPlace) => void) {
  const cache = useCache();
  const [lookup, setLookup] = useState<Lookup>({ step: "idle" });
  // Whatever a person does next overtakes a slow answer.
  const turn = useRef(0);
  useEffect(() => () => void turn.current++, []);

  function settle(result: Lookup | PickedPlace) {
    turn.current++;
    setLookup("step" in result ? result : { step: "idle" });
    if (!("step" in result)) onPick(result);
  }

  async function attempt(step: "searching" | "locating", work: () => Promise<Lookup | PickedPlace>) {
    settle({ step });
    const mine = turn.current;
    const retry = () => attempt(step, work);
    const result = await work().catch((error): Lookup => ({ step: "failed", error: toApiError(error), retry }));
    if (turn.current === mine) settle(result);
  }

  const matchesOf = async (query: string) => (await cache.fetch("geocode.search", { query }, PASSING)).matches;

  async function surroundings({ lat, lng }: Point) {
    const { match } = await cache.fetch("geocode.reverse", { lat, lng }, PASSING);
    return { inServiceArea: match?.inServiceArea ?? false, near: match?.matchedAddress };
  }

  const startAt = (address: string, { lat, lng }: Point, inServiceArea = true): PickedPlace => ({
    address,
    lat,
    lng,
    inServiceArea,
    precision: "unplaced",
  });

  return {
    lookup,
    typing: () => settle({ step: "typing" }),
    choose: (match: GeocodeMatch) => settle(placeOf(match)),
    chooseArea: (address: string, center: Point) => settle(startAt(address, center)),

    search(query: string) {
      if (!query.trim()) return settle({ step: "empty" });
      attempt("searching", async () => {
        const matches = await matchesOf(query);
        if (matches.length > 1) return { step: "which", matches };
        return matches[0] ? placeOf(matches[0]) : { step: "notFound" };
      });
    },

    locate: () =>
      attempt("locating", async () => {
        const fix = await locate();
        if (typeof fix === "string") return { step: fix };
        const { accuracyMeters, ...point } = fix;
        const precision = accuracyMeters > ROUGH_FIX_METERS ? "rough-device" : "device";
        return { ...point, precision, ...(await surroundings(point)) };
      }),

    /** Starts from the typed ZIP code or town, if there is one. */
    placeByHand: (address: string) =>
      attempt("searching", async () => {
        const town = /\b(\d{5})(?:-\d{4})?\s*$/.exec(address)?.[1] ?? /,\s*(\S.*)/.exec(address)?.[1];
        const [match] = town ? await matchesOf(town) : [];
        return match ? startAt(address, match, match.inServiceArea) : { step: "whichArea" };
      }),

    /** The pin moves at once. What it is near follows, and is only a note: the server decides when it is saved. */
    async move(place: PickedPlace, point: Point, onMove: (place: PickedPlace) => void) {
      const moved: PickedPlace = {
        ...point,
        address: place.address,
        inServiceArea: place.inServiceArea,
        precision: "moved",
      };
      settle({ step: "idle" });
      onMove(moved);
      const mine = turn.current;
      const found = await surroundings(point).catch(() => undefined);
      if (found && turn.current === mine) onMove({ ...moved, ...found });
    },
  };
}
