import { promisify } from "node:util";
import { gzip, gzipSync } from "node:zlib";
import type { FastifyReply } from "fastify";

/** A smaller answer fits one packet as it is. */
const COMPRESS_FROM = 1200;
/** Below this, handing the work to another thread costs more than doing it. */
const OFF_THREAD_FROM = 64 * 1024;
/** Most of gzip's time on a small answer goes to setting up its tables, so they are kept small. */
const QUICKLY = { level: 1, memLevel: 4, windowBits: 12, chunkSize: 4096 };

export async function sendJson(reply: FastifyReply, answer: unknown, acceptEncoding = ""): Promise<FastifyReply> {
  const json = JSON.stringify(answer);
  reply.type("application/json; charset=utf-8");
  if (json.length < COMPRESS_FROM || !acceptEncoding.includes("gzip")) return reply.send(json);
  const body = json.length < OFF_THREAD_FROM ? gzipSync(json, QUICKLY) : await promisify(gzip)(json);
  return reply.header("content-encoding", "gzip").send(body);
}
