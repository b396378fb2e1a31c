import { CompiledQuery, type DatabaseConnection, type Dialect, PostgresDialect, PostgresDriver } from "kysely";
import pg from "pg";

export const APPLICATION_NAME = "local-job-map";
const WRITER_LOCK = 0x4c4a4d;

/** Without the lock, a transaction that reads and then writes would lose another's update in silence. */
class OneWriterDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(`begin; select pg_advisory_xact_lock(${WRITER_LOCK})`));
  }
}

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Times and counts all fit a JavaScript number.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: 5000,
  });
  // A lost connection fails its own query and the pool replaces it; unheard, the event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  return Object.assign(new PostgresDialect({ pool }), { createDriver: () => new OneWriterDriver({ pool }) });
}
