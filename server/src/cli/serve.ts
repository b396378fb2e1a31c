import { once } from "node:events";
import { join } from "node:path";
import { InvalidArgumentError } from "commander";
import { startApplication } from "../application";
import { OperatorError } from "../operator-error";
import { openServices } from "../services";
import { readSettings } from "../settings";
import { startTasks } from "../tasks";
import { type DataOptions, dataCommand } from "./command";

interface ServeOptions extends DataOptions {
  port: number;
  host: string;
  demo?: boolean;
  postings?: number;
}

const wholeNumberUpTo = (max: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from 0 to ${max}.`);
};

export const serveCommand = dataCommand("serve", "serve the API and the web app")
  .option("--port <number>", "the port; 0 picks a free one", wholeNumberUpTo(65_535), 3000)
  .option("--host <address>", "the address to listen on", "127.0.0.1")
  .option("--demo", "add sample postings and one-tap sample accounts; the data folder defaults to ./data/demo")
  .option("--postings <number>", "how many sample postings a new demo gets (default: 3000)", wholeNumberUpTo(2_000_000))
  .action(async ({ data, port, host, demo = false, postings }: ServeOptions, command) => {
    if (postings !== undefined && !demo) throw new OperatorError("--postings makes sample postings. Add --demo.");
    const dataDir = demo && command.getOptionValueSource("data") === "default" ? join(data, "demo") : data;
    const services = await openServices({ dataDir, demo, settings: readSettings(process.env) });

    const application = await startApplication(services, { port, host, samplePostings: postings });
    const stopTasks = startTasks(services, application.tasks);
    if (services.geocoder.dataVersion() === 0) {
      console.log(
        "No street addresses are loaded, so a typed address is placed only to its ZIP code. Run `download addresses` or `import addresses`.",
      );
    }
    if (!services.settings.SMTP_URL) console.log("SMTP_URL isn't set, so mail and sign-in codes are printed here.");
    console.log(`Local Job Map is running at ${application.url}`);

    await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
    await stopTasks();
    await application.close();
  });
