import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@local-job-map/core/rules/calendar";
import { beforeEach, describe, expect, test } from "vitest";
import { useServer } from "../../testing/use-server";

const server = await useServer();
const { auth } = server.client();
const start = server.clock.time;
beforeEach(() => {
  server.clock.time = start;
});

const newEmail = () => `${randomUUID()}@example.com`;
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function codeFor(email) {
  await auth.requestCode({ email });
  await server.runTasks();
  return server.mails.findLast(({ to }) => to === email.trim().toLowerCase()).subject.slice(0, 6);
}

const profile = { displayName: "Test seeker", role: "seeker", birthDate: "2000-01-01" };
const signUp = async ({ email = newEmail(), ...changes } = {}) =>
  auth.signUp({ email, code: await codeFor(email), ...profile, ...changes });

describe("signing up", () => {
  test("makes an account that its password and a code both open", async () => {
    const { user, token } = await signUp({ password: "three green bikes" });
    expect(await server.client(token).account.get({})).toMatchObject({ ...profile, setUp: false });
    expect((await auth.signIn({ email: user.email, password: "three green bikes" })).user.id).toBe(user.id);
    expect((await auth.signIn({ email: user.email, code: await codeFor(user.email) })).user.id).toBe(user.id);
  });

  test("counts age by the date in Los Angeles, not in UTC", async () => {
    server.clock.time = Date.parse("2027-01-06T18:00:00-07:00");
    const email = newEmail();
    await expect(signUp({ email, birthDate: "2011-01-07" })).rejects.toMatchObject({ code: "TOO_YOUNG" });
    expect(await server.db.selectFrom("users").select("id").where("email", "=", email).execute()).toEqual([]);
    await expect(signUp({ birthDate: "2011-01-06" })).resolves.toHaveProperty("token");
  });

  test("needs an employer to be 18", async () => {
    await expect(signUp({ role: "employer", birthDate: "2009-01-07" })).rejects.toThrow("18 or older");
    await expect(signUp({ role: "employer", birthDate: "2009-01-06" })).resolves.toHaveProperty("token");
  });

  test.each(["2010-02-30", "2031-01-01", "1850-01-01", "01/02/2000"])("names the field for %s", async (birthDate) => {
    await expect(signUp({ birthDate })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining("birthDate"),
      fields: [{ path: "birthDate" }],
    });
  });

  test("never makes a reviewer", async () => {
    await expect(signUp({ role: "reviewer" })).rejects.toMatchObject({ status: 400, fields: [{ path: "role" }] });
  });

  test.each(["password", "Password123", "12345678", "aaaaaaaaaa", "short"])(
    "refuses the password %s",
    async (password) => {
      await expect(signUp({ password })).rejects.toMatchObject({ fields: [{ path: "password" }] });
    },
  );

  test("treats an address typed with capitals and spaces as the same account", async () => {
    const { user } = await signUp({ email: "name@example.com" });
    const email = " Name@Example.com ";
    const code = await codeFor(email);
    await expect(auth.signUp({ email, code, ...profile })).rejects.toMatchObject({ code: "ACCOUNT_EXISTS" });
    expect((await auth.signIn({ email, code })).user.id).toBe(user.id);
  });

  test("has room for a hundred people behind one address in an hour", async () => {
    const sessions = [];
    for (let count = 0; count < 100; count++) sessions.push(await signUp());
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(100);
  });

  test("answers in the language that was asked for", async () => {
    const refused = server.client(undefined, "es").auth.requestCode({ email: "nobody" });
    await expect(refused).rejects.toThrow("Escribe un correo");
  });
});

