import { postingImport } from "@local-job-map/core/contract/posting-import";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import { type Feature, handle } from "../../feature";
import type { Limit } from "../../http/limits";
import { storePostings } from "../postings/lifecycle";
import { rowsOf } from "./header";
import { plan } from "./plan";
import { readFile } from "./read-file";

const IMPORTS: Limit = { name: "imports", max: 120, windowMs: 10 * MINUTE };

const importPostings = handle(
  postingImport.import,
  async ({ base64, dryRun }, { db, user, language, now, limiter }) => {
    await limiter.spend(IMPORTS, user.id);
    const sheet = rowsOf(await readFile(Buffer.from(base64, "base64")));
    if (dryRun) return { rows: (await plan(db, user.id, sheet, language, now())).rows, imported: false };

    return db.transaction().execute(async (trx) => {
      const { rows, changed } = await plan(trx, user.id, sheet, language, now());
      const imported = rows.every(({ problems }) => problems.length === 0);
      if (imported) await storePostings(trx, changed);
      return { rows, imported };
    });
  },
);

export const postingImportFeature: Feature = { handlers: [importPostings] };
