import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { apply, BAKERSFIELD_SHOP, decide, post, say } from "../../testing/samples";
import { useServer } from "../../testing/use-server";

const server = await useServer();
const { seed } = server;
const reviewer = await seed.reviewer();
const { reviews, reports } = reviewer.api;

const newcomer = () => seed.employer({ trusted: false });
const statusOf = async ({ api }, id) => (await api.postings.own({ id })).status;
const isTrusted = async ({ api }) => (await api.business.get({})).business.trusted;
const queued = async (id) => (await reviews.queue({})).items.find(({ postingId }) => postingId === id);
const reportOf = async (postingId) => (await reports.list({})).items.filter((report) => report.postingId === postingId);
async function approved(employer, changes) {
  const { id } = await post(employer, changes);
  await decide(reviewer, id);
  return id;
}

describe("trust", () => {
  test("comes with the second approved job", async () => {
    const employer = await newcomer();
    await approved(employer);
    expect(await isTrusted(employer)).toBe(false);
    await approved(employer, { title: "Stocker" });
    expect((await post(employer, { title: "Cook" })).status).toBe("live");
  });

  test("counts one job once, however it is edited, copied or reposted", async () => {
    const employer = await newcomer();
    const id = await approved(employer);
    const { id: locationId } = await employer.api.locations.save({
      id: randomUUID(),
      name: "Kern",
      ...BAKERSFIELD_SHOP,
    });
    await approved(employer, { locationId });
    await approved(employer, { id, payMin: 22 });
    await approved(employer, { id: (await employer.api.postings.repost({ id, newId: randomUUID() })).id });
    expect(await isTrusted(employer)).toBe(false);
  });

  test("when withdrawn, returns live postings to review and starts the count again", async () => {
    const employer = await newcomer();
    const ids = [await approved(employer), await approved(employer, { title: "Stocker" })];
    await reviews.withdrawTrust({ userId: employer.id, reason: "Complaints" });
    expect(await Promise.all(ids.map((id) => statusOf(employer, id)))).toEqual(["pending", "pending"]);
    await decide(reviewer, ids[0]);
    expect(await isTrusted(employer)).toBe(false);
  });
});

describe("an untrusted employer's live posting", () => {
  test.each([
    { title: "Other" },
    { description: "Other" },
    { schedule: "Other" },
    { benefits: "Other" },
    { otherPay: "Other" },
    { payMax: 30 },
    { showFullAddress: false },
  ])("returns to review after %j", async (change) => {
    const employer = await newcomer();
    expect((await post(employer, { id: await approved(employer), ...change })).status).toBe("pending");
  });

  test("returns to review after a rename or a move, and the reviewer sees what it was", async () => {
    const employer = await newcomer();
    const id = await approved(employer);
    await employer.api.business.rename({ businessName: "Renamed" });
    expect(await reviews.get({ postingId: id })).toMatchObject({
      status: "pending",
      text: { employerName: "Renamed" },
      lastLive: { employerName: "Test Market" },
    });
    await decide(reviewer, id);
    await employer.api.business.save({ businessName: "Renamed", ...BAKERSFIELD_SHOP });
    expect(await statusOf(employer, id)).toBe("pending");
  });

  test("stays live when only its deadline changes", async () => {
    const employer = await newcomer();
    expect((await post(employer, { id: await approved(employer), applyBy: "2027-03-01" })).status).toBe("live");
  });
});

describe("a decision", () => {
  test("to reject needs a reason, which the employer gets, and they can submit again", async () => {
    const employer = await newcomer();
    const { id } = await post(employer);
    await expect(decide(reviewer, id, "reject", " ")).rejects.toMatchObject({ fields: [{ path: "reason" }] });
    await decide(reviewer, id, "reject", "Say what the job is.");
    expect((await employer.api.postings.mine({})).items).toMatchObject([
      { status: "rejected", rejectReason: "Say what the job is." },
    ]);
    await server.runTasks();
    expect(server.mails.find(({ to }) => to === employer.email).text).toContain("Say what the job is.");
    expect((await post(employer, { id })).status).toBe("rejected");
    expect((await post(employer, { id, description: "Ring up groceries." })).status).toBe("pending");
  });

  test("on a version that has changed is refused", async () => {
    const employer = await newcomer();
    const { id } = await post(employer);
    const { version } = await queued(id);
    await post(employer, { id, description: "Changed after the reviewer read it." });
    await expect(reviews.decide({ postingId: id, version, decision: "approve" })).rejects.toMatchObject({
      code: "STALE_VERSION",
    });
    expect(await statusOf(employer, id)).toBe("pending");
  });

  test("by two reviewers at once is made by one, and recorded once", async () => {
    const other = await seed.reviewer();
    for (let round = 0; round < 5; round++) {
      const employer = await newcomer();
      const { id: postingId, version } = await post(employer);
      const results = await Promise.allSettled([
        reviews.decide({ postingId, version, decision: "approve" }),
        other.api.reviews.decide({ postingId, version, decision: "reject", reason: "No" }),
      ]);
      expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
      const [status, action] = results[0].status === "fulfilled" ? ["live", "approve"] : ["rejected", "reject"];
      expect(await reviews.get({ postingId })).toMatchObject({ status, history: [{ action }] });
    }
  });
});

