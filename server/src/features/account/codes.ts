import { randomInt, randomUUID } from "node:crypto";
import { wrongCode } from "@local-job-map/core/contract/auth";
import { DAY, HOUR, MINUTE } from "@local-job-map/core/rules/calendar";
import type { Language } from "@local-job-map/core/rules/language";
import type { Trx } from "../../db/database";
import type { Limit } from "../../http/limits";
import { notice } from "../../notifications/notice";
import type { Services } from "../../services";

const CODE_LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES_SENT: Limit = { name: "codes sent", max: 10, windowMs: HOUR };
const WRONG_CODES: Limit = { name: "wrong codes", max: 15, windowMs: DAY };

interface Claim {
  email: string;
  code: string;
}

const hashOf = ({ signer }: Services, { email, code }: Claim) => signer.digest(`code:${email}:${code}`);

export const codeNotice = notice("code", async ({ code }: { code: string }, language) => ({
  subject: { en: `${code} is your Local Job Map code`, es: `${code} es tu código de Local Job Map` }[language],
  paragraphs: {
    en: [`Enter ${code} in the app. It works once, for ten minutes.`, "If you didn't ask for it, ignore this email."],
    es: [
      `Escribe ${code} en la app. Sirve una sola vez, durante diez minutos.`,
      "Si no lo pediste, ignora este correo.",
    ],
  }[language],
}));

/** Replaces any earlier code, and does the same whether or not the address has an account. */
export async function sendCode(services: Services, email: string, language: Language): Promise<void> {
  await services.limiter.spend(CODES_SENT, email);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const now = services.now();
  await services.db.transaction().execute(async (trx) => {
    await forgetCode(trx, email);
    await trx
      .insertInto("signInCodes")
      .values({
        email,
        codeHash: hashOf(services, { email, code }),
        triesLeft: TRIES_PER_CODE,
        expiresAt: now + CODE_LIFETIME,
      })
      .execute();
    const mail = {
      channel: "mail" as const,
      kind: codeNotice.kind,
      refs: JSON.stringify({ code }),
      address: email,
      language,
    };
    await trx
      .insertInto("outbox")
      .values({ id: randomUUID(), ...mail, attempts: 0, createdAt: now, dueAt: now })
      .execute();
  });
}

/** Erases an address's code, and its mail if that hasn't gone yet. */
export async function forgetCode(trx: Trx, email: string): Promise<void> {
  await trx.deleteFrom("signInCodes").where("email", "=", email).execute();
  await trx.deleteFrom("outbox").where("userId", "is", null).where("address", "=", email).execute();
}

/** Runs `act` in the transaction that uses the code up. If `act` refuses, the code stays usable. */
export async function withCode<Result>(
  services: Services,
  claim: Claim,
  act: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const { db, limiter, now } = services;
  const { email } = claim;
  await limiter.spend(WRONG_CODES, email);

  let wasRight = false;
  try {
    const outcome = await db.transaction().execute(async (trx) => {
      const stored = await trx
        .updateTable("signInCodes")
        .set((eb) => ({ triesLeft: eb("triesLeft", "-", 1) }))
        .where("email", "=", email)
        .where("triesLeft", ">", 0)
        .where("expiresAt", ">", now())
        .returning("codeHash")
        .executeTakeFirst();
      wasRight = stored?.codeHash === hashOf(services, claim);
      // Returning, where throwing would roll back, keeps the spent try.
      if (!wasRight) return undefined;
      await forgetCode(trx, email);
      return { result: await act(trx) };
    });
    if (!outcome) throw wrongCode();
    return outcome.result;
  } finally {
    if (wasRight) await limiter.refund(WRONG_CODES, email);
  }
}

export async function forgetExpiredCodes({ db, now }: Services): Promise<void> {
  await db.deleteFrom("signInCodes").where("expiresAt", "<=", now()).execute();
  await db
    .deleteFrom("outbox")
    .where("userId", "is", null)
    .where("createdAt", "<=", now() - CODE_LIFETIME)
    .execute();
}
