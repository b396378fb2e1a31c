import type { Db } from "../../db/database";
import type { PersonalData } from "../../feature";
import type { Viewer } from "../../http/sessions";
import { seenBy, selectApplications } from "./access";
import { closeApplications } from "./close";
import { employerIdOf } from "./lists";

const sideOf = (user: Viewer) => (user.role === "seeker" ? "seeker" : "employer");

function threadIdsOf(db: Db, user: Viewer) {
  const ids = db.selectFrom("applications").select("id");
  return user.role === "seeker"
    ? ids.where("seekerId", "=", user.id)
    : ids.where("employerId", "=", employerIdOf(db, user));
}

export const personalData: PersonalData = {
  async export(db, user) {
    const threads = threadIdsOf(db, user);
    const rows = await selectApplications(db).where("applications.id", "in", threads).execute();
    return {
      applications: rows.map((row) => {
        const {
          id,
          title,
          employerName,
          seekerName,
          seekerCity,
          seekerZip,
          message,
          phone,
          status,
          outcome,
          createdAt,
        } = seenBy(sideOf(user), row);
        return {
          id,
          title,
          employerName,
          seekerName,
          seekerCity,
          seekerZip,
          message,
          phone,
          status,
          outcome,
          createdAt,
        };
      }),
      messages: await db
        .selectFrom("messages")
        .selectAll()
        .where("applicationId", "in", threads)
        .orderBy("applicationId")
        .orderBy("position")
        .execute(),
      interviews: await db.selectFrom("interviews").selectAll().where("applicationId", "in", threads).execute(),
    };
  },

  async erase(trx, user) {
    const threads = threadIdsOf(trx, user);
    await trx
      .updateTable("messages")
      .set({ body: "" })
      .where("applicationId", "in", threads)
      .where("sender", "=", sideOf(user))
      .execute();
    await trx.deleteFrom("interviews").where("applicationId", "in", threads).execute();
    await trx.deleteFrom("blocks").where("blockerId", "=", user.id).execute();
    await closeApplications(trx, { seekerId: user.id });
    await trx
      .updateTable("applications")
      .set({ message: "", phone: null, seekerCity: "", seekerZip: "", employerUnread: 0 })
      .where("seekerId", "=", user.id)
      .execute();
  },
};
