import { execFile } from "node:child_process";
import { open, readdir, realpath, symlink } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { OperatorError } from "../operator-error";
import { addNetwork } from "./networks";
import { refuseOverlaps } from "./overlap";
import { engineConfig } from "./valhalla/config";
import { INSTALL_ENGINE } from "./valhalla/engine";

/** A PBF file opens with a four-byte length, then a header block that names its type in the next few bytes. */
const PBF_MARK = { text: "OSMHeader", withinBytes: 32 };
const GET_AN_EXTRACT = "Give an OpenStreetMap extract in .osm.pbf form, such as those at download.geofabrik.de.";

async function checkedPath(file: string): Promise<string> {
  const start = Buffer.alloc(PBF_MARK.withinBytes);
  try {
    const handle = await open(file);
    await handle.read(start).finally(() => handle.close());
  } catch (error) {
    throw new OperatorError(`Can't read ${file} (${(error as NodeJS.ErrnoException).code}). ${GET_AN_EXTRACT}`);
  }
  if (!start.includes(PBF_MARK.text)) throw new OperatorError(`${file} isn't an .osm.pbf file. ${GET_AN_EXTRACT}`);
  return realpath(file);
}

/** Run directly, since the package's own launcher reports success when the builder crashes. */
async function findBuilder(): Promise<string> {
  try {
    await import("@valhallajs/valhallajs");
  } catch {
    throw new OperatorError(`The routing engine isn't installed, or doesn't run on this system. ${INSTALL_ENGINE}`);
  }
  const engineDir = dirname(createRequire(import.meta.url).resolve("@valhallajs/valhallajs"));
  return join(engineDir, process.platform, process.arch, "valhalla_build_tiles");
}

function explainFailure({ signal, stderr = "" }: { signal?: string; stderr?: string }): string {
  if (signal === "SIGKILL") return "The build was killed, most likely for lack of memory. Try a smaller extract.";
  const cause = stderr.trim().split("\n").at(-1)?.replace("what():", "").trim();
  if (cause?.startsWith("PBF error")) return `A file is damaged or cut short (${cause}). Download it again.`;
  return `No road network could be built (${cause || signal}). Check that the files hold streets and the disk has room.`;
}

/** Builds one road network from all of `files`. It replaces the last one from the server's next start. */
export async function importStreets(dataDir: string, files: string[]): Promise<void> {
  const paths = new Set(await Promise.all(files.map(checkedPath)));
  await refuseOverlaps([...paths]);
  const builder = await findBuilder();

  await addNetwork(dataDir, async (scratchDir) => {
    // The builder tells a format by its file name, which a download may have changed.
    const inputs = await Promise.all(
      [...paths].map(async (path, index) => {
        const link = join(scratchDir, `${index}.osm.pbf`);
        await symlink(path, link);
        return link;
      }),
    );
    const tileDir = join(scratchDir, "tiles");
    const args = ["--inline-config", JSON.stringify(engineConfig(tileDir)), ...inputs];
    await promisify(execFile)(builder, args, { cwd: scratchDir }).catch((error) => {
      throw new OperatorError(`${explainFailure(error)} Nothing was changed.`);
    });
    const built = await readdir(tileDir, { recursive: true });
    if (!built.some((name) => name.endsWith(".gph"))) {
      throw new OperatorError(`The files hold no streets. ${GET_AN_EXTRACT}`);
    }
    return tileDir;
  });
}
