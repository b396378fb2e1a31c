import * as v from "valibot";
import type { Phrase } from "../rules/language";
import { POSTING_STATUSES } from "../rules/posting-status";
import { line } from "./fields";
import { JobText } from "./job-text";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export const IMPORT_COLUMNS = {
  title: { en: "Title", es: "Puesto" },
  category: { en: "Category", es: "Categoría" },
  payType: { en: "Pay type", es: "Tipo de pago" },
  payMin: { en: "Pay min", es: "Pago mínimo" },
  payMax: { en: "Pay max", es: "Pago máximo" },
  schedule: { en: "Schedule", es: "Horario" },
  description: { en: "Description", es: "Descripción" },
  location: { en: "Location", es: "Ubicación" },
  showFullAddress: { en: "Show full address", es: "Mostrar dirección completa" },
  benefits: { en: "Benefits", es: "Beneficios" },
  applyBy: { en: "Apply by", es: "Fecha límite" },
} satisfies Record<string, Phrase>;
export type ImportColumn = keyof typeof IMPORT_COLUMNS;

export const fileTooLarge = refusal("FILE_TOO_LARGE", 413, {
  en: "A spreadsheet can have 5,000 rows and 5 MB. Split this one.",
  es: "Una hoja de cálculo puede tener 5,000 filas y 5 MB. Divide esta en partes.",
});

export const unreadableFile = refusal("UNREADABLE_FILE", 400, {
  en: "We couldn't read this file. Save it as .xlsx or CSV, and check for a quotation mark that never closes.",
  es: "No pudimos leer este archivo. Guárdalo como .xlsx o CSV y revisa que no haya comillas sin cerrar.",
});

const ImportRow = v.object({
  /** As a spreadsheet numbers its rows. */
  line: v.number(),
  posting: v.optional(
    v.object({
      ...v.omit(JobText, ["employerName", "street", "city", "state", "zip", "lat", "lng"]).entries,
      location: v.string(),
      status: v.picklist(POSTING_STATUSES),
      change: v.picklist(["new", "updated", "unchanged"]),
    }),
  ),
  problems: v.array(v.object({ column: v.string(), message: v.string() })),
});
export type ImportRow = v.InferOutput<typeof ImportRow>;

export const postingImport = group("postings", {
  import: {
    summary: "Preview or import postings from a CSV or .xlsx file; a problem in any row imports none",
    access: ["employer"],
    kind: "write",
    maxBodyBytes: 8 * 1024 * 1024,
    input: v.object({ fileName: line(255), base64: v.string(), dryRun: v.boolean() }),
    output: v.object({ rows: v.array(ImportRow), imported: v.boolean() }),
  },
});
