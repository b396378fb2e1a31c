import { randomUUID } from "node:crypto";
import helmet from "@fastify/helmet";
import fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { basemapRoutes } from "../basemap";
import type { Feature } from "../feature";
import type { Services } from "../services";
import { sendError } from "./errors";
import { openApiDocument } from "./openapi";
import { serveProcedures } from "./procedures";
import { serveWebApp } from "./web-app";

export async function createServer(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const { settings } = services;
  const server = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    disableRequestLogging: true,
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY ? (_address, hop) => hop === 0 : false,
    routerOptions: { maxParamLength: 300 },
  });

  // The route's pattern, never its path: the paths of map tiles show where someone lives.
  server.addHook("onResponse", (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    done();
  });
  server.setErrorHandler(sendError);

  const mapOrigin = settings.MAP_STYLE_URL ? ["https:", new URL(settings.MAP_STYLE_URL).origin] : [];
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", ...mapOrigin],
        imgSrc: ["'self'", "data:", "blob:", ...mapOrigin],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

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
