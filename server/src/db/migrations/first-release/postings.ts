import { primary, references, required, type Schema } from "./columns";

export async function createPostingTables(schema: Schema): Promise<void> {
  await schema
    .createTable("employers")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", references("users.id"))
    .addColumn("businessName", "text", required)
    .addColumn("trusted", "boolean", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("employersByUser").on("employers").columns(["userId"]).unique().execute();

  await schema
    .createTable("locations")
    .addColumn("id", "text", primary)
    .addColumn("employerId", "text", references("employers.id"))
    .addColumn("name", "text", required)
    .addColumn("street", "text", required)
    .addColumn("city", "text", required)
    .addColumn("state", "text", required)
    .addColumn("zip", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("serviceAreaId", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("retiredAt", "bigint")
    .execute();
  await schema.createIndex("locationsByEmployer").on("locations").columns(["employerId"]).execute();

  await schema
    .createTable("postings")
    .addColumn("id", "text", primary)
    .addColumn("employerId", "text", references("employers.id"))
    .addColumn("locationId", "text", references("locations.id"))
    .addColumn("jobId", "text", required)
    .addColumn("status", "text", required)
    .addColumn("version", "integer", required)
    .addColumn("revision", "bigint", required)
    .addColumn("title", "text", required)
    .addColumn("category", "text", required)
    .addColumn("payType", "text", required)
    .addColumn("payMinCents", "integer", required)
    .addColumn("payMaxCents", "integer")
    .addColumn("otherPay", "text", required)
    .addColumn("benefits", "text", required)
    .addColumn("schedule", "text", required)
    .addColumn("description", "text", required)
    .addColumn("employmentType", "text")
    .addColumn("shifts", "json", required)
    .addColumn("noExperience", "boolean", required)
    .addColumn("minimumAge", "integer", required)
    .addColumn("applyBy", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addColumn("remindAt", "bigint")
    .addColumn("showFullAddress", "boolean", required)
    .addColumn("street", "text")
    .addColumn("city", "text", required)
    .addColumn("state", "text", required)
    .addColumn("zip", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("lastLive", "json")
    .addColumn("rejectReason", "text")
    .addColumn("waitingSince", "bigint")
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("liveAt", "bigint")
    .execute();
  await schema.createIndex("postingsByRevision").on("postings").columns(["revision", "id"]).execute();
  await schema.createIndex("postingsByEmployer").on("postings").columns(["employerId", "createdAt", "id"]).execute();
  await schema.createIndex("postingsByTitle").on("postings").columns(["employerId", "title"]).execute();
  await schema.createIndex("postingsByLocation").on("postings").columns(["locationId"]).execute();
  await schema.createIndex("postingsByReminder").on("postings").columns(["remindAt"]).execute();
  await schema.createIndex("postingsByWait").on("postings").columns(["waitingSince", "id"]).execute();
}
