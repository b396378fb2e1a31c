import * as v from "valibot";
import { type Contract, contract } from "./contract";
import { type Input, type Output, type Procedure, pathOf } from "./contract/procedure";
import { ErrorBody, unavailable } from "./contract/refusal";
import type { Language } from "./rules/language";

export class ApiError extends Error {
  readonly code: string;
  readonly fields: NonNullable<ErrorBody["fields"]>;

  constructor(
    readonly status: number,
    { code, message, fields = [] }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export interface Connection {
  /** Sends one POST. It rejects when no answer comes. */
  post(path: string, request: { headers: Record<string, string>; body: string }): Promise<Answer>;
  token?: string;
  language: Language;
}

interface Answer {
  status: number;
  json(): Promise<unknown>;
}

export async function call<P extends Procedure>(
  { post, token, language }: Connection,
  procedure: P,
  input: Input<P>,
): Promise<Output<P>> {
  const answer = await post(pathOf(procedure), {
    headers: {
      "content-type": "application/json",
      "accept-language": language,
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(input),
  });
  if (answer.status === 200) return v.parse(procedure.output, await answer.json());

  // A proxy in front of the server may answer with a page of its own.
  const body = await answer.json().catch(() => undefined);
  const fallback = { code: unavailable.code, message: unavailable.phrase[language] };
  throw new ApiError(answer.status, v.is(ErrorBody, body) ? body : fallback);
}

type Method<P> = P extends Procedure ? (input: Input<P>) => Promise<Output<P>> : never;
export type Client = { [Group in keyof Contract]: { [Name in keyof Contract[Group]]: Method<Contract[Group][Name]> } };

/** `client.saved.toggle(input)` for every procedure. */
export function createClient(connection: Connection): Client {
  const methodsOf = (group: Record<string, Procedure>) =>
    Object.fromEntries(
      Object.entries(group).map(([name, procedure]) => [name, (input: unknown) => call(connection, procedure, input)]),
    );
  return Object.fromEntries(Object.entries(contract).map(([name, group]) => [name, methodsOf(group)])) as Client;
}
