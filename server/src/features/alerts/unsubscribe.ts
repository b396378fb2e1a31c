import { notFound } from "@local-job-map/core/contract/refusal";
import type { FastifyInstance } from "fastify";
import { html } from "../../http/html";
import { pageLanguage, sendPage } from "../../http/page";
import type { Signer } from "../../http/signer";
import type { Services } from "../../services";
import { endAlerts } from "./manage";

const TEXT = {
  en: { ask: "Stop job alerts?", stop: "Stop alerts", done: "Your job alerts have stopped", back: "Open the map" },
  es: {
    ask: "¿Detener las alertas de empleo?",
    stop: "Detener alertas",
    done: "Detuvimos tus alertas de empleo",
    back: "Abrir el mapa",
  },
};

export const unsubscribePath = (signer: Signer, seekerId: string): string =>
  `/unsubscribe/${signer.sign("unsubscribe", seekerId)}`;

/** One-click unsubscribe (RFC 8058). A GET only asks, since mail scanners follow links. */
export async function unsubscribeRoutes(server: FastifyInstance, { db, signer }: Services): Promise<void> {
  await server.register(async (scope) => {
    scope.addContentTypeParser("*", { parseAs: "buffer", bodyLimit: 4096 }, (_request, _body, done) => done(null));
    scope.route<{ Params: { token: string } }>({
      method: ["GET", "POST"],
      url: "/unsubscribe/:token",
      async handler(request, reply) {
        const seekerId = signer.verify("unsubscribe", request.params.token);
        if (!seekerId) throw notFound();
        const language = pageLanguage(request);
        const { ask, stop, done, back } = TEXT[language];
        if (request.method !== "POST") {
          const form = html`<h1>${ask}</h1><form method="post"><p><button class="button">${stop}</button></p></form>`;
          return sendPage(reply, { language, title: ask, body: form });
        }
        await endAlerts(db, seekerId);
        return sendPage(reply, {
          language,
          title: done,
          body: html`<h1>${done}</h1><p><a href="/map">${back}</a></p>`,
        });
      },
    });
  });
}
