import { type Language, languageOf } from "@local-job-map/core/rules/language";
import type { FastifyReply, FastifyRequest } from "fastify";
import { type Html, html, trustedHtml } from "./html";

// The app's look, for the few pages that must work without it.
const STYLE = trustedHtml(`
:root{color-scheme:light dark;--ground:#FFF;--sunken:#F1F3F6;--ink:#11151C;--muted:#535C6A;--rule:#D9DDE4;--accent:#0B4FD9;--on-accent:#FFF}
@media screen and (prefers-color-scheme:dark){:root{--ground:#0E1116;--sunken:#232933;--ink:#F3F5F8;--muted:#A6B0BE;--rule:#2F3743;--accent:#82ADFF;--on-accent:#071633}}
@font-face{font-family:Overpass;font-display:swap;src:url(/fonts/overpass-400.woff2)}
@font-face{font-family:Overpass;font-display:swap;font-weight:800;src:url(/fonts/overpass-800.woff2)}
*{box-sizing:border-box}
body{max-width:640px;margin:0 auto;padding:0 16px 48px;background:var(--ground);color:var(--ink);font:16px/24px Overpass,system-ui,sans-serif;overflow-wrap:anywhere}
body>header{margin-bottom:24px;border-bottom:4px solid var(--accent)}
body>header a{display:inline-block;padding:16px 0 12px;color:inherit;font-weight:800;text-decoration:none}
h1{margin:0 0 8px;font-size:32px;line-height:36px;font-weight:800}
h2{margin:32px 0 8px;padding-top:12px;border-top:2px solid;font-size:18px;font-weight:800}
a{color:var(--accent)}
.button{display:inline-block;padding:12px 24px;border:0;border-radius:4px;background:var(--accent);color:var(--on-accent);font:inherit;font-weight:800;text-align:center;text-decoration:none;cursor:pointer}
`);

export interface Page {
  language: Language;
  title: string;
  head?: Html;
  body: Html;
}

/** `?lang=es`, or else the browser's language. */
export const pageLanguage = ({ query, headers }: FastifyRequest): Language =>
  languageOf(String((query as { lang?: unknown }).lang ?? headers["accept-language"]));

export function sendPage(reply: FastifyReply, { language, title, head, body }: Page): FastifyReply {
  const page = html`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="/icon.svg">
<title>${title} · Local Job Map</title>
<style>${STYLE}</style>
${head}
</head>
<body><header><a href="/">Local Job Map</a></header><main>${body}</main></body>
</html>`;
  return reply.type("text/html; charset=utf-8").header("vary", "accept-language").send(page.markup);
}
