import { setImmediate } from "node:timers/promises";
import { applications } from "@local-job-map/core/contract/applications";
import { STATUS_NAMES } from "@local-job-map/core/rules/application-status";
import { dateIn, MINUTE } from "@local-job-map/core/rules/calendar";
import { stringify } from "csv-stringify/sync";
import { handle } from "../../feature";
import type { Limit } from "../../http/limits";
import { describeLocation } from "../postings/access";
import { applicantsOf, employerIdOf } from "./lists";

const EXPORTS: Limit = { name: "applicant exports", max: 10, windowMs: MINUTE };

const HEADINGS = {
  en: ["Name", "City", "ZIP", "Phone", "Job", "Location", "Applied", "Status", "Outcome", "Message"],
  es: [
    "Nombre",
    "Ciudad",
    "Código postal",
    "Teléfono",
    "Empleo",
    "Ubicación",
    "Fecha",
    "Estado",
    "Resultado",
    "Mensaje",
  ],
};

/** Excel reads UTF-8 only after a byte-order mark, and would run a cell that starts like a formula. */
const CSV = { escape_formulas: true, quoted_string: true, record_delimiter: "windows" } as const;

export const exportApplicants = handle(applications.export, async (filters, { db, user, language, limiter }) => {
  await limiter.spend(EXPORTS, user.id);
  const rows = await db.selectFrom("locations").selectAll().where("employerId", "=", employerIdOf(db, user)).execute();
  const locations = new Map(rows.map((row) => [row.id, describeLocation(row)]));

  let csv = stringify([HEADINGS[language]], { ...CSV, bom: true });
  let cursor: string | null = null;
  do {
    const { items, nextCursor }: Awaited<ReturnType<typeof applicantsOf>> = await applicantsOf(db, user, {
      ...filters,
      cursor,
    });
    const records = items.map(
      ({ seekerName, seekerCity, seekerZip, phone, title, status, outcome, message, ...row }) => {
        const { name, timeZone = "UTC" } = locations.get(row.locationId) ?? {};
        const standing = [STATUS_NAMES[status][language], outcome && STATUS_NAMES[outcome][language]];
        return [
          seekerName,
          seekerCity,
          seekerZip,
          phone,
          title,
          name,
          dateIn(timeZone, row.createdAt),
          ...standing,
          message,
        ];
      },
    );
    csv += stringify(records, CSV);
    cursor = nextCursor;
    await setImmediate();
  } while (cursor);
  return { csv };
});
