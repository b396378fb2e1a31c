import type { Language } from "./language";

export const PAY_TYPES = ["hourly", "salaried"] as const;
export type PayType = (typeof PAY_TYPES)[number];

export const PAY_UNITS = ["hourly", "yearly"] as const;
export type PayUnit = (typeof PAY_UNITS)[number];

/** In dollars. No `payMax` means fixed pay. */
export interface Pay {
  payType: PayType;
  payMin: number;
  payMax: number | null;
}

const HOURS_A_YEAR = 2080;

export const toCents = (dollars: number): number => Math.round(dollars * 100);
export const toDollars = (cents: number): number => cents / 100;

export const yearlyCents = (dollars: number, per: PayType | PayUnit): number =>
  toCents(dollars) * (per === "hourly" ? HOURS_A_YEAR : 1);

/** What the pay filter and the pay sort compare. */
export const topYearlyCents = ({ payType, payMin, payMax }: Pay): number => yearlyCents(payMax ?? payMin, payType);

const PER: Record<Language, Record<PayType, string>> = {
  en: { hourly: "/hr", salaried: "/yr" },
  es: { hourly: "/h", salaried: "/año" },
};

/** "$21", "$25.50", "$58,000". Spanish in the United States writes money the same way. */
export function formatDollars(dollars: number): string {
  const digits = dollars.toFixed(Number.isInteger(dollars) ? 0 : 2);
  return `$${digits.replace(/\B(?=(\d{3})+\b)/g, ",")}`;
}

/** "$25.50/hr", "$18–$22/hr", "$58,000/yr". */
export function formatPay({ payType, payMin, payMax }: Pay, language: Language): string {
  const amounts = payMax === null || payMax === payMin ? [payMin] : [payMin, payMax];
  return amounts.map(formatDollars).join("–") + PER[language][payType];
}

/** Short enough for a pin, and never more than the least that the job pays: "$21/hr", "$58k". */
export function payLabel({ payType, payMin }: Pick<Pay, "payType" | "payMin">, language: Language): string {
  return payType === "hourly" ? formatDollars(payMin) + PER[language].hourly : `$${Math.floor(payMin / 1000)}k`;
}

/** Dollars as people type them: "$18.50", "18,50", "45,000", "45 000", "45k", "$18/hr". NaN if unreadable or ambiguous. */
export function parseDollars(typed: string): number {
  const text = typed
    .normalize("NFKC")
    .replace(/usd|us\$|\$|\s/gi, "")
    .replace(/(\/|per|por)(hr?|hour|hora|yr|year|año)$/i, "");
  // How a spreadsheet writes a number in a narrow column.
  if (/^\d(\.\d+)?e[+-]\d+$/i.test(text)) return Number(text);
  if (/^\d+(\.\d)?k$/i.test(text)) return Math.round(Number.parseFloat(text) * 1000);
  if (/^(\d+|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/.test(text)) return Number(text.replaceAll(",", ""));
  if (/^(\d+|\d{1,3}(\.\d{3})+),\d{1,2}$/.test(text)) return Number(text.replaceAll(".", "").replace(",", "."));
  return Number.NaN;
}
