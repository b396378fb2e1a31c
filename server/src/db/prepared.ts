import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./database";

/**
 * A query compiled once, for paths that run on every request: building one costs more than running it.
 * `build` must use its arguments once each, in order, and bind nothing else.
 */
export function prepared<Parameters extends unknown[], Row>(
  build: (db: Db, ...parameters: Parameters) => Compilable<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;
  let compiledFor: Db | undefined;
  return async (db: Db, ...parameters: Parameters): Promise<Row[]> => {
    if (!compiled || compiledFor !== db) [compiled, compiledFor] = [build(db, ...parameters).compile(), db];
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
