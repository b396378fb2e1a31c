import { OperatorError } from "../operator-error";

const CHECK_PATH = "Check the path, and that this user may read and write there.";
const CHECK_DATABASE = "Check DATABASE_URL, and that PostgreSQL is running.";
const CHECK_HOST = "Check --host and DATABASE_URL.";
const RESTORE = "The database file is damaged. Run `restore` with a backup.";
const FREE_SPACE = "The disk is full. Free some space.";

/** By the codes of Node, SQLite and PostgreSQL. */
const ADVICE: Record<string, string> = {
  EADDRINUSE: "That port is in use. Stop what is using it, or give another with --port.",
  EADDRNOTAVAIL: CHECK_HOST,
  ENOTFOUND: CHECK_HOST,
  EAI_AGAIN: CHECK_HOST,
  ECONNREFUSED: CHECK_DATABASE,
  "28000": CHECK_DATABASE,
  "28P01": CHECK_DATABASE,
  "3D000": "Create the database that DATABASE_URL names.",
  EACCES: CHECK_PATH,
  EEXIST: CHECK_PATH,
  EISDIR: CHECK_PATH,
  ENOENT: CHECK_PATH,
  ENOTDIR: CHECK_PATH,
  EROFS: CHECK_PATH,
  SQLITE_CANTOPEN: CHECK_PATH,
  SQLITE_READONLY: CHECK_PATH,
  SQLITE_NOTADB: RESTORE,
  SQLITE_CORRUPT: RESTORE,
  ENOSPC: FREE_SPACE,
  SQLITE_FULL: FREE_SPACE,
};

/** What a failed command prints: what to do, or for a fault of our own the stack. */
export function explain(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  const { code = "", message, stack } = error as NodeJS.ErrnoException;
  const advice = ADVICE[code];
  return advice ? `${message || code}. ${advice}` : `${stack}\nIf this happens again, report it with the lines above.`;
}
