import { geocode } from "@local-job-map/core/contract/geocode";
import { type Feature, handle } from "../../feature";

export const geocodeFeature: Feature = {
  handlers: [
    handle(geocode.search, async ({ query }, { geocoder }) => ({ matches: geocoder.search(query) })),
    handle(geocode.suggest, async ({ query }, { geocoder }) => ({ matches: geocoder.suggest(query) })),
    handle(geocode.reverse, async (point, { geocoder }) => ({ match: geocoder.reverse(point) ?? null })),
  ],
};
