import { references, required, type Schema } from "./columns";

export async function createReviewTables(schema: Schema): Promise<void> {
  await schema
    .createTable("approvals")
    .addColumn("employerId", "text", references("employers.id"))
    .addColumn("jobId", "text", required)
    .addPrimaryKeyConstraint("approvalsKey", ["employerId", "jobId"])
    .execute();
}
