import { describeSkipped, importAddresses } from "../geocoding/import/import-addresses";
import { type DataOptions, dataCommand } from "./command";

const count = (number: number): string => number.toLocaleString("en-US");

export const importAddressesCommand = dataCommand("addresses", "load address points or Census street ranges")
  .argument("<files...>", "OpenAddresses CSV or GeoJSON lines, or TIGER/Line ADDRFEAT; plain, .gz, .zip or a folder")
  .action(async (paths: string[], { data }: DataOptions) => {
    const { files, added } = await importAddresses(data, paths, (name, records) =>
      console.log(`${name}: ${count(records)} read so far`),
    );
    for (const file of files) {
      console.log(`${file.name}: ${count(file.loaded)} loaded`);
      for (const line of describeSkipped(file)) console.log(`  skipped ${line}`);
    }
    console.log(`Added ${count(added)} new addresses and ranges. A running server uses them at once.`);
  });
