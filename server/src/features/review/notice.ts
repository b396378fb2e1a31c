import { notice } from "../../notifications/notice";
import { selectPostings } from "../postings/job-text";

export const decided = notice("postingDecided", async ({ postingId }: { postingId: string }, language, { db }) => {
  const posting = await selectPostings(db).where("postings.id", "=", postingId).executeTakeFirst();
  if (!posting) return undefined;
  const { title, status, rejectReason } = posting;
  const action = { label: { en: "See your postings", es: "Ver tus anuncios" }[language], path: "/postings" };

  if (status === "live") {
    return {
      subject: { en: `"${title}" is on the map`, es: `«${title}» ya está en el mapa` }[language],
      paragraphs: [
        { en: "We'll tell you when someone applies.", es: "Te avisaremos cuando alguien lo solicite." }[language],
      ],
      action,
    };
  }
  if (status === "pending" || !rejectReason) return undefined;
  const subject =
    status === "rejected"
      ? { en: `"${title}" needs changes`, es: `«${title}» necesita cambios` }
      : { en: `"${title}" was removed`, es: `Retiramos «${title}»` };
  return { subject: subject[language], paragraphs: [rejectReason], action };
});
