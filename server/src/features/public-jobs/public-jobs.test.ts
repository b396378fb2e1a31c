import { DAY } from "@local-job-map/core/rules/calendar";
import { expect, test } from "vitest";
import { post } from "../../testing/samples";
import { ownServer, useServer } from "../../testing/use-server";

const server = await useServer({ env: { PUBLIC_URL: "https://jobs.example.org" } });
const { seed } = server;
const get = (path) => fetch(server.url + path);
const text = async (path) => (await get(path)).text();
const dataOf = (page) => JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(page)[1]);

test("a live posting's page has every JobPosting field that Google requires, a preview and an Apply link", async () => {
  const { id } = await post(await seed.employer(), { payMax: 24, employmentType: "partTime", applyBy: "2027-01-15" });
  const page = await text(`/jobs/${id}`);
  expect(dataOf(page)).toMatchObject({
    "@type": "JobPosting",
    title: "Cashier",
    description: expect.stringContaining("<p>Help customers.</p>"),
    datePosted: "2027-01-06T19:00:00.000Z",
    validThrough: "2027-01-16T07:00:00.000Z",
    employmentType: "PART_TIME",
    hiringOrganization: { "@type": "Organization", name: "Test Market" },
    jobLocation: {
      "@type": "Place",
      address: {
        streetAddress: "100 Sample St",
        addressLocality: "Denver",
        addressRegion: "CO",
        postalCode: "80202",
        addressCountry: "US",
      },
    },
    baseSalary: { currency: "USD", value: { minValue: 20, maxValue: 24, unitText: "HOUR" } },
  });
  expect(page).toContain(`<meta property="og:url" content="https://jobs.example.org/jobs/${id}">`);
  expect(page).toContain(`href="/job/${id}/apply"`);
  expect(await text(`/jobs/${id}/sheet?lang=es`)).toMatch(/<h1[^>]*>Estamos contratando.*<svg/s);
  expect(await text("/sitemap.xml")).toContain(`<loc>https://jobs.example.org/jobs/${id}</loc>`);
});

test("an area-only page has no street, and markup in a posting stays text", async () => {
  const title = '</script><b>x" onload="1';
  const { id } = await post(await seed.employer(), { title, description: "<img src=x>", showFullAddress: false });
  for (const page of [await text(`/jobs/${id}`), await text(`/jobs/${id}/sheet`)])
    expect(page).not.toMatch(/Sample St|<b>|<img|" onload="/);
  expect(dataOf(await text(`/jobs/${id}`))).toMatchObject({ title, description: expect.stringContaining("&lt;img") });
});

test("a posting that isn't open has no page and isn't in the sitemap", async () => {
  const states = [
    { status: "draft" },
    { status: "pending" },
    { status: "rejected" },
    { status: "closed" },
    { expiresAt: server.clock.time - DAY },
  ];
  for (const id of [...(await seed.postings(await seed.employer(), states)), "nonsense%00"]) {
    expect([(await get(`/jobs/${id}`)).status, (await get(`/jobs/${id}/sheet`)).status]).toEqual([404, 404]);
    expect(await text("/sitemap.xml")).not.toContain(id);
  }
});

test("a large sitemap is an index of parts that together list every job", async () => {
  const own = await ownServer();
  await own.seed.postings(await own.seed.employer(), Array(5001).fill({}));
  const places = async (url) =>
    [...(await (await fetch(url)).text()).matchAll(/<loc>(.*?)<\/loc>/g)].map(([, place]) => place);
  const pages = [];
  for (const part of await places(`${own.url}/sitemap.xml`)) pages.push(...(await places(part)));
  expect([pages.length, new Set(pages).size]).toEqual([5001, 5001]);
});
