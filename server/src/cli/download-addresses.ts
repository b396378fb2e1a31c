import { InvalidArgumentError } from "commander";
import { downloadAddresses } from "../geocoding/import/download-addresses";
import { OperatorError } from "../operator-error";
import { type DataOptions, dataCommand } from "./command";

function readYear(text: string): number {
  if (/^20\d\d$/.test(text)) return Number(text);
  throw new InvalidArgumentError("Give a year such as 2025.");
}

function readUrl(text: string): string {
  if (/^https?:/.test(text) && URL.canParse(text)) return text;
  throw new InvalidArgumentError("Give an address that starts with https:// or http://.");
}

export const downloadAddressesCommand = dataCommand("addresses", "load the Census street ranges of every service area")
  .option("--year <year>", "the TIGER/Line edition", readYear, 2025)
  .option("--from <url>", "a mirror of the Census Bureau's ADDRFEAT folder", readUrl)
  .action(async ({ data, year, from }: DataOptions & { year: number; from?: string }) => {
    const folderUrl = from ?? `https://www2.census.gov/geo/tiger/TIGER${year}/ADDRFEAT`;
    const failures = await downloadAddresses({ dataDir: data, folderUrl, year, say: console.log });
    if (failures.length > 0) {
      throw new OperatorError(
        `These counties failed:\n${failures.join("\n")}\nRun the command again to fetch only what is missing.`,
      );
    }
    console.log("Every county is loaded. A running server uses the streets at once.");
  });
