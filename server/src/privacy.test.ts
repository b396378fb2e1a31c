import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { procedures } from "@local-job-map/core/contract";
import { expect, test } from "vitest";
import { everyCall, rawCall } from "./testing/every-call";
import { ownServer } from "./testing/use-server";

const PRIVATE = {
  street: "4821 Quillfeather",
  lat: "39.71837",
  lng: "104.96214",
  birthDate: "2004-07-19",
  email: "hidden.seeker@example.com",
};
/** What an employer is shown, and a deletion must still erase. */
const SHARED = ["Planted Name", "555-0142", "start on Monday", "from the seeker"];

async function plant(server) {
  const { auth } = server.client();
  const { email, birthDate } = PRIVATE;
  await auth.requestCode({ email });
  await server.runTasks();
  const code = server.mails.at(-1).subject.slice(0, 6);
  const { token, user } = await auth.signUp({
    email,
    code,
    birthDate,
    role: "seeker",
    displayName: "Planted Name",
    password: "three green bikes",
  });
  const api = server.client(token);
  await api.geocode.search({ query: `${PRIVATE.street} St, Denver` });
  await api.home.set({
    address: `${PRIVATE.street} St, Denver, CO 80209`,
    lat: Number(PRIVATE.lat),
    lng: -Number(PRIVATE.lng),
    radiusMiles: 10,
  });
  await api.account.registerDevice({ platform: "ios", token: "planted-device-token" });
  return { id: user.id, token, api };
}

const leaks = (text, secrets) => secrets.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()));

async function wholeDatabase({ db, services: { dataDir } }) {
  const tables = await Promise.all(
    (await db.introspection.getTables()).map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  const files = await Promise.all((await readdir(dataDir)).map((name) => readFile(join(dataDir, name), "latin1")));
  return JSON.stringify(tables) + files.join();
}

test("nothing that an employer can get, and no log line, holds a seeker's street, coordinates, birth date or email", async () => {
  const server = await ownServer({ env: { RATE_LIMITS: "off" } });
  const seeker = await plant(server);
  expect(leaks(JSON.stringify(await seeker.api.account.export({})), Object.values(PRIVATE))).toEqual(
    Object.values(PRIVATE),
  );

  const answers = [];
  for (const { name } of procedures.filter(({ access }) => access.includes("employer"))) {
    const { people, inputOf } = await everyCall(server.seed, server.clock.time, seeker);
    await server.runTasks();
    const { status, text } = await rawCall(server.url, name, people.employer.token, inputOf(name));
    expect(status, name).toBe(200);
    answers.push(text);
    await server.db.deleteFrom("reports").execute();
  }
  const mails = JSON.stringify(server.mails.filter(({ to }) => to.startsWith("employer")));
  const seen = answers.join();
  expect(leaks(seen, SHARED)).toEqual(SHARED);
  expect(mails).toContain("New application");
  expect(leaks(seen + mails + server.logLines.join(), Object.values(PRIVATE))).toEqual([]);
  expect(seen).not.toMatch(/"(distanceMiles|driveMin|age)":\d/);
  expect(leaks(mails + server.logLines.join(), [...SHARED, seeker.token])).toEqual([]);
});

test("after a seeker deletes their account, none of their personal data is in the database", async () => {
  const server = await ownServer();
  const seeker = await plant(server);
  const { people, inputOf } = await everyCall(server.seed, server.clock.time, seeker);
  await seeker.api.postings.get(inputOf("postings.get"));
  await server.client().auth.requestCode(PRIVATE);
  const personal = [...Object.values(PRIVATE), ...SHARED, "planted-device-token", "80209", "$argon2id"];
  expect(leaks(await wholeDatabase(server), personal)).toEqual(personal);

  await seeker.api.account.delete({});
  expect(leaks(await wholeDatabase(server), personal)).toEqual([]);
  for (const table of ["travelTimes", "savedJobs", "alerts", "digests"])
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect(await server.db.selectFrom("outbox").select("id").where("userId", "=", seeker.id).execute()).toEqual([]);
  expect(await people.employer.api.applications.get(inputOf("applications.get"))).toMatchObject({
    seekerName: "",
    status: "closed",
    writable: false,
  });
});

test("deleting an employer closes their postings and applications, and erases their drafts, address and words", async () => {
  const server = await ownServer();
  const {
    people: { employer, seeker },
    inputOf,
  } = await everyCall(server.seed, server.clock.time);
  await employer.api.messages.send({ ...inputOf("messages.send"), body: "Words of the employer" });
  await employer.api.account.delete({});
  expect(leaks(await wholeDatabase(server), [employer.email, "Glenarm", "Words of the employer", '"Draft"'])).toEqual(
    [],
  );
  expect((await seeker.api.postings.list({})).total).toBe(0);
  expect((await seeker.api.applications.mine({})).items).toMatchObject([{ status: "closed", title: "Cashier" }]);
  expect((await seeker.api.saved.list({})).items).toMatchObject([{ open: false, title: "Cashier" }]);
});
