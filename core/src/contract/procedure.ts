import type * as v from "valibot";
import type { Role } from "../rules/roles";

export interface Definition {
  summary: string;
  access: "anyone" | readonly Role[];
  /** Picks the rate limit. Only a read may be cached or repeated freely. */
  kind: "read" | "write";
  input: v.GenericSchema;
  /** Fields that it doesn't name are dropped, so each audience has its own. */
  output: v.GenericSchema;
  /** Defaults to `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
}

export interface Procedure extends Definition {
  /** Such as "saved.toggle". */
  name: string;
}

/** What a caller sends. */
export type Input<P extends Procedure> = v.InferInput<P["input"]>;
/** What a handler gets: checked, tidied and with defaults. */
export type ValidInput<P extends Procedure> = v.InferOutput<P["input"]>;
export type Output<P extends Procedure> = v.InferOutput<P["output"]>;

export const MAX_BODY_BYTES = 128 * 1024;

export const pathOf = ({ name }: Procedure): string => `/api/${name.replace(".", "/")}`;

/** Names each procedure after its group and key. */
export function group<const Definitions extends Record<string, Definition>>(name: string, definitions: Definitions) {
  const named = Object.entries(definitions).map(([key, definition]) => [
    key,
    { ...definition, name: `${name}.${key}` },
  ]);
  return Object.fromEntries(named) as { [Key in keyof Definitions]: Definitions[Key] & { name: string } };
}
