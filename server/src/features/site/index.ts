import { site } from "@local-job-map/core/contract/site";
import { type Feature, handle } from "../../feature";
import { operatorPages } from "./operator-pages";

const info = handle(site.info, async (_, { demo, settings }) => ({
  demo,
  mapStyleUrl: settings.MAP_STYLE_URL ?? null,
}));

export const siteFeature: Feature = { handlers: [info], routes: operatorPages };
