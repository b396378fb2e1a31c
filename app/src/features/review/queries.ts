import { SECOND } from "@local-job-map/core/rules/calendar";
import type { Name } from "../../api/procedures";
import { usePages } from "../../api/reads";
import { useWrite } from "../../api/writes";

/** Other people's data is not left on a reviewer's device. */
export const NOT_KEPT = { keep: false };
const WATCHED = { ...NOT_KEPT, refetchInterval: 30 * SECOND };

export const useReviewQueue = () => usePages("reviews.queue", {}, WATCHED);
export const useOpenReports = () => usePages("reports.list", {}, WATCHED);
export const useQueueCount = () => useReviewQueue().items?.length;
export const useOpenReportCount = () => useOpenReports().items?.length;

export const useStaffWrite = <N extends Name>(name: N) =>
  useWrite(name, { refreshes: ["reviews.queue", "reviews.get", "reviews.record", "reports.list"] });
