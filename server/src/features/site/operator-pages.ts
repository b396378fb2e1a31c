import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Phrase } from "@local-job-map/core/rules/language";
import type { FastifyInstance } from "fastify";
import { marked } from "marked";
import { assetPath } from "../../assets";
import { trustedHtml } from "../../http/html";
import { pageLanguage, sendPage } from "../../http/page";
import type { Services } from "../../services";

const TITLES: Record<string, Phrase> = {
  terms: { en: "Terms", es: "Términos" },
  privacy: { en: "Privacy", es: "Privacidad" },
  contact: { en: "Contact", es: "Contacto" },
};
const UNNAMED: Phrase = { en: "this site's operator", es: "quien opera este sitio" };
const WRITE_TO: Phrase = { en: "Write to", es: "Escribe a" };

/** Terms, privacy and contact. A Markdown file in the data folder's `pages` replaces the bundled one. */
export function operatorPages(server: FastifyInstance, { dataDir, settings }: Services): void {
  const { OPERATOR_NAME, CONTACT_EMAIL } = settings;

  for (const [name, title] of Object.entries(TITLES)) {
    server.get(`/${name}`, async (request, reply) => {
      const language = pageLanguage(request);
      // The operator's own words in English come before ours in Spanish: theirs are the ones that bind.
      const own = [language, "en"].map((code) => join(dataDir, "pages", `${name}.${code}.md`)).find(existsSync);
      const markdown = (await readFile(own ?? assetPath(`pages/${name}.${language}.md`), "utf8"))
        .replaceAll("{operator}", () => OPERATOR_NAME ?? UNNAMED[language])
        .replaceAll("{contact}", () => (CONTACT_EMAIL ? `${WRITE_TO[language]} <${CONTACT_EMAIL}>.` : ""));
      return sendPage(reply, { language, title: title[language], body: trustedHtml(await marked(markdown)) });
    });
  }
}
