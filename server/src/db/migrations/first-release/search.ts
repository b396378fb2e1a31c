import { primary, references, required, type Schema } from "./columns";

export async function createSearchTables(schema: Schema): Promise<void> {
  await schema
    .createTable("savedJobs")
    .addColumn("seekerId", "text", references("users.id"))
    .addColumn("postingId", "text", references("postings.id"))
    .addColumn("savedAt", "bigint", required)
    .addPrimaryKeyConstraint("savedJobsKey", ["seekerId", "postingId"])
    .execute();
  await schema.createIndex("savedJobsByPosting").on("savedJobs").column("postingId").execute();

  await schema
    .createTable("alerts")
    .addColumn("id", "text", primary)
    .addColumn("seekerId", "text", references("users.id"))
    .addColumn("filters", "json", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("alertsBySeeker").on("alerts").column("seekerId").execute();

  await schema
    .createTable("digests")
    .addColumn("seekerId", "text", (column) => primary(column).references("users.id"))
    .addColumn("coveredTo", "bigint", required)
    .addColumn("dueAt", "bigint", required)
    .execute();
  await schema.createIndex("digestsByDueTime").on("digests").column("dueAt").execute();
}
