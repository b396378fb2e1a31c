import type { Task } from "./feature";
import { features } from "./features";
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

/** Puts the features behind HTTP. Closing it closes the services too. */
export async function startApplication(
  services: Services,
  address: { port: number; host: string },
): Promise<Application> {
  const outbox = createOutbox(
    services,
    features.flatMap(({ notices = [] }) => notices),
  );
  const server = await createServer(services, features);
  const url = await server.listen(address);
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
