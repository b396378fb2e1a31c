import { Email } from "@local-job-map/core/contract/fields";
import { Command } from "commander";
import * as v from "valibot";
import { openDatabase } from "../db/database";
import { findUserByEmail, insertUser } from "../features/account/users";
import { OperatorError } from "../operator-error";
import { readSettings } from "../settings";
import { type DataOptions, dataCommand } from "./command";

const add = dataCommand("add", "make a reviewer, who signs in with an emailed code")
  .argument("<email>")
  .action(async (typed: string, { data }: DataOptions) => {
    const { success, output } = v.safeParse(Email, typed);
    if (!success) throw new OperatorError(`"${typed}" isn't an email address. Give one like name@example.com.`);
    const email = String(output);

    const db = await openDatabase({ dataDir: data, databaseUrl: readSettings(process.env).DATABASE_URL });
    try {
      await db.transaction().execute(async (trx) => {
        const existing = await findUserByEmail(trx, email);
        if (existing && existing.role !== "reviewer") {
          throw new OperatorError(
            `${email} already has a ${existing.role} account. Give the reviewer another address.`,
          );
        }
        const displayName = email.slice(0, email.indexOf("@"));
        if (!existing) await insertUser(trx, { role: "reviewer", email, displayName, createdAt: Date.now() });
      });
    } finally {
      await db.destroy();
    }
    console.log(`${email} is a reviewer, and signs in with an emailed code.`);
  });

export const reviewerCommand = new Command("reviewer").description("manage reviewers").addCommand(add);
