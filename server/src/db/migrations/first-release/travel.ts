import { references, required, type Schema } from "./columns";

export async function createTravelTables(schema: Schema): Promise<void> {
  await schema
    .createTable("travelTimes")
    .addColumn("seekerId", "text", references("users.id"))
    .addColumn("postingId", "text", required)
    .addColumn("driveMin", "integer", required)
    .addColumn("bikeMin", "integer", required)
    .addColumn("walkMin", "integer", required)
    .addColumn("transitEstMin", "integer", required)
    .addColumn("approximate", "boolean", required)
    .addColumn("homeVersion", "integer", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("provider", "text", required)
    .addColumn("computedAt", "bigint", required)
    .addPrimaryKeyConstraint("travelTimesKey", ["seekerId", "postingId"])
    .execute();
  await schema.createIndex("travelTimesByAge").on("travelTimes").columns(["computedAt"]).execute();
}
