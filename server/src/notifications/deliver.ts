import type { Row } from "../db/database";
import type { Services } from "../services";
import { layOutMail } from "./mail-layout";
import type { Content, Notice } from "./notice";

/** Renders a row and sends it, unless it is no longer wanted. Rejects on a failure that is worth retrying. */
export async function deliver(services: Services, notice: Notice<never>, row: Row<"outbox">): Promise<void> {
  const { db, mailer, site } = services;
  const user = await db.selectFrom("users").selectAll().where("id", "=", row.userId).executeTakeFirst();
  const language = user?.language ?? row.language ?? "en";
  const content = await notice.render(row.refs as never, language, services);
  if (!content || user?.suspendedAt) return;

  if (row.channel === "push") return push(services, row, content);
  const to = user ? user.mailOn && user.email : row.address;
  if (to) await mailer.send(layOutMail(content, { to, language, siteUrl: site.url }));
}

async function push({ db, pushSenders, now }: Services, { address, userId }: Row<"outbox">, content: Content) {
  // The phone may have been signed out, or signed in to someone else, since this was queued.
  const device = await db
    .selectFrom("devices")
    .innerJoin("sessions", "sessions.id", "devices.sessionId")
    .select(["token", "platform"])
    .where("token", "=", address)
    .where("devices.userId", "=", userId)
    .where("sessions.expiresAt", ">", now())
    .executeTakeFirst();
  if (!device) return;

  const { token, platform } = device;
  const text = content.push ?? content.subject;
  const result = await pushSenders[platform]?.send({ token, text, path: content.action?.path ?? "/" });
  if (result === "dead") await db.deleteFrom("devices").where("token", "=", token).execute();
}
