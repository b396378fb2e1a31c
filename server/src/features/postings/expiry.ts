import { postings } from "@local-job-map/core/contract/postings";
import { handle } from "../../feature";
import { notice, notify } from "../../notifications/notice";
import type { Services } from "../../services";
import { locationOf, ownPosting } from "./access";
import { checkApplyBy, deadline, defaultApplyBy } from "./deadline";
import { isOpen, selectPostings } from "./job-text";
import { after, storePostings } from "./lifecycle";

const REMINDERS_A_RUN = 500;

export const extend = handle(postings.extend, ({ id, applyBy: wanted }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const posting = await ownPosting(trx, user.id, id);
    const { timeZone } = await locationOf(trx, posting);
    const [, later = posting.applyBy] = [posting.applyBy, defaultApplyBy(timeZone, now())].sort();
    const applyBy = wanted ?? later;
    checkApplyBy(applyBy, timeZone, now());
    await storePostings(trx, [after(posting, "amend", deadline(applyBy, timeZone, now()), now())]);
    return { applyBy };
  }),
);

type Refs = Record<"postingId" | "applyBy", string>;

export const deadlineNear = notice("deadlineNear", async ({ postingId, applyBy }: Refs, language, { db, now }) => {
  const posting = await selectPostings(db).where("postings.id", "=", postingId).executeTakeFirst();
  if (posting?.status !== "live" || posting.applyBy !== applyBy) return undefined;

  const { title } = posting;
  const day = new Date(applyBy).toLocaleDateString(`${language}-US`, {
    month: "long",
    day: "numeric",
    timeZone: "UTC",
  });
  // A server that was off may send this after the date.
  const subject = isOpen(posting, now())
    ? { en: `"${title}" leaves the map after ${day}`, es: `«${title}» sale del mapa después del ${day}` }
    : { en: `"${title}" left the map after ${day}`, es: `«${title}» salió del mapa después del ${day}` };
  return {
    subject: subject[language],
    paragraphs: [
      {
        en: "Still hiring? Extend it in one tap. You can go on writing to its applicants either way.",
        es: "¿Sigues contratando? Extiéndelo con un toque. En cualquier caso, puedes seguir escribiendo a quienes lo solicitaron.",
      }[language],
    ],
    action: {
      label: { en: "Extend the posting", es: "Extender el anuncio" }[language],
      path: `/postings/${postingId}`,
    },
  };
});

export async function sendReminders({ db, now }: Services): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const due = await trx
      .selectFrom("postings")
      .innerJoin("employers", "employers.id", "postings.employerId")
      .select(["postings.id", "postings.applyBy", "postings.status", "employers.userId"])
      .where("postings.remindAt", "<=", now())
      .limit(REMINDERS_A_RUN)
      .execute();
    for (const { id, applyBy, status, userId } of due) {
      await trx.updateTable("postings").set({ remindAt: null }).where("id", "=", id).execute();
      if (status === "live") await notify(trx, deadlineNear, { userId, refs: { postingId: id, applyBy }, now: now() });
    }
  });
}
