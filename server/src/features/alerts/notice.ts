import { formatPay } from "@local-job-map/core/rules/pay";
import { notice } from "../../notifications/notice";
import { isOpen, jobTextOf, selectPostings } from "../postings/job-text";
import { alertsOf } from "./manage";
import { unsubscribePath } from "./unsubscribe";

type Refs = Record<"seekerId" | "postingIds" | "count", string>;

export const newJobs = notice(
  "newJobs",
  async ({ seekerId, postingIds, count }: Refs, language, { db, now, signer }) => {
    const ids = postingIds.split(",");
    const postings = (await selectPostings(db).where("postings.id", "in", ids).execute())
      .filter((posting) => isOpen(posting, now()))
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    if (postings.length === 0 || (await alertsOf(db, seekerId)).length === 0) return undefined;

    const total = Number(count) - (ids.length - postings.length);
    return {
      subject: {
        en: total === 1 ? "1 new job near you" : `${total} new jobs near you`,
        es: total === 1 ? "1 empleo nuevo cerca de ti" : `${total} empleos nuevos cerca de ti`,
      }[language],
      paragraphs: [
        { en: "The nearest that match your alerts:", es: "Los más cercanos que coinciden con tus alertas:" }[language],
      ],
      links: postings.map((posting) => ({
        label: `${formatPay(jobTextOf(posting), language)} · ${posting.title} · ${posting.employerName}`,
        path: `/job/${posting.id}`,
      })),
      action: { label: { en: "Open the map", es: "Abrir el mapa" }[language], path: "/map" },
      unsubscribePath: unsubscribePath(signer, seekerId),
    };
  },
);
