import { randomUUID } from "node:crypto";
import { parse } from "csv-parse/sync";
import ICAL from "ical.js";
import { describe, expect, test } from "vitest";
import { apply, BAKERSFIELD_SHOP, idsOf, post, say } from "../../testing/samples";
import { useServer } from "../../testing/use-server";

const server = await useServer();
const { seed } = server;

async function thread(options) {
  const [seeker, employer] = [await seed.seeker(), await seed.employer(options)];
  const postingId = await seed.posting({ by: employer });
  const { id } = await apply(seeker, postingId);
  return { seeker, employer, postingId, id, state: (who = seeker) => who.api.applications.get({ id }) };
}
async function mailsTo({ email }) {
  await server.runTasks();
  return server.mails.filter(({ to }) => to === email).map(({ subject }) => subject);
}

describe("applying", () => {
  test("twenty times at once makes one application and one mail", async () => {
    const [seeker, employer] = [await seed.seeker(), await seed.employer()];
    const postingId = await seed.posting({ by: employer });
    const results = await Promise.allSettled(Array.from({ length: 20 }, () => apply(seeker, postingId)));
    expect(results.map(({ reason }) => reason?.code).sort()).toEqual([...Array(19).fill("ALREADY_APPLIED"), undefined]);
    expect((await employer.api.applications.forPosting({ postingId })).items).toMatchObject([
      { seekerCity: "Denver", seekerZip: "80202" },
    ]);
    expect(await mailsTo(employer)).toEqual(["New application: Cashier"]);
  });

  test("during a close leaves no open application on a closed job", async () => {
    const employer = await seed.employer();
    const postingId = await seed.posting({ by: employer });
    const seekers = await Promise.all(Array.from({ length: 12 }, () => seed.seeker()));
    const applying = (some) => some.map((seeker) => apply(seeker, postingId).catch(({ message }) => message));
    const results = await Promise.all([
      ...applying(seekers.slice(0, 6)),
      employer.api.postings.close({ id: postingId }),
      ...applying(seekers.slice(6)),
    ]);
    const { items } = await employer.api.applications.forPosting({ postingId });
    expect(items.filter(({ status }) => status !== "closed")).toEqual([]);
    expect(items.length + results.filter((result) => result === "This job is no longer open.").length).toBe(12);
  });

  test("is safe to repeat, even after the job closes, and another's id is refused", async () => {
    const { seeker, employer, postingId, id } = await thread();
    await expect(apply(await seed.seeker(), postingId, { id })).rejects.toMatchObject({ code: "ID_TAKEN" });
    await employer.api.postings.close({ id: postingId });
    expect(await apply(seeker, postingId, { id })).toEqual({ id, status: "closed" });
  });

  test.each([
    ["(303) 555-0142", "(303) 555-0142"],
    ["+1 303.555.0142", "(303) 555-0142"],
    ["303–555–0142 ", "(303) 555-0142"],
    ["+52 55 5550 0142", "+525555500142"],
    ["", null],
  ])("takes the phone number %j", async (typed, phone) => {
    const seeker = await seed.seeker();
    await apply(seeker, await seed.posting(), { phone: typed });
    expect((await seeker.api.applications.mine({})).items).toMatchObject([{ phone }]);
  });
});

test("status moves only forward, and only by the employer's own acts", async () => {
  const { seeker, employer, postingId, id, state } = await thread();
  const seen = [];
  for (const act of [
    () =>
      Promise.all([
        employer.api.applications.forPosting({ postingId }),
        state(employer),
        employer.api.messages.byApplication({ applicationId: id }),
        say(seeker, id),
      ]),
    () => employer.api.applications.markViewed({ id }),
    () => say(employer, id),
    () => employer.api.applications.markViewed({ id }),
    () => employer.api.postings.close({ id: postingId }),
  ]) {
    await act();
    seen.push((await state()).status);
  }
  expect(seen).toEqual(["sent", "viewed", "replied", "replied", "closed"]);
  await expect(say(seeker, id)).rejects.toMatchObject({ code: "THREAD_CLOSED" });
});

describe("a message", () => {
  test("that is sent again after a lost answer is there once", async () => {
    const { seeker, employer, id: applicationId } = await thread();
    const message = { id: randomUUID(), applicationId, body: "Hello" };
    expect(await seeker.api.messages.send(message)).toEqual(await seeker.api.messages.send(message));
    await expect(employer.api.messages.send(message)).rejects.toMatchObject({ code: "ID_TAKEN" });
    expect(idsOf((await employer.api.messages.byApplication({ applicationId })).items)).toEqual([message.id]);
  });

  test("may be 1,000 emoji of any kind, and not 1,001 or only spaces", async () => {
    const { seeker, id } = await thread();
    for (const emoji of ["😀", "👨‍👩‍👧‍👦", "🇲🇽"])
      expect((await say(seeker, id, emoji.repeat(1000))).body).toBe(emoji.repeat(1000));
    for (const body of ["😀".repeat(1001), "   \n", "\u200b"])
      await expect(say(seeker, id, body)).rejects.toMatchObject({ fields: [{ path: "body" }] });
  });

  test("keeps its place in a long thread, read from either end", async () => {
    const { seeker, id: applicationId } = await thread();
    const sent = [];
    for (let count = 0; count < 60; count++) sent.push((await say(seeker, applicationId)).id);
    for (const newestFirst of [false, true]) {
      const first = await seeker.api.messages.byApplication({ applicationId, newestFirst });
      const rest = await seeker.api.messages.byApplication({ applicationId, newestFirst, cursor: first.nextCursor });
      expect([idsOf([...first.items, ...rest.items]), rest.nextCursor]).toEqual([
        newestFirst ? sent.toReversed() : sent,
        null,
      ]);
    }
  });

  test("in a burst makes one mail, until the reader has caught up", async () => {
    const { seeker, employer, id, state } = await thread();
    for (let count = 0; count < 5; count++) await say(employer, id);
    expect([await mailsTo(seeker), await seeker.api.applications.unread({})]).toEqual([
      ["New reply: Cashier"],
      { count: 1 },
    ]);
    await seeker.api.messages.markRead({ applicationId: id, position: 3 });
    expect((await state()).unread).toBe(2);
    await seeker.api.messages.markRead({ applicationId: id, position: 99 });
    expect(await seeker.api.applications.unread({})).toEqual({ count: 0 });
    await say(employer, id);
    expect(await mailsTo(seeker)).toHaveLength(2);
  });

  test("can be written while the posting is back in review", async () => {
    const { seeker, employer, postingId, id } = await thread({ trusted: false });
    expect((await post(employer, { id: postingId, payMin: 30 })).status).toBe("pending");
    await expect(say(seeker, id)).resolves.toHaveProperty("id");
  });
});

