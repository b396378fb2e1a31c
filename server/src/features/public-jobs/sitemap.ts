import { notFound } from "@local-job-map/core/contract/refusal";
import type { FastifyInstance, FastifyReply } from "fastify";
import { type Html, html } from "../../http/html";
import type { Services } from "../../services";

const NAMESPACE = "http://www.sitemaps.org/schemas/sitemap/0.9";
/** A sitemap may list 50,000 pages. Past this many, it becomes an index of parts. */
const MOST_IN_ONE = 5000;
/** Parts are by an id's first two digits. */
const PARTS = Array.from({ length: 256 }, (_, part) => part.toString(16).padStart(2, "0"));

const sendXml = (reply: FastifyReply, body: Html) =>
  reply
    .type("application/xml; charset=utf-8")
    .header("cache-control", "no-cache")
    .send(`<?xml version="1.0" encoding="UTF-8"?>\n${body.markup}`);

export function sitemapRoutes(server: FastifyInstance, { db, now, site, demo }: Services): void {
  const openJobs = () =>
    db.selectFrom("postings").select(["id", "updatedAt"]).where("status", "=", "live").where("expiresAt", ">", now());
  const urlSet = (jobs: { id: string; updatedAt: number }[]) =>
    html`<urlset xmlns="${NAMESPACE}">${jobs.map(
      ({ id, updatedAt }) =>
        html`<url><loc>${site.url}/jobs/${id}</loc><lastmod>${new Date(updatedAt).toISOString()}</lastmod></url>`,
    )}</urlset>`;

  server.get("/sitemap.xml", async (_, reply) => {
    const jobs = await openJobs()
      .limit(MOST_IN_ONE + 1)
      .execute();
    if (jobs.length <= MOST_IN_ONE) return sendXml(reply, urlSet(jobs));
    const parts = PARTS.map((part) => html`<sitemap><loc>${site.url}/sitemap-${part}.xml</loc></sitemap>`);
    return sendXml(reply, html`<sitemapindex xmlns="${NAMESPACE}">${parts}</sitemapindex>`);
  });

  server.get<{ Params: { part: string } }>("/sitemap-:part.xml", async ({ params: { part } }, reply) => {
    if (!PARTS.includes(part)) throw notFound();
    return sendXml(reply, urlSet(await openJobs().where("id", ">=", part).where("id", "<", `${part}g`).execute()));
  });

  // Search engines must not list a demo's invented jobs.
  server.get(
    "/robots.txt",
    async () => `User-agent: *\nDisallow: ${demo ? "/" : "/api/"}\nSitemap: ${site.url}/sitemap.xml\n`,
  );
}
