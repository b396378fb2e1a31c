import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

/** Runs one of Expo's programs with no network. Resolves to what it printed, and rejects with that if it fails. */
export async function expo(args: string[], { program = "cli", cwd = ".", settings = {} } = {}): Promise<string> {
  const path = fileURLToPath(import.meta.resolve(`expo/bin/${program}`));
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  return (await promisify(execFile)(process.execPath, [path, ...args], { cwd, env })).stdout;
}