test("a block stops both sides, and new applications, until its maker lifts it", async () => {
  const { seeker, employer, id, state } = await thread();
  await employer.api.applications.block({ id, blocked: true });
  await seeker.api.applications.block({ id, blocked: false });
  expect([await state(), await state(employer)]).toMatchObject([
    { writable: false, blockedByMe: false },
    { blockedByMe: true },
  ]);
  for (const act of [
    () => say(seeker, id),
    () => say(employer, id),
    async () => apply(seeker, await seed.posting({ by: employer })),
  ]) {
    await expect(act()).rejects.toMatchObject({ code: "BLOCKED" });
  }
  await employer.api.applications.block({ id, blocked: false });
  await expect(say(seeker, id)).resolves.toHaveProperty("id");
});

test("a hire's thread outlives the posting; a decline or a withdrawal ends one", async () => {
  const [hired, declined, withdrawn] = [await thread(), await thread(), await thread()];
  await hired.employer.api.applications.decide({ id: hired.id, outcome: "hired", message: "Welcome" });
  await hired.employer.api.postings.close({ id: hired.postingId });
  await declined.employer.api.applications.decide({ id: declined.id, outcome: "declined", message: "Sorry" });
  await withdrawn.seeker.api.applications.withdraw(withdrawn);
  expect([await hired.state(), await declined.state(), await withdrawn.state()]).toMatchObject([
    { status: "closed", outcome: "hired", writable: true },
    { status: "closed", outcome: "declined", writable: false },
    { status: "closed", outcome: "withdrawn", writable: false },
  ]);
  expect((await declined.seeker.api.messages.byApplication({ applicationId: declined.id })).items).toMatchObject([
    { kind: "declined", body: "Sorry" },
  ]);
  await expect(
    withdrawn.employer.api.applications.decide({ id: withdrawn.id, outcome: "hired", message: "x" }),
  ).rejects.toMatchObject({ status: 409 });
});

test.each([
  ["colorado", "America/Denver", "2027-03-15T09:30:00-06:00"],
  ["kern", "America/Los_Angeles", "2027-03-15T09:30:00-07:00"],
])(
  "an interview in %s gives both sides a calendar file that another parser reads",
  async (serviceAreaId, zone, instant) => {
    const { seeker, employer, id: applicationId } = await thread({ location: { serviceAreaId } });
    const offer = (times) =>
      employer.api.interviews.offer({
        applicationId,
        place: "Back door; ask for the manager, please",
        times,
        minutes: 45,
      });
    await expect(offer(["2027-01-01T09:00"])).rejects.toMatchObject({ fields: [{ path: "times" }] });
    await offer(["2027-03-12T09:30", "2027-03-15T09:30"]);
    const time = Date.parse(instant);
    await expect(seeker.api.interviews.pick({ applicationId, time: time + 1 })).rejects.toMatchObject({
      code: "TIME_NOT_OFFERED",
    });
    await seeker.api.interviews.pick({ applicationId, time });

    for (const { api } of [seeker, employer]) {
      const { ics } = await api.interviews.calendar({ applicationId });
      const calendar = new ICAL.Component(ICAL.parse(ics));
      const event = new ICAL.Event(calendar.getFirstSubcomponent("vevent"));
      expect(calendar.getFirstSubcomponent("vtimezone").getFirstPropertyValue("tzid")).toBe(zone);
      expect([event.startDate.toString(), event.startDate.toUnixTime() * 1000, event.duration.toSeconds()]).toEqual([
        "2027-03-15T09:30:00",
        time,
        2700,
      ]);
      expect(event.location).toBe("Back door; ask for the manager, please");
      expect(ics).not.toMatch(/@|mailto/i);
    }
  },
);

test("applicants filter by location and status, and export with text staying text", async () => {
  const { employer, id } = await thread();
  const { id: locationId } = await employer.api.locations.save({
    id: randomUUID(),
    name: "@Kern",
    ...BAKERSFIELD_SHOP,
  });
  const posting = await post(employer, { locationId, title: "=1+1" });
  const other = await apply(await seed.seeker({ displayName: "-José" }), posting.id, { message: '+say "hi",\nplease' });
  await employer.api.applications.markViewed({ id });
  const found = async (filters) => idsOf((await employer.api.applications.forEmployer(filters)).items);
  expect([
    await found({ locationId }),
    await found({ status: "viewed" }),
    await found({ locationId, status: "viewed" }),
  ]).toEqual([[other.id], [id], []]);

  const { csv } = await employer.api.applications.export({ locationId });
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Name: "'-José", Job: "'=1+1", Location: "'@Kern", Message: `'+say "hi",\nplease`, Status: "Sent" },
  ]);
});
