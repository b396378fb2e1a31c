import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { DAY, MINUTE } from "@local-job-map/core/rules/calendar";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { freePort } from "../testing/postgres";
import { ownServer } from "../testing/use-server";

/** A real mail server that accepts, refuses or hangs, as `behaviour` says at the time. */
async function mailServer(port = 0) {
  const state = { behaviour: "accept", attempts: 0, received: [], port };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, answer) {
      state.attempts++;
      if (state.behaviour === "accept") answer();
      if (state.behaviour === "refuse") answer(new Error(`No mailbox for ${address}`));
    },
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => done(null, String(state.received.push(mail)))),
  });
  smtp.on("error", () => {});
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  state.port = smtp.server.address().port;
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return state;
}

async function scene(port, { title, query = "" } = {}) {
  const env = {
    SMTP_URL: `smtp://127.0.0.1:${port}${query}`,
    MAIL_FROM: "jobs@example.org",
    PUBLIC_URL: "https://jobs.example.org",
  };
  const server = await ownServer({ env });
  const [seeker, employer] = [await server.seed.seeker(), await server.seed.employer()];
  const postingId = await server.seed.posting({ by: employer, ...(title && { title }) });
  const apply = () =>
    seeker.api.applications.create({ id: randomUUID(), postingId, message: "I can start on Monday." });
  async function later() {
    server.clock.time += 10 * MINUTE;
    await server.runTasks();
  }
  return { server, seeker, employer, apply, later };
}

test("a new application is mailed as text and HTML, with a link to the thread and the title as text", async () => {
  const smtp = await mailServer();
  const { server, employer, apply } = await scene(smtp.port, { title: "</script><b>x\r\nBcc: spy@example.com" });
  const { id } = await apply();
  await server.runTasks();

  expect(smtp.attempts).toBe(1);
  const [mail] = smtp.received;
  expect([mail.from.text, mail.to.text, mail.bcc]).toEqual(["jobs@example.org", employer.email, undefined]);
  for (const part of [mail.text, mail.html]) {
    expect(part).toContain(`https://jobs.example.org/thread/${id}`);
    expect(part).not.toContain("start on Monday");
  }
  expect(mail.html).toContain("&lt;/script&gt;&lt;b&gt;x");
  expect(mail.html).not.toContain("<b>");
});

test("with a mail server, a code is mailed and never logged", async () => {
  const smtp = await mailServer();
  const { server } = await scene(smtp.port);
  expect(await server.client(undefined, "es").auth.requestCode({ email: "new@example.com" })).toEqual({
    delivery: "mail",
  });
  await server.runTasks();
  const [, code] = /^(\d{6}) es tu código/.exec(smtp.received[0].subject);
  expect(server.logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("a refused mail is logged, retried three times and then given up, and the application stands", async () => {
  const smtp = await mailServer();
  smtp.behaviour = "refuse";
  const { server, seeker, employer, apply, later } = await scene(smtp.port);
  await apply();
  for (let round = 0; round < 6; round++) await later();

  expect(smtp.attempts).toBe(4);
  expect(server.logLines.filter((line) => line.includes("delivery failed"))).toHaveLength(4);
  expect(server.logLines.join()).not.toContain(employer.email);
  expect((await seeker.api.applications.mine({})).items).toMatchObject([{ status: "sent" }]);
});

test("a mail server that hangs holds up no call, and the mail goes once it answers", async () => {
  const smtp = await mailServer();
  smtp.behaviour = "hang";
  const { server, seeker, apply, later } = await scene(smtp.port, { query: "?socketTimeout=2000" });
  await apply();
  const sending = server.runTasks();
  await expect.poll(() => smtp.attempts, { timeout: 20_000 }).toBe(1);
  expect((await seeker.api.applications.mine({})).items).toHaveLength(1);
  await sending;

  smtp.behaviour = "accept";
  await later();
  await later();
  expect(smtp.received).toHaveLength(1);
});

test("mail queued while the mail server is down goes when it is back", async () => {
  const port = await freePort();
  const { server, apply, later } = await scene(port);
  await apply();
  await server.runTasks();
  expect(server.logLines.join()).toContain("ECONNREFUSED");

  const smtp = await mailServer(port);
  await later();
  expect(smtp.received).toHaveLength(1);
});

test("someone who turned mail off gets only codes", async () => {
  const smtp = await mailServer();
  const { server, employer, apply } = await scene(smtp.port);
  await employer.api.account.update({ mailOn: false });
  await apply();
  await server.client().auth.requestCode({ email: employer.email });
  await server.runTasks();
  expect(smtp.received.map(({ subject }) => subject)).toEqual([expect.stringMatching(/^\d{6} /)]);
});

test("old codes, sessions, limits and sent mail are pruned", async () => {
  const smtp = await mailServer();
  const { server, apply } = await scene(smtp.port);
  await apply();
  await server.runTasks();
  await server.client().auth.requestCode({ email: "new@example.com" });
  server.clock.time += 91 * DAY;
  await server.runTasks();
  for (const table of ["signInCodes", "sessions", "rateLimits", "outbox"]) {
    expect(await server.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
  }
  expect(smtp.received).toHaveLength(1);
});
