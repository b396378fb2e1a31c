import { Command } from "commander";
import { version } from "../../package.json";
import { reviewerCommand } from "./cli/reviewer";
import { serveCommand } from "./cli/serve";
import { OperatorError } from "./operator-error";

// The data folder holds home addresses.
process.umask(0o077);

const program = new Command("local-job-map")
  .description("Local jobs on a map, with pay and travel time")
  .version(version)
  .addCommand(serveCommand)
  .addCommand(reviewerCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
