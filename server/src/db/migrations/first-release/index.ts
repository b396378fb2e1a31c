import { randomBytes } from "node:crypto";
import { type Migration, sql } from "kysely";
import { createAccountTables } from "./accounts";
import { createApplicationTables } from "./applications";
import { createPostingTables } from "./postings";
import { createReviewTables } from "./review";
import { createSearchTables } from "./search";
import { createSystemTables } from "./system";
import { createTravelTables } from "./travel";

export const firstRelease: Migration = {
  async up(db) {
    await createSystemTables(db.schema);
    await createAccountTables(db.schema);
    await createPostingTables(db.schema);
    await createSearchTables(db.schema);
    await createTravelTables(db.schema);
    await createApplicationTables(db.schema);
    await createReviewTables(db.schema);

    const signingKey = randomBytes(32).toString("base64url");
    await sql`insert into installation (id, "signingKey", revision) values (1, ${signingKey}, 0)`.execute(db);
  },
};
