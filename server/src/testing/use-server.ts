import { afterAll, onTestFinished } from "vitest";
import { seeder } from "./seed";
import { startServer, type TestServerOptions } from "./server";

async function seededServer(options: TestServerOptions | undefined) {
  const server = await startServer(options);
  return { ...server, seed: seeder(server.services, server.client) };
}

/** One server for a whole test file: `const server = await useServer()`. */
export async function useServer(options?: TestServerOptions) {
  const server = await seededServer(options);
  afterAll(server.close);
  return server;
}

/** A server for the running test alone, for one that moves the clock or counts rows. */
export async function ownServer(options?: TestServerOptions) {
  const server = await seededServer(options);
  onTestFinished(server.close);
  return server;
}
