import { Command } from "commander";
import { version } from "../../package.json";
import { explain } from "./cli/advice";
import { backupCommand, moveCommand, restoreCommand } from "./cli/backup";
import { downloadAddressesCommand } from "./cli/download-addresses";
import { importAddressesCommand } from "./cli/import-addresses";
import { importStreetsCommand } from "./cli/import-streets";
import { reviewerCommand } from "./cli/reviewer";
import { serveCommand } from "./cli/serve";

// The data folder and its backups hold home addresses.
process.umask(0o077);

const program = new Command("local-job-map")
  .description("Local jobs on a map, with pay and travel time")
  .version(version)
  .showHelpAfterError("Add --help to see the commands.")
  .addCommand(serveCommand)
  .addCommand(reviewerCommand)
  .addCommand(
    new Command("import")
      .description("load map data")
      .addCommand(importAddressesCommand)
      .addCommand(importStreetsCommand),
  )
  .addCommand(new Command("download").description("fetch and load public data").addCommand(downloadAddressesCommand))
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(moveCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
