import { type ErrorBody, INVALID_INPUT, Refusal, unavailable } from "@local-job-map/core/contract/refusal";
import { languageOf } from "@local-job-map/core/rules/language";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import * as v from "valibot";

const MAX_FIELD_ERRORS = 20;
// Valibot's own messages quote the input, which may be long.
const MAX_MESSAGE_LENGTH = 200;

export class InvalidInput extends Error {
  readonly fields: NonNullable<ErrorBody["fields"]>;

  constructor(issues: v.BaseIssue<unknown>[]) {
    const fields = issues.slice(0, MAX_FIELD_ERRORS).map((issue) => ({
      path: v.getDotPath(issue) ?? "body",
      message: issue.message.slice(0, MAX_MESSAGE_LENGTH),
    }));
    super(fields.map(({ path, message }) => `${path}: ${message}`).join(" "));
    this.fields = fields;
  }
}

const CODES: Record<number, string> = { 404: "NOT_FOUND", 413: "TOO_LARGE", 415: "NOT_JSON" };

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const language = languageOf(request.headers["accept-language"]);
  const send = (status: number, body: ErrorBody) => reply.status(status).type("application/json").send(body);

  if (error instanceof InvalidInput)
    return send(400, { code: INVALID_INPUT, message: error.message, fields: error.fields });

  if (error instanceof Refusal) {
    const { field, retryAfterSeconds } = error.details;
    const sentence = error.phrase[language];
    if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
    return send(error.status, {
      code: error.code,
      message: error.code === INVALID_INPUT ? `${field}: ${sentence}` : sentence,
      fields: field ? [{ path: field, message: sentence }] : undefined,
    });
  }

  if (error.statusCode && error.statusCode < 500) {
    return send(error.statusCode, { code: CODES[error.statusCode] ?? "BAD_REQUEST", message: error.message });
  }

  // A database error's other properties can quote the row, which may hold an address.
  request.log.error({ code: error.code, stack: error.stack }, "request failed");
  return send(503, { code: unavailable.code, message: unavailable.phrase[language] });
}
