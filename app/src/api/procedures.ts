import type { Client } from "@local-job-map/core/client";
import { type Contract, procedures } from "@local-job-map/core/contract";
import type { Input, Output, Procedure } from "@local-job-map/core/contract/procedure";

type Entry = {
  [Group in keyof Contract]: {
    [Key in keyof Contract[Group] & string]: { name: `${Group}.${Key}`; procedure: Contract[Group][Key] };
  }[keyof Contract[Group] & string];
}[keyof Contract];

type ByName = { [Each in Entry as Each["name"]]: Each["procedure"] };

/** Such as "saved.toggle". */
export type Name = keyof ByName;
export type ReadName = Extract<Entry, { procedure: { kind: "read" } }>["name"];
export type InputOf<N extends Name> = Input<ByName[N]>;
export type OutputOf<N extends Name> = Output<ByName[N]>;

export const procedureNamed = (name: unknown): Procedure | undefined => procedures.find((each) => each.name === name);

type Methods = Record<string, Record<string, (input: unknown) => Promise<unknown>>>;

export function callByName<N extends Name>(client: Client, name: N, input: InputOf<N>): Promise<OutputOf<N>> {
  const [group = "", key = ""] = name.split(".");
  return (client as Methods)[group]?.[key]?.(input) as Promise<OutputOf<N>>;
}
