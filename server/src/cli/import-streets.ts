import { importStreets } from "../travel/import-streets";
import { type DataOptions, dataCommand } from "./command";

export const importStreetsCommand = dataCommand("streets", "build the road network, in place of the last one")
  .argument("<files...>", "OpenStreetMap extracts (.osm.pbf): every one that the network should cover")
  .action(async (files: string[], { data }: DataOptions) => {
    console.log("Building the road network. A whole state can take a long while.");
    await importStreets(data, files);
    console.log("The road network is ready. The server routes on it from its next start.");
    if (process.env.VALHALLA_URL) console.log("VALHALLA_URL is set, and is used instead until you unset it.");
  });
