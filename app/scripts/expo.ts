import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const CLI = fileURLToPath(import.meta.resolve("expo/bin/cli"));

/** Runs a command of Expo's with no network, and rejects if it fails. */
export async function expo(args: string[], settings: Record<string, string> = {}): Promise<void> {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const [code] = await once(spawn(process.execPath, [CLI, ...args], { env, stdio: "inherit" }), "exit");
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed`);
}
