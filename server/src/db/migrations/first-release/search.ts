import { references, required, type Schema } from "./columns";

export async function createSearchTables(schema: Schema): Promise<void> {
  await schema
    .createTable("savedJobs")
    .addColumn("seekerId", "text", references("users.id"))
    .addColumn("postingId", "text", references("postings.id"))
    .addColumn("savedAt", "bigint", required)
    .addPrimaryKeyConstraint("savedJobsKey", ["seekerId", "postingId"])
    .execute();
}
