import { randomUUID } from "node:crypto";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { basemapRoutes } from "../basemap";
import type { Feature } from "../feature";
import type { Services } from "../services";
import { sendError } from "./errors";
import { MAX_NESTING, nestsDeeperThan, tooDeep } from "./nesting";
import { openApiDocument } from "./openapi";
import { serveProcedures } from "./procedures";
import { securityHeaders } from "./security-headers";
import { serveWebApp } from "./web-app";

export async function createServer(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const { settings } = services;
  const server = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY > 0 && ((_address, hop) => hop < settings.TRUST_PROXY),
    // Time enough for a 5 MB spreadsheet on a slow link.
    requestTimeout: 2 * MINUTE,
    frameworkErrors: sendError,
    routerOptions: { maxParamLength: 300 },
  });

  const headers = securityHeaders(settings);
  server.addHook("onRequest", (request, reply, done) => {
    reply.headers(headers).header("x-request-id", request.id);
    done();
  });

  // The route's pattern, never its path: the paths of map tiles show where someone lives.
  server.addHook("onResponse", (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    done();
  });
  server.addHook("preValidation", ({ body }, _reply, done) =>
    done(nestsDeeperThan(MAX_NESTING, body) ? tooDeep() : undefined),
  );
  server.removeContentTypeParser("text/plain");
  server.setErrorHandler(sendError);
  if (settings.METRICS_PORT !== undefined) await (await import("./metrics")).serveMetrics(server, services);

  server.get("/healthz", async () => {
    await services.db.selectFrom("installation").select("id").execute();
    return { ok: true };
  });
  let openApi: string | undefined;
  server.get("/api/openapi.json", (_, reply) => {
    openApi ??= JSON.stringify(openApiDocument());
    return reply.type("application/json").send(openApi);
  });

  serveProcedures(
    server,
    services,
    features.flatMap(({ handlers }) => handlers),
  );
  for (const feature of features) await feature.routes?.(server, services);
  await basemapRoutes(server, services);
  await serveWebApp(server, services);
  return server;
}
