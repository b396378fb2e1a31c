import fastifyStatic from "@fastify/static";
import { notFound } from "@local-job-map/core/contract/refusal";
import type { FastifyInstance } from "fastify";
import { packagePath } from "../assets";
import type { Services } from "../services";

/** Serves the web build. The app routes any page address that the server doesn't know. */
export async function serveWebApp(server: FastifyInstance, _services: Services): Promise<void> {
  await server.register(fastifyStatic, { root: packagePath("dist/web"), preCompressed: true });

  server.setNotFoundHandler((request, reply) => {
    if (request.method !== "GET" || /^\/api\/|\.\w+(\?|$)/.test(request.url)) throw notFound();
    return reply.sendFile("index.html");
  });
}
