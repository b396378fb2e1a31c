import { addressOf, factsOf, JOB_HEADINGS } from "@local-job-map/core/rules/job-wording";
import type { Language } from "@local-job-map/core/rules/language";
import { formatPay } from "@local-job-map/core/rules/pay";
import { renderSVG } from "uqr";
import { html, trustedHtml } from "../../http/html";
import { type PublicJob, paragraphsOf, structuredData } from "./structured-data";

const TEXT = {
  en: {
    apply: "Apply",
    travel: "See how long it takes to get there",
    sample: "This is a sample job at an invented business.",
    hiring: "Now hiring",
    scan: "Scan to apply",
    print: "Print this page from your browser's menu.",
    other: "Español",
    gone: "This job is no longer open.",
    browse: "See jobs near you",
  },
  es: {
    apply: "Solicitar",
    travel: "Mira cuánto tardas en llegar",
    sample: "Este es un empleo de muestra en un negocio inventado.",
    hiring: "Estamos contratando",
    scan: "Escanea para solicitar",
    print: "Imprime esta página desde el menú de tu navegador.",
    other: "English",
    gone: "Este empleo ya no está disponible.",
    browse: "Ver empleos cerca de ti",
  },
};

const otherLanguage = (language: Language) => {
  const other = language === "en" ? "es" : "en";
  return html`<a href="?lang=${other}" lang="${other}">${TEXT[language].other}</a>`;
};

export function jobPage(job: PublicJob, language: Language, { siteUrl, demo }: { siteUrl: string; demo: boolean }) {
  const text = TEXT[language];
  const pay = formatPay(job, language);
  const summary = `${pay} · ${job.city}, ${job.state} · ${job.schedule}`;
  const title = `${job.title}, ${job.employerName}`;
  const section = (key: keyof typeof JOB_HEADINGS, content: string) =>
    content && html`<h2>${JOB_HEADINGS[key][language]}</h2>${paragraphsOf(content)}`;
  const applyBy = new Date(job.applyBy).toLocaleDateString(`${language}-US`, { dateStyle: "long", timeZone: "UTC" });
  return {
    language,
    title,
    head: html`<link rel="canonical" href="${job.url}">
<meta name="description" content="${summary}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Local Job Map">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<meta property="og:url" content="${job.url}">
<meta property="og:image" content="${siteUrl}/icon-512.png">
<meta name="twitter:card" content="summary">
${structuredData(job)}`,
    body: html`${demo && html`<p>${text.sample}</p>`}
<p style="margin:0 0 8px;font-size:32px;line-height:36px;font-weight:800">${pay}</p>
<h1 style="font-size:24px;line-height:28px">${job.title}</h1>
<p>${job.employerName}<br>${addressOf(job, language)}</p>
<p style="color:var(--muted)">${factsOf(job, language).join(" · ")}</p>
<p><a class="button" href="/job/${job.id}/apply">${text.apply}</a></p>
<p><a href="/job/${job.id}">${text.travel}</a></p>
${section("schedule", job.schedule)}${section("description", job.description)}${section("otherPay", job.otherPay)}
${section("benefits", job.benefits)}${section("applyBy", applyBy)}
<p>${otherLanguage(language)}</p>`,
  };
}

/** For a shop window: it fits one letter page, and reads in both languages. */
export function hiringSheet(job: PublicJob, language: Language) {
  const text = TEXT[language];
  const other = TEXT[language === "en" ? "es" : "en"];
  return {
    language,
    title: `${text.hiring}: ${job.title}`,
    head: html`<meta name="robots" content="noindex">
<style>main{text-align:center}main p{margin:12px 0}svg{display:block;width:min(280px,100%);margin:16px auto}@media print{.screen{display:none}}</style>`,
    body: html`<h1 style="font-size:clamp(40px,11vw,64px);line-height:1">${text.hiring}</h1>
<p style="font-size:24px">${other.hiring}</p>
<h2 style="font-size:32px;line-height:36px">${job.title}</h2>
<p style="font-size:clamp(28px,8vw,48px);line-height:1.1;font-weight:800">${formatPay(job, language)}</p>
<p style="font-size:20px">${job.employerName} · ${job.schedule}</p>
<div role="img" aria-label="${text.scan}">${trustedHtml(renderSVG(job.url, { ecc: "M", border: 4 }))}</div>
<p><strong>${text.scan}</strong> · ${other.scan}</p>
<p style="font-size:14px">${job.url}</p>
<p class="screen">${text.print} ${otherLanguage(language)}</p>`,
  };
}

export function gonePage(language: Language) {
  const { gone, browse } = TEXT[language];
  return { language, title: gone, body: html`<h1>${gone}</h1><p><a class="button" href="/">${browse}</a></p>` };
}
