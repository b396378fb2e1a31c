import { startPostgres } from "./postgres";

/** Starts the cluster that the suite runs on when TEST_ENGINE is "postgres". */
export default async function setup() {
  const postgres = await startPostgres({ fsync: "off", max_connections: 300 });
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
