import { createWriteStream } from "node:fs";
import { mkdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { SERVICE_AREAS } from "@local-job-map/core/rules/service-areas";
import { type County, gazetteer } from "../bundled/gazetteer";
import { openAddressIndex } from "../imported/address-index";
import { importAddresses } from "./import-addresses";

export interface DownloadOptions {
  dataDir: string;
  /** The address of the folder that holds the files. */
  folderUrl: string;
  year: number;
  retryAfterMs?: number;
  say(line: string): void;
}

const TRIES = 3;

/** Asking again would get the same answer. */
class Refused extends Error {}

export const servedCounties = (): County[] =>
  gazetteer()
    .counties()
    .filter(({ fips }) =>
      SERVICE_AREAS.some(
        ({ states, counties, zips }) => states.includes(fips.slice(0, 2)) || counties.includes(fips) || fips in zips,
      ),
    );

/** Each county is imported as it arrives, so a second run takes up where the first stopped. Returns the failures. */
export async function downloadAddresses(options: DownloadOptions): Promise<string[]> {
  const { dataDir, folderUrl, year, retryAfterMs = 2_000, say } = options;
  const counties = servedCounties().map((county) => ({ ...county, file: `tl_${year}_${county.fips}_addrfeat` }));
  const index = openAddressIndex(dataDir);
  const wanted = counties.filter(({ fips, file }) => !index.censusFiles(fips).includes(file));
  index.close();
  say(`${counties.length - wanted.length} of ${counties.length} counties are already loaded.`);

  const folder = join(dataDir, "downloads");
  await mkdir(folder, { recursive: true });
  const failures: string[] = [];
  for (const [done, { fips, name, file }] of wanted.entries()) {
    const county = `${name} County (${fips})`;
    const path = join(folder, `${file}.zip`);
    try {
      await download(`${folderUrl.replace(/\/$/, "")}/${file}.zip`, path, retryAfterMs);
      const { added } = await importAddresses(dataDir, [path]).finally(() => rm(path));
      say(`[${done + 1}/${wanted.length}] ${county}: ${added.toLocaleString("en-US")} new ranges`);
    } catch (error) {
      const { cause, message } = Object(error);
      failures.push(`${county}: ${cause?.message || cause?.code || message}`);
      say(`[${done + 1}/${wanted.length}] ${county}: failed`);
    }
  }
  return failures;
}

async function download(url: string, path: string, retryAfterMs: number): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await fetchRest(url, path);
    } catch (error) {
      if (error instanceof Refused || attempt === TRIES) throw error;
      await sleep(retryAfterMs * attempt);
    }
  }
}

/** Asks only for the bytes that the file still lacks. */
async function fetchRest(url: string, path: string): Promise<void> {
  const { size } = await stat(path).catch(() => ({ size: 0 }));
  const response = await fetch(url, { headers: size > 0 ? { range: `bytes=${size}-` } : {} });
  if (response.ok && response.body) {
    return pipeline(response.body, createWriteStream(path, { flags: response.status === 206 ? "a" : "w" }));
  }
  await response.body?.cancel();
  const alreadyWhole = response.status === 416;
  if (alreadyWhole) return;
  const passing = response.status >= 500 || response.status === 429;
  throw new (passing ? Error : Refused)(`${url} answered ${response.status}`);
}
