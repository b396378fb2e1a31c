import { copyFile, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { hasReferenceData, referenceData } from "../testing/reference-data";
import { importStreets } from "./import-streets";
import { addNetwork, adoptNewestNetwork } from "./networks";
import { openTravel } from "./open-travel";

const DENVER_STREETS = referenceData("streets/denver-central.osm.pbf");
const DOWNTOWN = { lat: 39.7432, lng: -104.9915 };
const CAPITOL_HILL = { lat: 39.7335, lng: -104.9752 };
const log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };

let dataDir = "";
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), "local-job-map-"));
  return () => rm(dataDir, { recursive: true });
});

const start = () => openTravel({ dataDir, log, now: Date.now });
const networks = () => readdir(join(dataDir, "streets"));

async function saved(name, content) {
  await writeFile(join(dataDir, name), content);
  return join(dataDir, name);
}

async function addEmptyNetwork() {
  await new Promise((resolve) => setTimeout(resolve, 2));
  return addNetwork(dataDir, (scratchDir) => mkdir(join(scratchDir, "tiles"), { recursive: true }));
}

function withoutEngine() {
  vi.doMock("@valhallajs/valhallajs", () => Promise.reject(new Error("Cannot find package")));
  onTestFinished(() => vi.doUnmock("@valhallajs/valhallajs"));
}

test.each([
  ["a missing file", () => join(dataDir, "absent.osm.pbf"), /Can't read .*absent.osm.pbf \(ENOENT\)/],
  ["a folder", () => dataDir, /Can't read .*EISDIR/],
  ["an empty file", () => saved("empty.osm.pbf", ""), /empty.osm.pbf isn't an .osm.pbf file/],
  ["an error page", () => saved("oregon.osm.pbf", "<html>Not found</html>"), /oregon.osm.pbf isn't an .osm.pbf file/],
])("%s is refused by name", async (_, file, message) => {
  await expect(importStreets(dataDir, [await file()])).rejects.toThrow(message);
  expect(await adoptNewestNetwork(dataDir)).toBeUndefined();
});

test("without the engine, an import says how to get it", async () => {
  withoutEngine();
  await expect(importStreets(dataDir, [await saved("a.osm.pbf", "\0\0\0\r\n\tOSMHeader")])).rejects.toThrow(
    "npm install",
  );
});

test("without the engine, a server with a network starts on the formula and says why", async () => {
  withoutEngine();
  await addEmptyNetwork();
  const travel = await start();
  expect(await travel.minutesTo(DOWNTOWN, [CAPITOL_HILL], "walk")).toEqual([{ minutes: 22, approximate: true }]);
  expect(log.error).toHaveBeenCalledWith(expect.anything(), expect.stringContaining("npm install"));
});

test("an import removes no network, and a start keeps the newest two", async () => {
  await addEmptyNetwork();
  await addEmptyNetwork();
  const newest = await addEmptyNetwork();
  expect(await networks()).toHaveLength(3);
  expect(await adoptNewestNetwork(dataDir)).toBe(newest);
  expect(await networks()).toHaveLength(2);
});

describe.skipIf(!hasReferenceData)("with a real extract", () => {
  test("a file is read whatever its name, and once if given twice", async () => {
    const renamed = join(dataDir, "-denver.osm (1).download");
    await copyFile(DENVER_STREETS, renamed);
    await importStreets(dataDir, [renamed, renamed]);
    const travel = await start();
    const jobs = { revision: 1, pointsWithin: () => [CAPITOL_HILL] };
    const reach = await travel.reach(DOWNTOWN, { mode: "drive", maxMinutes: 10 }, jobs, { wait: true });
    expect(reach.approximate).toBe(false);
    expect(await travel.minutesTo(DOWNTOWN, [CAPITOL_HILL], "drive")).toMatchObject([{ approximate: false }]);
  });

  test("two copies of one place are refused, since the builder would never end", async () => {
    const portland = referenceData("streets/portland-west.osm.pbf");
    const copy = await saved("copy.osm.pbf", await readFile(portland));
    await expect(importStreets(dataDir, [portland, DENVER_STREETS, copy])).rejects.toThrow(
      /portland-west.* and .*copy.osm.pbf cover/,
    );
  });

  test("a download cut short changes nothing", async () => {
    const before = await addEmptyNetwork();
    const cut = await saved("cut.osm.pbf", (await readFile(DENVER_STREETS)).subarray(0, 200_000));
    await expect(importStreets(dataDir, [cut])).rejects.toThrow(/cut short .* Download it again/);
    expect(await networks()).toHaveLength(1);
    expect(await adoptNewestNetwork(dataDir)).toBe(before);
  });
});
