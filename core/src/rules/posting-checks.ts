import { type Pay, topYearlyCents, yearlyCents } from "./pay";

type Wording = Record<"title" | "description" | "schedule" | "otherPay" | "benefits", string>;

const plainText = ({ title, description, schedule, otherPay, benefits }: Wording): string =>
  [title, description, schedule, otherPay, benefits].join(". ").normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();

export const SCAM_SIGNS = ["money", "bankDetails", "chatApp", "pay"] as const;
export type ScamSign = (typeof SCAM_SIGNS)[number];

const SCAM_WORDING: [ScamSign, RegExp][] = [
  ["money", /(?<!\bno )\b(application|registration|training|processing|start-?up|upfront) (fee|deposit)\b/],
  [
    "money",
    /\b(send|pay|wire|transfer) (us |me )(a |the )?(\$|money|fee|deposit)|\b(send|wire|deposit) (\$\d|money\b)/,
  ],
  [
    "money",
    /\bpay (a |the )?(small |one-time |refundable )?(\$\d+ )?(fee|deposit)\b|\bbuy (a |your )?(starter kit|gift cards?)/,
  ],
  ["money", /\b(western union|moneygram|bitcoin|cash ?app|zelle|venmo)\b/],
  ["money", /\bcuota de (inscripcion|registro|capacitacion)|\b(envia|envie|deposita|deposite)r? (dinero|\$\d)/],
  [
    "bankDetails",
    /\b(bank(ing)? (account|details|info|login)|routing number|card number|social security number|ssn)\b/,
  ],
  ["bankDetails", /\b(cuenta bancaria|datos bancarios|numero de (cuenta|tarjeta|seguro social))\b/],
  ["chatApp", /\b(whats ?app|telegram|wechat|viber|snapchat|hangouts|signal app|on signal|wa\.me|t\.me)\b/],
];

const USUAL_YEARLY_CENTS = { least: yearlyCents(7.25, "hourly"), most: yearlyCents(150, "hourly") };
const ENTRY_LEVEL_MOST = yearlyCents(60, "hourly");

/** Hints for a reviewer. None of them refuses a posting. */
export function scamSigns(job: Wording & Pay & { noExperience: boolean; category: string }): ScamSign[] {
  const text = plainText(job);
  const signs = SCAM_WORDING.filter(([, wording]) => wording.test(text)).map(([sign]) => sign);
  const entryLevel = job.noExperience || ["retail", "restaurant", "warehouse"].includes(job.category);
  const pay = topYearlyCents(job);
  if (pay < USUAL_YEARLY_CENTS.least || pay > (entryLevel ? ENTRY_LEVEL_MOST : USUAL_YEARLY_CENTS.most))
    signs.push("pay");
  return [...new Set(signs)];
}

const AGE_QUESTION =
  /\b(your age|how old|date of birth|birth ?date|year of birth|dob|graduation (date|year)|(tu|su) edad|cuantos anos tienes?|fecha de nacimiento)\b/;

export const asksForAge = (job: Wording): boolean => AGE_QUESTION.test(plainText(job));

/** The states that expect pay in a posting, and whether they expect benefits too. Every posting has a deadline. */
export const STATE_EXPECTS = { CO: { benefits: true }, WA: { benefits: true }, CA: { benefits: false } };
