import type { MessageKind } from "@local-job-map/core/rules/application-status";
import type { Phrase } from "@local-job-map/core/rules/language";
import type { Trx } from "../../db/database";
import type { Side } from "../../db/tables/applications";
import { notice, notify } from "../../notifications/notice";
import { type ApplicationRow, seenBy, selectApplications, userOn } from "./access";

type News = "applied" | MessageKind;

const NEW_REPLY: Phrase = { en: "New reply", es: "Nueva respuesta" };

/** A decision is read in the app, not on a lock screen. */
const HEADLINES: Record<News, Phrase> = {
  applied: { en: "New application", es: "Nueva solicitud" },
  text: NEW_REPLY,
  hired: NEW_REPLY,
  declined: NEW_REPLY,
  withdrawn: { en: "Application withdrawn", es: "Solicitud retirada" },
  interviewOffered: { en: "Interview offer", es: "Invitación a entrevista" },
  interviewBooked: { en: "Interview booked", es: "Entrevista agendada" },
};

type Refs = { applicationId: string; news: News; to: Side };

export const threadNews = notice("threadNews", async ({ applicationId, news, to }: Refs, language, { db }) => {
  const row = await selectApplications(db).where("applications.id", "=", applicationId).executeTakeFirst();
  if (!row) return undefined;
  const { title, employerName } = seenBy(to, row);
  const headline = HEADLINES[news][language];
  return {
    subject: `${headline}: ${title}`,
    paragraphs: [
      {
        en: `There's news about "${title}" at ${employerName}. Open the conversation to read it and answer.`,
        es: `Hay novedades sobre «${title}» en ${employerName}. Abre la conversación para leerlas y responder.`,
      }[language],
    ],
    action: {
      label: { en: "Open the conversation", es: "Abrir la conversación" }[language],
      path: `/thread/${applicationId}`,
    },
  };
});

/** Messages that the reader hasn't opened in between make one mail. */
export function tell(trx: Trx, to: Side, row: ApplicationRow, news: News, now: number): Promise<void> {
  const burstKey = news === "text" ? `${row.id}:${row[`${to}ReadTo`]}` : undefined;
  return notify(trx, threadNews, { userId: userOn(to, row), refs: { applicationId: row.id, news, to }, now, burstKey });
}
