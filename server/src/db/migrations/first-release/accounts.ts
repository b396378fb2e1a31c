import { primary, references, required, type Schema } from "./columns";

export async function createAccountTables(schema: Schema): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("role", "text", required)
    .addColumn("email", "text")
    .addColumn("displayName", "text", required)
    .addColumn("birthDate", "text")
    .addColumn("passwordHash", "text")
    .addColumn("language", "text", required)
    .addColumn("mailOn", "boolean", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("suspendedAt", "bigint")
    .addColumn("deletedAt", "bigint")
    .execute();
  await schema.createIndex("usersByEmail").on("users").columns(["email"]).unique().execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", references("users.id"))
    .addColumn("createdAt", "bigint", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").columns(["userId"]).execute();
  await schema.createIndex("sessionsByExpiry").on("sessions").columns(["expiresAt"]).execute();

  await schema
    .createTable("devices")
    .addColumn("token", "text", primary)
    .addColumn("platform", "text", required)
    .addColumn("userId", "text", references("users.id"))
    .addColumn("sessionId", "text", (column) => references("sessions.id")(column).onDelete("cascade"))
    .execute();
  await schema.createIndex("devicesByUser").on("devices").columns(["userId"]).execute();
  await schema.createIndex("devicesBySession").on("devices").columns(["sessionId"]).execute();

  await schema
    .createTable("signInCodes")
    .addColumn("email", "text", primary)
    .addColumn("codeHash", "text", required)
    .addColumn("triesLeft", "integer", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();

  await schema
    .createTable("homes")
    .addColumn("userId", "text", references("users.id"))
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("street", "text", required)
    .addColumn("city", "text", required)
    .addColumn("state", "text", required)
    .addColumn("zip", "text", required)
    .addColumn("serviceAreaId", "text")
    .addColumn("radiusMiles", "integer", required)
    .addColumn("version", "integer", required)
    .addPrimaryKeyConstraint("homesKey", ["userId"])
    .execute();
}
