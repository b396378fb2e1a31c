import { setTimeout } from "node:timers/promises";
import { Mutex } from "async-mutex";
import Database from "better-sqlite3";
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { LRUCache } from "lru-cache";

const PRAGMAS = ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON", "secure_delete = ON"];
const BUSY_TIMEOUT_MS = 10_000;
const BUSY_PAUSE_MS = 2;

/** SQLite stores these two types as a number and as text; PostgreSQL's driver decodes them itself. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: (stored) => JSON.parse(String(stored)),
};

/** One SQLite connection, which keeps its prepared statements. */
function openHandle(path: string) {
  const handle = new Database(path, { timeout: BUSY_TIMEOUT_MS });
  for (const pragma of PRAGMAS) handle.pragma(pragma);

  function prepare(sql: string) {
    const statement = handle.prepare<unknown[], Record<string, unknown>>(sql);
    const decoders = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
      const decode = DECODERS[type?.toLowerCase() ?? ""];
      return decode ? [{ name, decode }] : [];
    });
    return { statement, decoders };
  }
  const statements = new LRUCache<string, ReturnType<typeof prepare>>({ max: 300, memoMethod: prepare });

  function run<R>({ sql, parameters }: CompiledQuery): QueryResult<R> {
    const { statement, decoders } = statements.memo(sql);
    const bound = parameters.map((value) => (typeof value === "boolean" ? Number(value) : value));
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(bound).changes) };

    const rows = statement.all(bound);
    for (const { name, decode } of decoders) {
      for (const row of rows) if (row[name] !== null) row[name] = decode(row[name]);
    }
    return { rows: rows as R[] };
  }
  return { handle, run };
}

export const isBusy = (error: unknown): boolean =>
  error instanceof Database.SqliteError && error.code.startsWith("SQLITE_BUSY");

/** Waits out another process's write. SQLite's own waiting would stop this process from answering anyone. */
async function whenUnlocked<Result>(write: () => Result): Promise<Result> {
  const deadline = performance.now() + BUSY_TIMEOUT_MS;
  while (true) {
    try {
      return write();
    } catch (error) {
      if (!isBusy(error) || performance.now() > deadline) throw error;
      await setTimeout(BUSY_PAUSE_MS);
    }
  }
}

/** Writes take turns on one connection while reads use another, as they would on PostgreSQL. */
function sqliteDriver(path: string): Driver {
  const writer = openHandle(path);
  const reader = openHandle(path);
  writer.handle.pragma("busy_timeout = 0");
  const writeTurn = new Mutex();
  let inTransaction: DatabaseConnection | undefined;

  function finish(connection: DatabaseConnection) {
    if (connection !== inTransaction) return;
    // A full disk rolls the transaction back by itself.
    if (writer.handle.inTransaction) writer.handle.exec("rollback");
    inTransaction = undefined;
    writeTurn.release();
  }

  return {
    async init() {},
    async acquireConnection() {
      const connection: DatabaseConnection = {
        async executeQuery(query) {
          if (connection === inTransaction) return writer.run(query);
          if (query.query.kind === "SelectQueryNode") return reader.run(query);
          return writeTurn.runExclusive(() => whenUnlocked(() => writer.run(query)));
        },
        streamQuery() {
          throw new Error("Read large results a page at a time.");
        },
      };
      return connection;
    },
    async beginTransaction(connection) {
      await writeTurn.acquire();
      inTransaction = connection;
      // A plain BEGIN fails, rather than waits, when another process writes first.
      await whenUnlocked(() => writer.handle.exec("begin immediate"));
    },
    async commitTransaction(connection) {
      writer.handle.exec("commit");
      finish(connection);
    },
    rollbackTransaction: async (connection) => finish(connection),
    releaseConnection: async (connection) => finish(connection),
    async destroy() {
      await writeTurn.waitForUnlock();
      reader.handle.close();
      writer.handle.close();
    },
  };
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export const sqliteDialect = (path: string): Dialect => ({
  createDriver: () => sqliteDriver(path),
  createAdapter: () => new TransactionalDdlAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
