import fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Services } from "../services";

/** Serves Prometheus metrics on a port of their own, so that the public one never has them. */
export async function serveMetrics(server: FastifyInstance, { db, settings }: Services): Promise<void> {
  const register = new Registry();
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time to answer, by route pattern and status",
    labelNames: ["route", "status"],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [register],
  });
  server.addHook("onResponse", (request, reply, done) => {
    requests.observe(
      { route: request.routeOptions.url ?? "other", status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  new Gauge({
    name: "outbox_waiting",
    help: "Mails and pushes that are queued or awaiting a retry",
    registers: [register],
    async collect() {
      const waiting = db
        .selectFrom("outbox")
        .select(db.fn.countAll<number>().as("count"))
        .where("dueAt", "is not", null);
      this.set((await waiting.executeTakeFirstOrThrow()).count);
    },
  });

  const metrics = fastify().get("/metrics", async (_, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  await metrics.listen({ port: settings.METRICS_PORT, host: settings.METRICS_HOST });
  server.addHook("onClose", () => metrics.close());
}
