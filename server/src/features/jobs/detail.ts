import { jobs as contract } from "@local-job-map/core/contract/jobs";
import { milesBetween } from "@local-job-map/core/rules/distance";
import type { Db } from "../../db/database";
import { handle } from "../../feature";
import { visibleJob } from "./access";

const homeOf = (db: Db, userId: string) =>
  db.selectFrom("homes").select(["lat", "lng", "version"]).where("userId", "=", userId).executeTakeFirst();

export const get = handle(contract.get, async ({ id }, { db, user, travel, now }) => {
  const { text, ...standing } = await visibleJob(db, user, id, now());
  const { lat, lng, showFullAddress } = text;
  const home = await homeOf(db, user.id);
  return {
    ...text,
    ...standing,
    id,
    applied: standing.applicationId !== null,
    distanceMiles: home ? milesBetween(home, text) : null,
    travel:
      home && showFullAddress ? await travel.timesFor({ seekerId: user.id, home, posting: { id, lat, lng } }) : null,
  };
});

export const route = handle(contract.route, async ({ id, mode }, { db, user, travel, now }) => {
  const { text } = await visibleJob(db, user, id, now());
  const home = await homeOf(db, user.id);
  return { line: home && text.showFullAddress ? await travel.route(home, text, mode) : null };
});
