import { SECOND } from "@local-job-map/core/rules/calendar";
import type { Feature } from "../../feature";
import { sendDigests } from "./digests";
import { alertsOf, create, endAlerts, list, remove } from "./manage";
import { newJobs } from "./notice";
import { unsubscribeRoutes } from "./unsubscribe";

export const alertsFeature: Feature = {
  handlers: [create, list, remove],
  routes: unsubscribeRoutes,
  notices: [newJobs],
  tasks: [{ name: "send job alerts", everyMs: 30 * SECOND, run: sendDigests }],
  personalData: {
    export: async (db, user) => ({ alerts: await alertsOf(db, user.id) }),
    async erase(trx, user) {
      await endAlerts(trx, user.id);
      await trx.deleteFrom("digests").where("seekerId", "=", user.id).execute();
    },
  },
};
