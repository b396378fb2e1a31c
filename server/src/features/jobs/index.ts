import { HOUR } from "@local-job-map/core/rules/calendar";
import type { Feature } from "../../feature";
import { get, route } from "./detail";
import { inBox, reach } from "./in-box";
import { list, nearest } from "./list";

export const jobsFeature: Feature = {
  handlers: [inBox, reach, list, nearest, get, route],
  tasks: [{ name: "compact the job index", everyMs: HOUR, run: ({ jobIndex }) => jobIndex.compact() }],
  personalData: {
    export: async (db, user) => ({
      travelTimes: await db.selectFrom("travelTimes").selectAll().where("seekerId", "=", user.id).execute(),
    }),
    async erase(trx, user) {
      await trx.deleteFrom("travelTimes").where("seekerId", "=", user.id).execute();
    },
  },
};
