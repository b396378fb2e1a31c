import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";
import { createClient } from "@local-job-map/core/client";

/** The real server's demo, from source. Calls use node:http, since React Native's fetch has no network under Jest. */
export async function startDemoServer() {
  const dataDir = mkdtempSync(join(tmpdir(), "local-job-map-"));
  const words = ["--import", "tsx", "server/src/main.ts", "serve", "--demo", "--postings", "300", "--port", "0"];
  const child = spawn(process.execPath, [...words, "--data", dataDir], { cwd: join(__dirname, "../../..") });
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      "line",
      (line) => line.includes("running at") && resolve(line.replace(/.* at /, "")),
    );
    child.on("exit", () => reject(new Error(String(child.stderr.read()))));
  });

  return {
    client: (token) =>
      createClient({
        token,
        language: "en",
        async post(path, { headers, body }) {
          const [answer] = await once(request(url + path, { method: "POST", headers }).end(body), "response");
          const parsed = await json(answer);
          return { status: answer.statusCode, json: async () => JSON.parse(JSON.stringify(parsed)) };
        },
      }),
    async close() {
      child.kill("SIGKILL");
      await once(child, "close");
      rmSync(dataDir, { recursive: true });
    },
  };
}
