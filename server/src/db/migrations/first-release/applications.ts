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
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("applicationsBySeeker")
    .on("applications")
    .columns(["seekerId", "postingId"])
    .unique()
    .execute();
  await schema
    .createIndex("applicationsByPosting")
    .on("applications")
    .columns(["postingId", "createdAt", "id"])
    .execute();

  await schema
    .createTable("messages")
    .addColumn("id", "text", primary)
    .addColumn("applicationId", "text", references("applications.id"))
    .addColumn("position", "integer", required)
    .addColumn("senderId", "text", references("users.id"))
    .addColumn("body", "text", required)
    .addColumn("sentAt", "bigint", required)
    .execute();
  await schema.createIndex("messagesByThread").on("messages").columns(["applicationId", "position"]).unique().execute();
}