test("a trusted employer's posting with signs of a scam goes live and is listed until someone looks", async () => {
  const employer = await seed.employer();
  const [{ id, status }, plain] = [
    await post(employer, { description: "Message us on Telegram." }),
    await post(employer),
  ];
  expect([status, (await queued(id)).signs, await queued(plain.id)]).toEqual(["live", ["chatApp"], undefined]);
  await decide(reviewer, id);
  expect([await queued(id), await statusOf(employer, id)]).toEqual([undefined, "live"]);
});

test("removing a reported posting closes its threads, withdraws trust and tells the employer why", async () => {
  const [employer, seeker] = [await seed.employer(), await seed.seeker()];
  const [{ id: postingId }, other] = [await post(employer), await post(employer, { title: "Stocker" })];
  const application = await apply(seeker, postingId);
  for (const details of ["Odd", "They asked for money"])
    await seeker.api.reports.create({ postingId, reason: "scam", details });
  expect(await reportOf(postingId)).toMatchObject([{ details: "They asked for money" }]);

  await reviews.remove({ postingId, reason: "It asks for money." });
  expect(await employer.api.postings.own({ id: postingId })).toMatchObject({
    status: "closed",
    rejectReason: "It asks for money.",
  });
  expect([await isTrusted(employer), await statusOf(employer, other.id), await reportOf(postingId)]).toEqual([
    false,
    "pending",
    [],
  ]);
  await expect(say(employer, application.id)).rejects.toMatchObject({ code: "THREAD_CLOSED" });
  expect((await reviews.record({})).items).toContainEqual(
    expect.objectContaining({ action: "remove", postingId, reason: "It asks for money." }),
  );
});

test("staff read a thread only while its report is open", async () => {
  const [employer, seeker] = [await seed.employer(), await seed.seeker()];
  const { id: postingId } = await post(employer);
  const { id: applicationId } = await apply(seeker, postingId);
  await say(employer, applicationId, "Something nasty");
  await seeker.api.reports.create({ applicationId, reason: "harassment" });
  const [{ id }] = await reportOf(postingId);
  expect(await reports.get({ id })).toMatchObject({
    reportedUserId: employer.id,
    messages: [{ sender: "seeker" }, { body: "Something nasty" }],
  });
  await reports.dismiss({ id });
  await expect(reports.get({ id })).rejects.toMatchObject({ status: 404 });
});

test("a suspension signs the account out, closes what it has open and bars it until it is restored", async () => {
  const [employer, seeker] = [await seed.employer(), await seed.seeker()];
  const { id } = await post(employer);
  await apply(seeker, id);
  async function signIn() {
    await server.client().auth.requestCode(employer);
    await server.runTasks();
    const code = server.mails
      .findLast(({ to, subject }) => to === employer.email && /^\d/.test(subject))
      .subject.slice(0, 6);
    return server.client().auth.signIn({ email: employer.email, code });
  }

  await reviews.suspend({ userId: employer.id, suspended: true, reason: "Fraud" });
  await expect(employer.api.account.get({})).rejects.toMatchObject({ status: 401 });
  await expect(signIn()).rejects.toMatchObject({ code: "SUSPENDED" });
  expect((await seeker.api.postings.get({ id })).open).toBe(false);
  expect((await seeker.api.applications.mine({})).items).toMatchObject([{ status: "closed" }]);

  await reviews.suspend({ userId: employer.id, suspended: false, reason: "A mistake" });
  await expect(signIn()).resolves.toHaveProperty("token");
  await expect(reviews.suspend({ userId: reviewer.id, suspended: true, reason: "x" })).rejects.toMatchObject({
    status: 404,
  });
});
