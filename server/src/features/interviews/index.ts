import { threadClosed } from "@local-job-map/core/contract/applications";
import { interviews, timeNotOffered } from "@local-job-map/core/contract/interviews";
import { invalidField, notFound } from "@local-job-map/core/contract/refusal";
import { DAY } from "@local-job-map/core/rules/calendar";
import type { Db, Trx } from "../../db/database";
import { type Feature, handle } from "../../feature";
import type { Viewer } from "../../http/sessions";
import { checkWritable, ownThread } from "../applications/access";
import { append } from "../applications/thread";
import { locationOf } from "../postings/access";
import { instantOf } from "../postings/deadline";
import { calendarFile } from "./calendar-file";

const FURTHEST_AHEAD = 365 * DAY;

const interviewOf = (db: Db, applicationId: string) =>
  db.selectFrom("interviews").selectAll().where("applicationId", "=", applicationId).executeTakeFirst();

async function openThread(trx: Trx, user: Viewer, id: string) {
  const thread = await ownThread(trx, user, id);
  await checkWritable(trx, thread);
  if (thread.status === "closed") throw threadClosed();
  return thread;
}

const offer = handle(
  interviews.offer,
  async ({ applicationId, times: wallTimes, place, minutes }, { db, user, now }) => {
    await db.transaction().execute(async (trx) => {
      const thread = await openThread(trx, user, applicationId);
      const { timeZone } = await locationOf(trx, thread);
      const times = [...new Set(wallTimes.map((time) => instantOf(time, timeZone)))].sort((a, b) => a - b);
      if (times.some((time) => time <= now() || time > now() + FURTHEST_AHEAD)) {
        throw invalidField("times", {
          en: "Choose times in the year ahead.",
          es: "Elige horarios dentro del próximo año.",
        });
      }
      const row = { applicationId, place, minutes, times: JSON.stringify(times), chosenTime: null };
      await trx
        .insertInto("interviews")
        .values(row)
        .onConflict((conflict) => conflict.column("applicationId").doUpdateSet(row))
        .execute();
      await append(trx, thread, { kind: "interviewOffered" }, now());
    });
    return {};
  },
);

const pick = handle(interviews.pick, async ({ applicationId, time }, { db, user, now }) => {
  await db.transaction().execute(async (trx) => {
    const thread = await openThread(trx, user, applicationId);
    const interview = await interviewOf(trx, applicationId);
    if (interview?.chosenTime === time) return;
    if (!interview?.times.includes(time) || time <= now()) throw timeNotOffered();
    await trx.updateTable("interviews").set({ chosenTime: time }).where("applicationId", "=", applicationId).execute();
    await append(trx, thread, { kind: "interviewBooked" }, now());
  });
  return {};
});

const calendar = handle(interviews.calendar, async ({ applicationId }, { db, user, language, site, now }) => {
  const thread = await ownThread(db, user, applicationId);
  const interview = await interviewOf(db, applicationId);
  if (!interview?.chosenTime) throw notFound();
  const { timeZone } = await locationOf(db, thread);
  const booking = { ...interview, start: interview.chosenTime, timeZone };
  return { ics: calendarFile(thread, booking, { language, siteUrl: site.url, now: now() }) };
});

export const interviewsFeature: Feature = { handlers: [offer, pick, calendar] };
