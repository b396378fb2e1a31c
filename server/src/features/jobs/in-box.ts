import { jobs as contract } from "@local-job-map/core/contract/jobs";
import { Clustering } from "@local-job-map/core/rules/clustering";
import { type Bbox, boxAround } from "@local-job-map/core/rules/distance";
import { handle } from "../../feature";
import type { Search } from "./live-jobs";
import { prepareSearch } from "./prepare-search";

const DEFAULT_SCREEN = { width: 900, height: 900 };

/** The part of the box that can hold matches, which is what a caller with no screen would want drawn. */
function clipped([west, south, east, north]: Bbox, { home, criteria }: Search): Bbox {
  const around = boxAround(home, Math.max(0, criteria.maxMiles) * 1.001);
  const within = (low: number, high: number, value: number) => Math.min(high, Math.max(low, value));
  return [
    within(west, east, around[0]),
    within(south, north, around[1]),
    within(west, east, around[2]),
    within(south, north, around[3]),
  ];
}

export const inBox = handle(contract.inBox, async ({ bbox, filters, screen }, context) => {
  const { jobs, search, commuteState } = await prepareSearch(context, context.user, filters);
  const clustering = new Clustering(screen ? bbox : clipped(bbox, search), screen ?? DEFAULT_SCREEN);
  const { count, slot, x, y } = jobs.search(search, bbox);
  for (let at = 0; at < count; at++) clustering.add(slot[at] as number, x[at] as number, y[at] as number);
  const { total, pins, clusters } = clustering.finish();
  return { total, pins: pins.map((slot) => jobs.summary(slot)), clusters, ...commuteState };
});

export const reach = handle(contract.reach, async (commute, context) => {
  const { area, commuteState } = await prepareSearch(context, context.user, { commute });
  return { area, ...commuteState };
});
