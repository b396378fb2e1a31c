import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { IMPORT_COLUMNS, type ImportRow } from "@local-job-map/core/contract/posting-import";
import { Refusal } from "@local-job-map/core/contract/refusal";
import { addDays, dateIn } from "@local-job-map/core/rules/calendar";
import type { Language } from "@local-job-map/core/rules/language";
import { APPLY_BY_DAYS } from "@local-job-map/core/rules/posting-status";
import type { Db } from "../../db/database";
import { ownBusiness } from "../postings/access";
import { compose, fieldsOf, repeats } from "../postings/compose";
import { jobTextOf, type NamedPosting, selectPostings } from "../postings/job-text";
import { dateReader } from "./dates";
import type { SheetRow } from "./header";
import { locationFinder, type Problem, readRow, unknownLocation } from "./read-row";

const ROWS_A_TURN = 100;

const textKey = (...texts: (string | undefined)[]) =>
  texts.map((text = "") => text.normalize().toLowerCase().replace(/\s+/g, " ")).join("\n");

/** What importing these rows would do, and the postings to store for it. */
export async function plan(db: Db, userId: string, sheet: SheetRow[], language: Language, now: number) {
  const business = await ownBusiness(db, userId);
  const open = await selectPostings(db)
    .where("employerId", "=", business.id)
    .where("status", "not in", ["draft", "closed"])
    .execute();
  const openByKey = new Map(
    open.map((posting) => [textKey(posting.locationId, posting.title, posting.schedule), posting]),
  );
  const jobsByText = new Map(open.map((posting) => [textKey(posting.title, posting.description), posting]));
  const linesByKey = new Map<string, number>();
  const findLocation = locationFinder(business.locations);
  const today = dateIn(business.locations[0]?.timeZone ?? "UTC", now);
  const readDate = dateReader(
    sheet.map(({ cells }) => cells.applyBy ?? ""),
    (date) => date >= today && date <= addDays(today, APPLY_BY_DAYS.most),
  );
  const changed: NamedPosting[] = [];

  function planRow(row: SheetRow): ImportRow["posting"] | Problem[] {
    const location = findLocation(row.cells.location);
    const key = textKey(location?.id, row.cells.title, row.cells.schedule);
    const existing = openByKey.get(key);
    const fields = readRow(row, { language, readDate, kept: existing ? fieldsOf(existing) : {} });
    if (!location) {
      return [
        ...(Array.isArray(fields) ? fields : []),
        { column: "location", message: unknownLocation(business.locations)[language] },
      ];
    }
    if (Array.isArray(fields)) return fields;

    const twin = linesByKey.get(key);
    linesByKey.set(key, twin ?? row.line);
    if (twin) {
      const message = {
        en: `Row ${twin} has the same location, title and schedule.`,
        es: `La fila ${twin} tiene la misma ubicación, puesto y horario.`,
      };
      return [{ column: "title", message: message[language] }];
    }

    const composing = { id: existing?.id ?? randomUUID(), business, location, existing, now };
    const shown = (posting: NamedPosting) => ({
      ...jobTextOf(posting),
      status: posting.status,
      location: location.name,
    });
    if (existing && repeats(fields, composing)) return { ...shown(existing), change: "unchanged" };
    try {
      const jobKey = textKey(fields.title, fields.description);
      const sibling = jobsByText.get(jobKey);
      const posting = compose(fields, composing, sibling?.locationId === location.id ? undefined : sibling);
      if (!sibling) jobsByText.set(jobKey, posting);
      changed.push(posting);
      return { ...shown(posting), change: existing ? "updated" : "new" };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return [{ column: error.details.field === "applyBy" ? "applyBy" : "location", message: error.phrase[language] }];
    }
  }

  const rows: ImportRow[] = [];
  for (const row of sheet) {
    const planned = planRow(row);
    const problems = Array.isArray(planned)
      ? planned.map(({ column, message }) => ({ column: IMPORT_COLUMNS[column][language], message }))
      : [];
    if (
      rows.push({ line: row.line, problems, posting: Array.isArray(planned) ? undefined : planned }) % ROWS_A_TURN ===
      0
    )
      await setImmediate();
  }
  return { rows, changed };
}
