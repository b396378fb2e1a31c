import type { Output, Procedure, ValidInput } from "@local-job-map/core/contract/procedure";
import type { Language } from "@local-job-map/core/rules/language";
import type { FastifyInstance } from "fastify";
import type { Db, Trx } from "./db/database";
import type { Viewer } from "./http/sessions";
import type { Notice } from "./notifications/notice";
import type { Services } from "./services";

/** What a handler gets beside its input. The role has been checked; who owns a record has not. */
export interface Context<User = Viewer> extends Services {
  user: User;
  language: Language;
  ip: string;
}

export interface Handler {
  procedure: Procedure;
  run(input: unknown, context: Context<Viewer | undefined>): Promise<unknown>;
}

type ContextOf<P extends Procedure> = Context<P["access"] extends "anyone" ? undefined : Viewer>;

export const handle = <P extends Procedure>(
  procedure: P,
  run: (input: ValidInput<P>, context: ContextOf<P>) => Promise<Output<P>>,
): Handler => ({ procedure, run });

/** Periodic work. Every server process runs it, and may have been off when it fell due, so it must be safe to repeat. */
export interface Task {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

/** What a feature stores about a person, for "download my data" and for deleting the account. */
export interface PersonalData {
  export(db: Db, user: Viewer): Promise<Record<string, unknown>>;
  erase(trx: Trx, user: Viewer, now: number): Promise<void>;
}

export interface Feature {
  handlers: Handler[];
  /** Pages and files, which are fetched with GET. */
  routes?(server: FastifyInstance, services: Services): void | Promise<void>;
  tasks?: Task[];
  notices?: Notice<never>[];
  personalData?: PersonalData;
}
