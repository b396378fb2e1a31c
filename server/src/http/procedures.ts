import { MAX_BODY_BYTES, pathOf } from "@local-job-map/core/contract/procedure";
import { forbidden } from "@local-job-map/core/contract/refusal";
import { languageOf } from "@local-job-map/core/rules/language";
import type { FastifyInstance } from "fastify";
import * as v from "valibot";
import type { Handler } from "../feature";
import type { Services } from "../services";
import { InvalidInput } from "./errors";
import { CALL_LIMITS } from "./limits";
import { sendJson } from "./send-json";
import { authenticate, type Viewer } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    viewer?: Viewer;
  }
}

/** Every call passes the same steps: session, role, rate limit, input, handler, output. */
export function serveProcedures(server: FastifyInstance, services: Services, handlers: Handler[]): void {
  server.decorateRequest("viewer");

  for (const { procedure, run } of handlers) {
    const { access, kind, input, output, maxBodyBytes = MAX_BODY_BYTES } = procedure;

    server.post(pathOf(procedure), {
      bodyLimit: maxBodyBytes,

      // Before the body is read, so that a refused caller costs nothing.
      async onRequest(request, reply) {
        reply.header("cache-control", "no-store");
        if (access === "anyone") return services.limiter.spend(CALL_LIMITS[kind].address, request.ip);
        request.viewer = await authenticate(services, request.headers.authorization);
        if (!access.includes(request.viewer.role)) throw forbidden();
        await services.limiter.spend(CALL_LIMITS[kind].account, request.viewer.id);
      },

      async handler({ body = {}, headers, viewer, ip }, reply) {
        const language = languageOf(headers["accept-language"]);
        const checked = v.safeParse(input, body, { lang: language, abortPipeEarly: true });
        if (!checked.success) throw new InvalidInput(checked.issues);
        const answer = v.parse(output, await run(checked.output, { ...services, user: viewer, language, ip }));
        return sendJson(reply, answer, headers["accept-encoding"]);
      },
    });
  }
}
