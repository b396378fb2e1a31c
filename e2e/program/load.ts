import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { ApiError } from "../../core/src/client";
import { CASHIER } from "../../server/src/testing/samples";

const WRITERS = 4;

/** Employers and seekers who post, save, apply, talk and close, and who remember what the server acknowledged. */
export async function mixedLoad({ seed }) {
  const pairs = [];
  for (let count = 0; count < WRITERS; count++)
    pairs.push({ seeker: await seed.seeker(), employer: await seed.employer() });
  const acknowledged = { postings: [], saves: [], applications: [], messages: [], closes: [] };
  let writes = 0;

  async function hireOnce(seeker, employer) {
    const [postingId, applicationId] = [randomUUID(), randomUUID()];
    const write = async (kind, id, call) => {
      await call;
      acknowledged[kind].push(id);
      writes++;
    };
    const say = (who, id = randomUUID()) =>
      write("messages", id, who.messages.send({ id, applicationId, body: "Hello" }));
    await write("postings", postingId, employer.postings.submit({ id: postingId, ...CASHIER }));
    await write("saves", postingId, seeker.saved.toggle({ postingId, saved: true }));
    await write(
      "applications",
      applicationId,
      seeker.applications.create({ id: applicationId, postingId, message: "Hi" }),
    );
    await say(employer);
    await say(seeker);
    if (writes % 2) await write("closes", postingId, employer.postings.close({ id: postingId }));
  }

  return {
    acknowledged,
    writes: () => writes,
    /** Writes until `shouldStop`, or until the server fails. Resolves with the failures. */
    async run(server, shouldStop = () => false) {
      const ends = await Promise.allSettled(
        pairs.map(async ({ seeker, employer }) => {
          for (let round = 0; round < 5000 && !shouldStop(); round++) {
            await hireOnce(server.client(seeker.token), server.client(employer.token));
          }
        }),
      );
      const failures = ends.flatMap((end) => (end.status === "rejected" ? [end.reason] : []));
      expect(failures.filter((failure) => failure instanceof ApiError && failure.status !== 503)).toEqual([]);
      return failures;
    },
  };
}

/** Every acknowledged write is there, and every write that is there has all of its parts. */
export async function expectWhole(db, acknowledged) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const [postings, saves, applications, messages, outbox, [{ revision }]] = await Promise.all(
    ["postings", "savedJobs", "applications", "messages", "outbox", "installation"].map(all),
  );
  const closed = postings.filter(({ status }) => status === "closed");
  const stored = {
    postings,
    applications,
    messages,
    closes: closed,
    saves: saves.map(({ postingId }) => ({ id: postingId })),
  };
  for (const [kind, rows] of Object.entries(stored)) {
    const ids = new Set(rows.map(({ id }) => id));
    expect(
      acknowledged[kind].filter((id) => !ids.has(id)),
      `lost ${kind}`,
    ).toEqual([]);
  }

  expect(postings.filter((posting) => posting.revision > revision)).toEqual([]);
  const closedIds = new Set(closed.map(({ id }) => id));
  const notified = new Set(outbox.flatMap(({ refs }) => Object.values(refs)));
  const replied = new Set(messages.map(({ applicationId }) => applicationId));
  const expectedStatus = ({ id, postingId }) =>
    closedIds.has(postingId) ? "closed" : replied.has(id) ? "replied" : "sent";
  expect(applications.filter((row) => row.status !== expectedStatus(row) || !notified.has(row.id))).toEqual([]);
}
