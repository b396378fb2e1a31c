import { createClient } from "@local-job-map/core/client";
import type { FastifyInstance } from "fastify";
import type { Task } from "./feature";
import { features } from "./features";
import { DEFAULT_SAMPLE_POSTINGS, prepareDemo } from "./features/demo/prepare";
import { createServer } from "./http/server";
import { createOutbox } from "./notifications/outbox";
import { closeServices, type Services } from "./services";

export interface Application {
  url: string;
  /** The caller runs these: `serve` on timers, tests on a controlled clock. */
  tasks: Task[];
  /** Resolves once no mail or push is being sent. */
  outboxIdle(): Promise<void>;
  close(): Promise<void>;
}

interface StartOptions {
  port: number;
  host: string;
  /** For a new demo. */
  samplePostings?: number;
}

const inProcessClient = (server: FastifyInstance, token: string) =>
  createClient({
    token,
    language: "en",
    async post(url, request) {
      const answer = await server.inject({ method: "POST", url, ...request });
      return { status: answer.statusCode, json: async () => answer.json() };
    },
  });

/** Puts the features behind HTTP. Closing it closes the services too. */
export async function startApplication(services: Services, options: StartOptions): Promise<Application> {
  const { port, host, samplePostings = DEFAULT_SAMPLE_POSTINGS } = options;
  const outbox = createOutbox(
    services,
    features.flatMap(({ notices = [] }) => notices),
  );
  const server = await createServer(services, features);
  if (services.demo) await prepareDemo(services, (token) => inProcessClient(server, token), samplePostings);
  const url = await server.listen({ port, host });
  services.site.url ||= url;
  return {
    url,
    tasks: [...features.flatMap(({ tasks = [] }) => tasks), ...outbox.tasks],
    outboxIdle: outbox.idle,
    async close() {
      await server.close();
      await outbox.close();
      await closeServices(services);
    },
  };
}
