import type { ColumnDefinitionBuilder, Kysely } from "kysely";

export type Schema = Kysely<unknown>["schema"];

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primary = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
export const references = (target: string) => (column: ColumnDefinitionBuilder) => column.notNull().references(target);
