import type { Row } from "../db/database";
import type { Services } from "../services";
import { layOutMail } from "./mail-layout";
import type { Notice } from "./notice";

/** Renders a row and sends it, unless it is no longer wanted. Rejects on a failure that is worth retrying. */
export async function deliver(services: Services, notice: Notice<never>, row: Row<"outbox">): Promise<void> {
  const { db, mailer, site } = services;
  const user = await db.selectFrom("users").selectAll().where("id", "=", row.userId).executeTakeFirst();
  const language = user?.language ?? row.language ?? "en";
  const content = await notice.render(row.refs as never, language, services);
  if (!content || user?.suspendedAt) return;

  if (row.channel === "mail") {
    const to = user ? user.mailOn && user.email : row.address;
    if (to) await mailer.send(layOutMail(content, { to, language, siteUrl: site.url }));
  }
}
