import { primary, references, required, type Schema } from "./columns";

export async function createApplicationTables(schema: Schema): Promise<void> {
  await schema
    .createTable("applications")
    .addColumn("id", "text", primary)
    .addColumn("postingId", "text", references("postings.id"))
    .addColumn("employerId", "text", references("employers.id"))
    .addColumn("seekerId", "text", references("users.id"))
    .addColumn("message", "text", required)
    .addColumn("phone", "text")
    .addColumn("seekerCity", "text", required)
    .addColumn("seekerZip", "text", required)
    .addColumn("status", "text", required)
    .addColumn("outcome", "text")
    .addColumn("readOnly", "boolean", required)
    .addColumn("lastPosition", "integer", required)
    .addColumn("seekerReadTo", "integer", required)
    .addColumn("seekerUnread", "integer", required)
    .addColumn("employerReadTo", "integer", required)
    .addColumn("employerUnread", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("activeAt", "bigint", required)
    .execute();
  await schema
    .createIndex("oneApplicationAJob")
    .on("applications")
    .columns(["seekerId", "postingId"])
    .unique()
    .execute();
  await schema.createIndex("applicationsBySeeker").on("applications").columns(["seekerId", "activeAt", "id"]).execute();
  await schema
    .createIndex("applicationsByPosting")
    .on("applications")
    .columns(["postingId", "activeAt", "id"])
    .execute();
  await schema.createIndex("applicationsByStatus").on("applications").columns(["postingId", "status"]).execute();
  await schema
    .createIndex("applicationsByEmployer")
    .on("applications")
    .columns(["employerId", "activeAt", "id"])
    .execute();
  await schema.createIndex("unreadByEmployer").on("applications").columns(["employerId", "employerUnread"]).execute();

  await schema
    .createTable("messages")
    .addColumn("id", "text", primary)
    .addColumn("applicationId", "text", references("applications.id"))
    .addColumn("position", "integer", required)
    .addColumn("sender", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("body", "text", required)
    .addColumn("sentAt", "bigint", required)
    .execute();
  await schema.createIndex("messagesByThread").on("messages").columns(["applicationId", "position"]).unique().execute();

  await schema
    .createTable("interviews")
    .addColumn("applicationId", "text", references("applications.id"))
    .addColumn("place", "text", required)
    .addColumn("times", "json", required)
    .addColumn("minutes", "integer", required)
    .addColumn("chosenTime", "bigint")
    .addPrimaryKeyConstraint("interviewsKey", ["applicationId"])
    .execute();

  await schema
    .createTable("blocks")
    .addColumn("blockerId", "text", references("users.id"))
    .addColumn("blockedId", "text", references("users.id"))
    .addPrimaryKeyConstraint("blocksKey", ["blockerId", "blockedId"])
    .execute();
}
