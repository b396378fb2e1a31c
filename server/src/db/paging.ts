import { invalidField } from "@local-job-map/core/contract/refusal";
import { type SelectQueryBuilder, type StringReference, sql } from "kysely";

const PAGE_SIZE = 50;

/** A place in a sorted list: the sort key, and an id that breaks ties. */
export type Place = [key: number, id: string];

export const toCursor = ([key, id]: Place): string => `${key}_${id}`;

export function fromCursor(cursor: string): Place {
  const [, key, id] = /^(-?[\d.e+-]+)_([\w-]+)$/.exec(cursor) ?? [];
  if (id && Number.isFinite(Number(key))) return [Number(key), id];
  throw invalidField("cursor", { en: "Load the list again.", es: "Vuelve a cargar la lista." });
}

interface Paging<DB, TB extends keyof DB, Row> {
  cursor: string | null | undefined;
  /** A whole-number column and an id column, which an index should end with. */
  by: [key: StringReference<DB, TB>, id: StringReference<DB, TB>];
  direction: "asc" | "desc";
  placeOf(row: Row): Place;
}

/** One page, found by key rather than by offset: it costs the same at any depth, and new rows shift nothing. */
export async function page<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { cursor, by: [key, id], direction, placeOf }: Paging<DB, TB, Row>,
): Promise<{ items: Row[]; nextCursor: string | null }> {
  let ordered = query.orderBy(sql.ref(key), direction).orderBy(sql.ref(id), direction);
  if (cursor) {
    const [lastKey, lastId] = fromCursor(cursor);
    const wholeKey = Number.isSafeInteger(lastKey) ? lastKey : 0;
    const last = sql`(cast(${wholeKey} as bigint), ${lastId})`;
    ordered = ordered.where(sql`(${sql.ref(key)}, ${sql.ref(id)})`, direction === "asc" ? ">" : "<", last);
  }
  const rows = (await ordered.limit(PAGE_SIZE + 1).execute()) as Row[];
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? toCursor(placeOf(last)) : null };
}
