import { primary, references, required, type Schema } from "./columns";

export async function createReviewTables(schema: Schema): Promise<void> {
  await schema
    .createTable("approvals")
    .addColumn("employerId", "text", references("employers.id"))
    .addColumn("jobId", "text", required)
    .addPrimaryKeyConstraint("approvalsKey", ["employerId", "jobId"])
    .execute();

  await schema
    .createTable("reports")
    .addColumn("id", "text", primary)
    .addColumn("reporterId", "text", references("users.id"))
    .addColumn("reportedUserId", "text", references("users.id"))
    .addColumn("postingId", "text", references("postings.id"))
    .addColumn("applicationId", "text")
    .addColumn("reason", "text", required)
    .addColumn("details", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("resolvedAt", "bigint")
    .execute();
  await schema.createIndex("reportsByState").on("reports").columns(["resolvedAt", "createdAt", "id"]).execute();
  await schema.createIndex("reportsByReporter").on("reports").columns(["reporterId"]).execute();

  await schema
    .createTable("staffActions")
    .addColumn("id", "text", primary)
    .addColumn("reviewerId", "text", references("users.id"))
    .addColumn("action", "text", required)
    .addColumn("userId", "text", references("users.id"))
    .addColumn("postingId", "text")
    .addColumn("reason", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("staffActionsByTime").on("staffActions").columns(["createdAt", "id"]).execute();
  await schema.createIndex("staffActionsByUser").on("staffActions").columns(["userId", "createdAt", "id"]).execute();
}
