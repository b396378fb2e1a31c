import { Id } from "@local-job-map/core/contract/fields";
import type { Language } from "@local-job-map/core/rules/language";
import type { FastifyInstance } from "fastify";
import * as v from "valibot";
import type { Feature } from "../../feature";
import { type Page, pageLanguage, sendPage } from "../../http/page";
import type { Services } from "../../services";
import { isOpen, jobTextOf, selectPostings } from "../postings/job-text";
import { gonePage, hiringSheet, jobPage } from "./pages";
import { sitemapRoutes } from "./sitemap";
import type { PublicJob } from "./structured-data";

function routes(server: FastifyInstance, services: Services): void {
  const { db, now, site, demo } = services;

  const openJobPage = (path: string, render: (job: PublicJob, language: Language) => Page) =>
    server.get<{ Params: { id: string } }>(path, async (request, reply) => {
      const language = pageLanguage(request);
      const id = v.safeParse(Id, request.params.id);
      const posting = id.success && (await selectPostings(db).where("postings.id", "=", id.output).executeTakeFirst());
      reply.header("cache-control", "no-cache");
      if (!posting || !isOpen(posting, now())) return sendPage(reply.status(404), gonePage(language));
      const job = {
        ...posting,
        ...jobTextOf(posting),
        liveAt: posting.liveAt ?? 0,
        url: `${site.url}/jobs/${posting.id}`,
      };
      return sendPage(reply, render(job, language));
    });

  openJobPage("/jobs/:id", (job, language) => jobPage(job, language, { siteUrl: site.url, demo }));
  openJobPage("/jobs/:id/sheet", hiringSheet);
  sitemapRoutes(server, services);
}

export const publicJobsFeature: Feature = { handlers: [], routes };