describe("a code", () => {
  test("is refused after five wrong ones", async () => {
    const email = newEmail();
    const code = await codeFor(email);
    for (let tries = 0; tries < 5; tries++) {
      await expect(auth.signUp({ email, code: otherThan(code), ...profile })).rejects.toMatchObject({
        code: "WRONG_CODE",
      });
    }
    await expect(auth.signUp({ email, code, ...profile })).rejects.toMatchObject({ code: "WRONG_CODE" });
  });

  test("can't be guessed at by asking for new ones", async () => {
    const {
      user: { email },
    } = await signUp();
    for (let codes = 0; codes < 3; codes++) {
      const wrong = otherThan(await codeFor(email));
      await Promise.allSettled(Array.from({ length: 5 }, () => auth.signIn({ email, code: wrong })));
    }
    await expect(auth.signIn({ email, code: await codeFor(email) })).rejects.toMatchObject({ status: 429 });
    server.clock.time += DAY;
    await expect(auth.signIn({ email, code: await codeFor(email) })).resolves.toHaveProperty("token");
  });

  test("works once, even when sent many times at once", async () => {
    const {
      user: { email },
    } = await signUp();
    const code = await codeFor(email);
    const results = await Promise.allSettled(Array.from({ length: 4 }, () => auth.signIn({ email, code })));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  test("lasts ten minutes, and may be typed with a space", async () => {
    const {
      user: { email },
    } = await signUp();
    const fresh = await codeFor(email);
    server.clock.time += 10 * MINUTE - 1;
    await expect(auth.signIn({ email, code: `${fresh.slice(0, 3)} ${fresh.slice(3)}` })).resolves.toHaveProperty(
      "token",
    );
    const stale = await codeFor(email);
    server.clock.time += 10 * MINUTE;
    await expect(auth.signIn({ email, code: stale })).rejects.toMatchObject({ code: "WRONG_CODE" });
  });

  test("is stored only as a hash once its mail has gone", async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const [stored] = await server.db.selectFrom("signInCodes").selectAll().where("email", "=", email).execute();
    expect(stored.codeHash).not.toContain(code);
    expect(await server.db.selectFrom("outbox").selectAll().where("kind", "=", "code").execute()).toEqual([]);
  });

  test("is sent to one address at most ten times an hour", async () => {
    const email = newEmail();
    for (let count = 0; count < 10; count++) await auth.requestCode({ email });
    await expect(auth.requestCode({ email })).rejects.toMatchObject({ status: 429 });
    server.clock.time += HOUR;
    await expect(auth.requestCode({ email })).resolves.toEqual({ delivery: "log" });
  });
});

test("no answer tells someone without the code whether an address has an account", async () => {
  const { user } = await signUp({ password: "three green bikes" });
  const answersFor = async (email) => {
    const code = otherThan(await codeFor(email));
    const calls = [
      auth.signIn({ email, password: "a wrong guess" }),
      auth.signIn({ email, code }),
      auth.signUp({ email, code, ...profile }),
      auth.resetPassword({ email, code, password: "another long one" }),
    ];
    return Promise.all(calls.map((call) => call.catch(({ status, code, message }) => ({ status, code, message }))));
  };
  expect(await answersFor(user.email)).toEqual(await answersFor(newEmail()));
});

test("ten wrong passwords pause password sign-in, but not a code", async () => {
  const {
    user: { email },
  } = await signUp({ password: "three green bikes" });
  await Promise.allSettled(Array.from({ length: 10 }, () => auth.signIn({ email, password: "a wrong guess" })));
  await expect(auth.signIn({ email, password: "three green bikes" })).rejects.toMatchObject({ status: 429 });
  await expect(auth.signIn({ email, code: await codeFor(email) })).resolves.toHaveProperty("token");
});

describe("a session", () => {
  const expectEnded = (token) => expect(server.client(token).account.get({})).rejects.toMatchObject({ status: 401 });

  test("ends at sign-out, and the account's others go on", async () => {
    const { user, token } = await signUp();
    const other = await auth.signIn({ email: user.email, code: await codeFor(user.email) });
    await server.client(token).auth.signOut({});
    await expectEnded(token);
    expect((await server.client(other.token).account.get({})).id).toBe(user.id);
  });

  test("ends at a password reset, as does the old password", async () => {
    const {
      user: { email },
      token,
    } = await signUp({ password: "three green bikes" });
    await auth.resetPassword({ email, code: await codeFor(email), password: "mañana por la tarde" });
    await expectEnded(token);
    await expect(auth.signIn({ email, password: "three green bikes" })).rejects.toMatchObject({ status: 401 });
    await expect(auth.signIn({ email, password: "mañana por la tarde".normalize("NFD") })).resolves.toHaveProperty(
      "token",
    );
  });

  test("ends at deletion, which frees the address", async () => {
    const { user, token } = await signUp();
    await server.client(token).account.delete({});
    await expectEnded(token);
    expect((await signUp({ email: user.email })).user.id).not.toBe(user.id);
  });

  test("ends after 90 days", async () => {
    const { token } = await signUp();
    server.clock.time += 90 * DAY;
    await expectEnded(token);
  });

  test("can't be made from a stored session's id", async () => {
    const { user } = await signUp();
    const { id } = await server.db.selectFrom("sessions").select("id").where("userId", "=", user.id).executeTakeFirst();
    await expectEnded(Buffer.from(`${id}.forged`).toString("base64url"));
    await expectEnded(server.services.signer.sign("unsubscribe", id));
  });
});

test("a profile change leaves the role and birth date alone", async () => {
  const { api } = await server.seed.seeker();
  const changed = await api.account.update({
    displayName: "  New   name ",
    mailOn: false,
    role: "reviewer",
    birthDate: "1980-01-01",
  });
  expect(changed).toMatchObject({ displayName: "New name", mailOn: false, role: "seeker", birthDate: "1995-05-05" });
});
