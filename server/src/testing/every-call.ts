import { randomUUID } from "node:crypto";
import type { Client } from "@local-job-map/core/client";
import type { Contract } from "@local-job-map/core/contract";
import { apply, CASHIER, post, say } from "./samples";
import { DENVER, type seeder } from "./seed";

type Seed = ReturnType<typeof seeder>;
type Person = { id: string; token: string; api: Client };
type Inputs = {
  [Group in keyof Contract]: {
    [Name in keyof Client[Group]]: Client[Group][Name] extends (input: infer Input) => unknown ? Input : never;
  };
};

const SHOP = { address: "1600 Glenarm Pl, Denver, CO 80202", ...DENVER };
const SHEET =
  "Title,Category,Pay type,Pay min,Schedule,Description,Location\nCook,Restaurant,Hourly,20,Days,Cook.,Main";

/**
 * Three people with one of every kind of record between them, and for every procedure an input that succeeds on
 * those records. A new procedure fails the type check until it has an input here.
 */
export async function everyCall(seed: Seed, now: number, givenSeeker?: Person) {
  const [seeker, employer, reviewer] = [
    givenSeeker ?? (await seed.seeker()),
    await seed.employer(),
    await seed.reviewer(),
  ];
  const { id: postingId } = await post(employer);
  const [openId, draftId, spareId] = [await seed.posting({ by: employer }), randomUUID(), randomUUID()];
  const flagged = await post(employer, { description: "Write to us on Telegram." });
  await employer.api.postings.saveDraft({ id: draftId, title: "Draft" });
  await employer.api.locations.save({ id: spareId, name: "Spare", ...SHOP });

  const { id } = await apply(seeker, postingId, { phone: "303 555 0142" });
  const applicationId = id;
  const wallTime = `${new Date(now + 7 * 86_400_000).toISOString().slice(0, 10)}T10:00`;
  await say(seeker, id, "A message from the seeker");
  await employer.api.interviews.offer({ applicationId, place: "The shop", times: [wallTime] });
  const time = Number((await seeker.api.applications.get({ id })).interview?.times[0]);
  await seeker.api.interviews.pick({ applicationId, time });
  await seeker.api.saved.toggle({ postingId, saved: true });
  const alert = await seeker.api.alerts.create({ filters: {} });
  await seeker.api.reports.create({ applicationId, reason: "other", details: "Details from the seeker" });
  const reportId = String(
    (await reviewer.api.reports.list({})).items.find((report) => report.applicationId === id)?.id,
  );

  const claim = { email: `${randomUUID()}@example.com`, code: "123456" };
  const commute = { mode: "bike", maxMinutes: 20 } as const;
  const filters = {
    minPay: { amount: 15, unit: "hourly" as const },
    categories: ["retail" as const],
    text: "cashier",
    commute,
  };
  const inputs: Inputs = {
    site: { info: {} },
    demo: { signIn: { role: "seeker" } },
    auth: {
      requestCode: claim,
      signUp: { ...claim, displayName: "New", role: "seeker", birthDate: "2000-01-01" },
      signIn: claim,
      resetPassword: { ...claim, password: "three green bikes" },
      signOut: {},
    },
    account: {
      get: {},
      update: { mailOn: true },
      registerDevice: { platform: "ios", token: randomUUID() },
      export: {},
      delete: {},
    },
    geocode: { search: { query: SHOP.address }, suggest: { query: "Denv" }, reverse: DENVER },
    home: { get: {}, set: { ...SHOP, radiusMiles: 10 } },
    postings: {
      inBox: { bbox: [-106, 39, -104, 41], filters, screen: { width: 360, height: 640 } },
      list: { filters, sort: "pay", mode: "walk" },
      nearest: {},
      reach: commute,
      get: { id: postingId },
      route: { id: postingId, mode: "bike" },
      submit: { id: postingId, ...CASHIER, payMax: 25, shifts: ["morning"] },
      saveDraft: { id: draftId, title: "Draft, edited" },
      close: { id: postingId },
      extend: { id: postingId },
      repost: { id: postingId, newId: randomUUID() },
      own: { id: postingId },
      mine: {},
      import: { fileName: "jobs.csv", base64: btoa(SHEET), dryRun: true },
    },
    saved: { toggle: { postingId, saved: true }, list: {}, marks: {} },
    alerts: { create: { filters }, list: {}, remove: alert },
    business: { get: {}, save: { businessName: "Test Market", ...SHOP }, rename: { businessName: "Renamed" } },
    locations: { save: { id: spareId, name: "Second", ...SHOP }, retire: { id: spareId } },
    applications: {
      create: { id: randomUUID(), postingId: openId, message: "Hello" },
      mine: {},
      forPosting: { postingId },
      forEmployer: { postingId },
      export: { postingId },
      get: { id },
      unread: {},
      markViewed: { id },
      decide: { id, outcome: "hired", message: "Welcome" },
      withdraw: { id },
      block: { id, blocked: false },
    },
    messages: {
      send: { id: randomUUID(), applicationId, body: "Hello" },
      byApplication: { applicationId },
      markRead: { applicationId, position: 1 },
    },
    interviews: {
      offer: { applicationId, place: "The shop", times: [wallTime] },
      pick: { applicationId, time },
      calendar: { applicationId },
    },
    reviews: {
      queue: {},
      get: { postingId },
      decide: { postingId: flagged.id, version: flagged.version, decision: "approve" },
      remove: { postingId, reason: "A reason" },
      withdrawTrust: { userId: employer.id, reason: "A reason" },
      suspend: { userId: employer.id, suspended: true, reason: "A reason" },
      record: {},
    },
    reports: { create: { applicationId, reason: "scam" }, list: {}, get: { id: reportId }, dismiss: { id: reportId } },
  };

  const byName = new Map(
    Object.entries(inputs).flatMap(([group, calls]) =>
      Object.entries(calls).map(([name, input]) => [`${group}.${name}`, input as object]),
    ),
  );
  return { people: { seeker, employer, reviewer }, inputOf: (name: string) => byName.get(name) ?? {} };
}

/** A call with no client in between: its status, and its body as text. */
export async function rawCall(url: string, name: string, token: string | undefined, input: unknown) {
  const answer = await fetch(`${url}/api/${name.replace(".", "/")}`, {
    method: "POST",
    headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(input),
  });
  return { status: answer.status, text: await answer.text() };
}
