import { primary, required, type Schema } from "./columns";

export async function createSystemTables(schema: Schema): Promise<void> {
  await schema
    .createTable("installation")
    .addColumn("id", "integer", primary)
    .addColumn("signingKey", "text", required)
    .addColumn("mode", "text")
    .addColumn("revision", "bigint", required)
    .execute();

  await schema
    .createTable("rateLimits")
    .addColumn("key", "text", primary)
    .addColumn("used", "integer", required)
    .addColumn("resetsAt", "bigint", required)
    .execute();

  await schema
    .createTable("outbox")
    .addColumn("id", "text", primary)
    .addColumn("channel", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("refs", "json", required)
    .addColumn("userId", "text")
    .addColumn("address", "text")
    .addColumn("language", "text")
    .addColumn("burstKey", "text")
    .addColumn("attempts", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("dueAt", "bigint")
    .addColumn("sentAt", "bigint")
    .execute();
  await schema.createIndex("outboxByDueTime").on("outbox").columns(["dueAt", "createdAt"]).execute();
  await schema.createIndex("outboxByUser").on("outbox").columns(["userId", "burstKey"]).execute();
}
