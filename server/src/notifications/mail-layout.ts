import type { Language } from "@local-job-map/core/rules/language";
import { html } from "../http/html";
import type { Mail } from "./mailer";
import type { Content, Link } from "./notice";

const SETTINGS = { en: "Email settings", es: "Ajustes de correo" };
const UNSUBSCRIBE = { en: "Unsubscribe", es: "Cancelar la suscripción" };

const PAGE = "max-width:520px;margin:0 auto;padding:24px 16px;font:16px/24px Helvetica,Arial,sans-serif;color:#11151C";
const BUTTON =
  "display:inline-block;padding:12px 20px;border-radius:4px;background:#0B4FD9;color:#fff;font-weight:bold;text-decoration:none";

interface Envelope {
  to: string;
  language: Language;
  siteUrl: string;
}

/** The same content as text and as HTML. */
export function layOutMail(content: Content, { to, language, siteUrl }: Envelope): Mail {
  const { paragraphs, links = [], action, unsubscribePath } = content;
  const subject = content.subject.replace(/\s+/g, " ");
  const footer = unsubscribePath
    ? { label: UNSUBSCRIBE[language], path: unsubscribePath }
    : action && { label: SETTINGS[language], path: "/account" };

  const anchor = ({ label, path }: Link, style: string) =>
    html`<p><a href="${siteUrl + path}" style="${style}">${label}</a></p>`;
  const page = html`<!doctype html><html lang="${language}"><body><div style="${PAGE}">
<p style="padding-bottom:8px;border-bottom:4px solid #0B4FD9;font-weight:bold">Local Job Map</p>
<h1 style="font-size:24px;line-height:28px">${subject}</h1>
${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
${links.map((link) => anchor(link, "color:#0B4FD9"))}
${action && anchor(action, BUTTON)}
${footer && anchor(footer, "color:#535C6A;font-size:14px")}
</div></body></html>`;

  const linkLines = [...links, action, footer].flatMap((link) => (link ? `${link.label}: ${siteUrl}${link.path}` : []));
  const headers: Mail["headers"] = unsubscribePath
    ? { "List-Unsubscribe": `<${siteUrl}${unsubscribePath}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" }
    : {};
  return { to, subject, text: [...paragraphs, ...linkLines].join("\n\n"), html: page.markup, headers };
}
