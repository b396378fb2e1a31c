import { accountExists, auth, birthDateRefusal, noAccount, wrongPassword } from "@local-job-map/core/contract/auth";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import type { Trx } from "../../db/database";
import { handle } from "../../feature";
import type { Limit } from "../../http/limits";
import { endSessions } from "../../http/sessions";
import type { Services } from "../../services";
import { sendCode, withCode } from "./codes";
import { hashNewPassword, passwordMatches } from "./passwords";
import { findUserByEmail, insertUser, signInAs } from "./users";

const WRONG_PASSWORDS: Limit = { name: "wrong passwords", max: 10, windowMs: 15 * MINUTE };

export const requestCode = handle(auth.requestCode, async ({ email }, context) => {
  await sendCode(context, email, context.language);
  return { delivery: context.settings.SMTP_URL ? "mail" : "log" } as const;
});

export const signUp = handle(auth.signUp, async ({ code, password, ...profile }, context) => {
  const { email, role, birthDate } = profile;
  const refusal = birthDateRefusal(role, birthDate, context.now());
  if (refusal) throw refusal;
  const passwordHash = password === undefined ? null : await hashNewPassword(password);

  return withCode(context, { email, code }, async (trx) => {
    if (await findUserByEmail(trx, email)) throw accountExists();
    const user = await insertUser(trx, {
      ...profile,
      passwordHash,
      language: context.language,
      createdAt: context.now(),
    });
    return signInAs(trx, context, user);
  });
});

export const signIn = handle(auth.signIn, async ({ email, code, password = "" }, context) => {
  if (code === undefined) return signInWithPassword(context, email, password);
  return withCode(context, { email, code }, async (trx) => signInAs(trx, context, await accountOf(trx, email)));
});

export const resetPassword = handle(auth.resetPassword, async ({ email, code, password }, context) => {
  const passwordHash = await hashNewPassword(password);
  return withCode(context, { email, code }, async (trx) => {
    const user = await accountOf(trx, email);
    await trx.updateTable("users").set({ passwordHash }).where("id", "=", user.id).execute();
    await endSessions(trx, user.id);
    return signInAs(trx, context, user);
  });
});

export const signOut = handle(auth.signOut, async (_, { db, user }) => {
  await db.deleteFrom("sessions").where("id", "=", user.sessionId).execute();
  return {};
});

async function accountOf(trx: Trx, email: string) {
  const user = await findUserByEmail(trx, email);
  if (!user) throw noAccount();
  return user;
}

async function signInWithPassword(services: Services, email: string, password: string) {
  const { db, limiter } = services;
  await limiter.spend(WRONG_PASSWORDS, email);
  const checkedHash = (await findUserByEmail(db, email))?.passwordHash;
  if (!(await passwordMatches(checkedHash, password))) throw wrongPassword();
  await limiter.refund(WRONG_PASSWORDS, email);

  return db.transaction().execute(async (trx) => {
    // A reset or a deletion may have landed while the hash was being checked.
    const user = await findUserByEmail(trx, email);
    if (!user || user.passwordHash !== checkedHash) throw wrongPassword();
    return signInAs(trx, services, user);
  });
}
