import * as v from "valibot";
import { CATEGORIES, EMPLOYMENT_TYPES, MINIMUM_AGES, SHIFTS } from "../rules/job-terms";
import { formatDollars, PAY_TYPES, type PayType } from "../rules/pay";
import { CalendarDate, CHOOSE_ONE, Dollars, line, paragraphs, say } from "./fields";

export const TEXT_LIMITS = { title: 100, schedule: 200, description: 5000, otherPay: 200, benefits: 1000 } as const;

/** Past these, an amount was typed for the other kind of pay. */
const PAY_RANGE: Record<PayType, [least: number, most: number]> = { hourly: [1, 500], salaried: [1000, 2_000_000] };

/** One posting's fields, for the editor, the API and the spreadsheet import. */
export const POSTING_FIELDS = {
  title: line(TEXT_LIMITS.title),
  category: v.picklist(CATEGORIES, CHOOSE_ONE),
  payType: v.picklist(PAY_TYPES, CHOOSE_ONE),
  payMin: Dollars,
  payMax: v.nullish(Dollars, null),
  otherPay: v.optional(line(TEXT_LIMITS.otherPay, { required: false }), ""),
  benefits: v.optional(paragraphs(TEXT_LIMITS.benefits, { required: false }), ""),
  schedule: line(TEXT_LIMITS.schedule),
  description: paragraphs(TEXT_LIMITS.description),
  employmentType: v.nullish(v.picklist(EMPLOYMENT_TYPES), null),
  shifts: v.optional(
    v.pipe(
      v.array(v.picklist(SHIFTS)),
      v.maxLength(20),
      v.transform((chosen) => SHIFTS.filter((shift) => chosen.includes(shift))),
    ),
    [],
  ),
  noExperience: v.optional(v.boolean(), false),
  minimumAge: v.optional(v.picklist(MINIMUM_AGES), 16),
  applyBy: v.optional(CalendarDate),
  showFullAddress: v.boolean(),
};

const PostingFields = v.object(POSTING_FIELDS);
export type PostingFields = v.InferOutput<typeof PostingFields>;

const range = (payType: PayType, joiner: string) => PAY_RANGE[payType].map(formatDollars).join(joiner);
const OUT_OF_RANGE = {
  hourly: say({
    en: `Hourly pay must be ${range("hourly", " to ")}. For a yearly amount, choose Salaried.`,
    es: `El pago por hora debe ser de ${range("hourly", " a ")}. Para una cantidad anual, elige Salario anual.`,
  }),
  salaried: say({
    en: `A yearly salary must be ${range("salaried", " to ")}. For pay by the hour, choose Hourly.`,
    es: `Un salario anual debe ser de ${range("salaried", " a ")}. Para pago por hora, elige Por hora.`,
  }),
};
const MAX_BELOW_MIN = say({
  en: "The maximum pay is below the minimum.",
  es: "El pago máximo es menor que el mínimo.",
});

/** The rules that span the pay fields. They report beside the field, even while others are still wrong. */
export const payRules = <Fields extends Pick<PostingFields, "payType" | "payMin" | "payMax">>() =>
  v.rawCheck<Fields>(({ dataset, addIssue, config }) => {
    const input = dataset.value as Record<string, unknown> & Fields;
    const refused = new Set(dataset.issues?.map((issue) => issue.path?.[0].key));
    if (refused.has(undefined) || refused.has("payType")) return;

    const [least, most] = PAY_RANGE[input.payType];
    for (const key of ["payMin", "payMax"] as const) {
      const value = input[key];
      if (value === null || refused.has(key)) continue;
      const tooLow = key === "payMax" && !refused.has("payMin") && value < input.payMin;
      const message = tooLow ? MAX_BELOW_MIN : (value < least || value > most) && OUT_OF_RANGE[input.payType];
      if (message)
        addIssue({ message: message(config), path: [{ type: "object", origin: "value", input, key, value }] });
    }
  });

export const PostingForm = v.pipe(PostingFields, payRules());

/** A draft needs only a title. Missing pay is kept as 0. */
export const DRAFT_FIELDS = {
  ...POSTING_FIELDS,
  category: v.optional(POSTING_FIELDS.category, "other"),
  payType: v.optional(POSTING_FIELDS.payType, "hourly"),
  payMin: v.optional(Dollars, 0),
  schedule: v.optional(line(TEXT_LIMITS.schedule, { required: false }), ""),
  description: v.optional(paragraphs(TEXT_LIMITS.description, { required: false }), ""),
  showFullAddress: v.optional(v.boolean(), true),
};
