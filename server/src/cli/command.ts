import { resolve } from "node:path";
import { Command, Option } from "commander";

export interface DataOptions {
  data: string;
}

/** A command that works on a data folder. */
export const dataCommand = (name: string, description: string): Command =>
  new Command(name)
    .description(description)
    .addOption(
      new Option("--data <dir>", "the data folder").argParser((dir) => resolve(dir)).default(resolve("data"), "./data"),
    )
    .showHelpAfterError("Add --help to see how to call it.");
