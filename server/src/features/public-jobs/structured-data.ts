import type { JobText } from "@local-job-map/core/contract/job-text";
import { type Html, html, trustedHtml } from "../../http/html";

export const paragraphsOf = (text: string): Html[] =>
  text.split(/\n+/).flatMap((paragraph) => (paragraph ? html`<p>${paragraph}</p>` : []));

export interface PublicJob extends JobText {
  id: string;
  url: string;
  liveAt: number;
  expiresAt: number;
}

/** schema.org's JobPosting, with what Google requires and recommends. */
export function structuredData(job: PublicJob): Html {
  const { title, employerName, payMin, payMax, street, city, state, zip } = job;
  const data = {
    "@context": "https://schema.org",
    "@type": "JobPosting",
    title,
    description: html`${paragraphsOf([job.description, job.schedule, job.otherPay, job.benefits].join("\n"))}`.markup,
    identifier: { "@type": "PropertyValue", name: employerName, value: job.id },
    url: job.url,
    datePosted: new Date(job.liveAt).toISOString(),
    validThrough: new Date(job.expiresAt).toISOString(),
    employmentType: job.employmentType
      ? { fullTime: "FULL_TIME", partTime: "PART_TIME" }[job.employmentType]
      : undefined,
    hiringOrganization: { "@type": "Organization", name: employerName },
    jobLocation: {
      "@type": "Place",
      address: {
        "@type": "PostalAddress",
        streetAddress: street ?? undefined,
        addressLocality: city,
        addressRegion: state,
        postalCode: zip,
        addressCountry: "US",
      },
    },
    baseSalary: {
      "@type": "MonetaryAmount",
      currency: "USD",
      value: {
        "@type": "QuantitativeValue",
        ...(payMax === null ? { value: payMin } : { minValue: payMin, maxValue: payMax }),
        unitText: job.payType === "hourly" ? "HOUR" : "YEAR",
      },
    },
    jobBenefits: job.benefits || undefined,
    workHours: job.schedule,
    experienceRequirements: job.noExperience ? "no requirements" : undefined,
    directApply: true,
  };
  // A "</script>" in a title would end the element.
  return html`<script type="application/ld+json">${trustedHtml(JSON.stringify(data).replaceAll("<", "\\u003c"))}</script>`;
}
