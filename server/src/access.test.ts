import { procedures } from "@local-job-map/core/contract";
import { ROLES } from "@local-job-map/core/rules/roles";
import { expect, test } from "vitest";
import { everyCall, rawCall } from "./testing/every-call";
import { useServer } from "./testing/use-server";

const server = await useServer({ env: { RATE_LIMITS: "off" } });
const { seed } = server;

/** Written apart from the contract, so that widening a procedure's roles there fails here. The first match counts. */
const WHO_MAY = [
  [/^(site|demo)\.|^auth\.(?!signOut)/, "anyone"],
  [/^account\.registerDevice|^messages\.|^applications\.(get|unread|block)|^interviews\.calendar/, "seeker employer"],
  [/^(auth|account|geocode)\.|^postings\.get|^reports\.create/, "seeker employer reviewer"],
  [/^(reviews|reports)\./, "reviewer"],
  [
    /^(home|saved|alerts)\.|^postings\.(inBox|list|nearest|reach|route)|^applications\.(create|mine|withdraw)|^interviews\.pick/,
    "seeker",
  ],
  [/./, "employer"],
];
/** These name a record that anyone signed in may use: a live job. */
const ABOUT_A_LIVE_JOB = ["postings.get", "postings.route", "saved.toggle", "applications.create"];
const namesARecord = (input) => /[\da-f]{8}-[\da-f-]{27}"/.test(JSON.stringify({ ...input, token: undefined }));

test.each(procedures.map(({ name }) => name))("%s refuses all but those who may call it", async (name) => {
  const allowed = WHO_MAY.find(([pattern]) => pattern.test(name))[1];
  let scene = await everyCall(seed, server.clock.time);
  const statusAs = async (who) => (await rawCall(server.url, name, who?.token, scene.inputOf(name))).status;
  if (allowed === "anyone") return expect(await statusAs()).toBeOneOf([200, 400, 404]);

  expect(await statusAs()).toBe(401);
  expect(await statusAs({ token: "forged" })).toBe(401);
  for (const role of ROLES.filter((each) => !allowed.includes(each)))
    expect(await statusAs(scene.people[role]), role).toBe(403);

  for (const [turn, role] of allowed.split(" ").entries()) {
    if (turn > 0) scene = await everyCall(seed, server.clock.time);
    const owned = namesARecord(scene.inputOf(name)) && !ABOUT_A_LIVE_JOB.includes(name) && allowed !== "reviewer";
    if (owned) expect(await statusAs(await seed[role]()), `another ${role}`).toBeOneOf([404, 409]);
    // A reviewer is no party to the thread that this input reports.
    expect(await statusAs(scene.people[role]), role).toBe(owned && role === "reviewer" ? 404 : 200);
  }
  await server.db.deleteFrom("reports").execute();
});

test("a list holds nothing of another user of the same role", async () => {
  const { inputOf } = await everyCall(seed, server.clock.time);
  const [seeker, employer] = [await seed.seeker(), await seed.employer()];
  const lists = [
    ...["saved.list", "saved.marks", "alerts.list", "applications.mine", "account.export"].map((name) => [
      name,
      seeker,
    ]),
    ...["postings.mine", "applications.forEmployer", "applications.export", "account.export"].map((name) => [
      name,
      employer,
    ]),
  ];
  const { postingId } = inputOf("saved.toggle");
  for (const [name, { token }] of lists) {
    const { status, text } = await rawCall(server.url, name, token, {});
    expect([status, text]).toEqual([
      200,
      expect.not.stringMatching(new RegExp(`${postingId}|Cashier|${inputOf("alerts.remove").id}`)),
    ]);
  }
});
