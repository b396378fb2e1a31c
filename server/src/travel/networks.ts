import { mkdir, mkdtemp, readdir, rename, rm, stat } from "node:fs/promises";
import { join, resolve } from "node:path";

// Each import is a folder of its own under DATA/streets, since a running server goes on reading the one it started with.
const FINISHED = "network-";
const UNFINISHED = "building-";
/** The newest, and the one that another server may still be reading. */
const NETWORKS_KEPT = 2;
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const streetsDir = (dataDir: string): string => resolve(dataDir, "streets");
const remove = (folder: string) => rm(folder, { recursive: true, force: true });

async function foldersNewestFirst(dataDir: string, prefix: string): Promise<string[]> {
  const names = await readdir(streetsDir(dataDir)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return [];
    throw error;
  });
  return names
    .filter((name) => name.startsWith(prefix))
    .sort()
    .reverse()
    .map((name) => join(streetsDir(dataDir), name));
}

/** The folder of the newest network, if one was imported. Removes those that it has outdated. */
export async function adoptNewestNetwork(dataDir: string): Promise<string | undefined> {
  const networks = await foldersNewestFirst(dataDir, FINISHED);
  await Promise.all(networks.slice(NETWORKS_KEPT).map(remove));
  return networks[0];
}

/** Publishes, in one rename, the folder that `build` makes inside a scratch folder. If it throws, nothing changes. */
export async function addNetwork(dataDir: string, build: (scratchDir: string) => Promise<string>): Promise<string> {
  for (const folder of await foldersNewestFirst(dataDir, UNFINISHED)) {
    if (Date.now() - (await stat(folder)).mtimeMs > ABANDONED_AFTER_MS) await remove(folder);
  }
  await mkdir(streetsDir(dataDir), { recursive: true, mode: 0o700 });
  const scratchDir = await mkdtemp(join(streetsDir(dataDir), UNFINISHED));
  try {
    const built = await build(scratchDir);
    const network = join(streetsDir(dataDir), FINISHED + new Date().toISOString().replace(/[-:.]/g, ""));
    await rename(built, network);
    return network;
  } finally {
    await remove(scratchDir);
  }
}
