import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { xOf, yOf } from "@local-job-map/core/rules/mercator";
import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";
import { expect, onTestFinished, test } from "vitest";
import { ownServer } from "../testing/use-server";
import { downloadAddresses, servedCounties } from "./import/download-addresses";
import { describeSkipped, importAddresses } from "./import/import-addresses";
import { addrfeatZip, eastwardBlock, zipOf } from "./testing/shapefile";

const HOUSES = [
  ["-122.6700", "45.4700", "0236", "SW Collins St"],
  ["-122.6800", "45.4700", "236", "SW Collins St"],
  ["-122.6500", "45.5302", "101", "NE Quill Ave"],
  ["-122.6490", "45.5302", "121", "NE Quill Ave"],
  ["-122.6500", "45.5298", "100", "NE Quill Ave"],
  ["-122.6490", "45.5298", "120", "NE Quill Ave"],
];
const CSV = [
  "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH",
  ...HOUSES.map((house) => `${house},,,,,,,`),
].join("\n");
const GEOJSON = HOUSES.map(([lng, lat, number, street]) =>
  JSON.stringify({
    type: "Feature",
    properties: { number, street, city: null, postcode: "" },
    geometry: { type: "Point", coordinates: [+lng, +lat] },
  }),
).join("\n");
const DENVER_BLOCK = eastwardBlock(1, "E Quill Ave", [-104.98, 39.73], "80203");

/** The server is running before anything is imported. */
async function scene() {
  const server = await ownServer();
  const { dataDir } = server.services;
  const { api } = await server.seed.seeker();
  async function load(name, content) {
    await writeFile(join(dataDir, name), await content);
    return importAddresses(dataDir, [join(dataDir, name)]);
  }
  return { server, dataDir, api, load, search: async (query) => (await api.geocode.search({ query })).matches };
}

test.each([
  ["a.csv", CSV],
  ["a.csv.gz", gzipSync(CSV)],
  ["a.zip", zipOf({ "us/or/a.csv": CSV, "README.txt": "Notes" })],
  ["a.geojson", GEOJSON],
  [
    "spreadsheet.csv",
    CSV.replaceAll(",", ";").replaceAll(".", ",").replace("101", "１０１").replace("NE Quill", "NE\u00a0Quill"),
  ],
])(
  "%s loads into a running server with its town, ZIP code and county filled in, and adds nothing twice",
  async (name, content) => {
    const { load, search } = await scene();
    expect([(await load(name, content)).added, (await load(name, content)).added]).toEqual([6, 0]);
    expect(await search("101 northeast quill avenue portland")).toMatchObject([
      {
        precision: "address",
        lat: 45.5302,
        lng: -122.65,
        city: "Portland",
        zip: expect.stringMatching(/^972/),
        stateFips: "41",
        countyFips: "051",
      },
    ]);
  },
);

test("imported points answer zeros, gaps, suggestions, reverse lookups and unknown streets honestly", async () => {
  const { load, search, api } = await scene();
  await load("a.csv", CSV);
  expect([
    (await search("0236 SW Collins St, Portland"))[0].lng,
    (await search("236 SW Collins St, Portland"))[0].lng,
  ]).toEqual([-122.67, -122.68]);
  expect((await search("111 NE Quill Ave, Portland"))[0]).toMatchObject({
    precision: "interpolated",
    lat: 45.5302,
    lng: -122.6495,
  });
  expect((await search("110 NE Quill Ave, Portland"))[0]).toMatchObject({ precision: "interpolated", lat: 45.5298 });
  expect((await search("5 Unheard Of St, Portland, OR"))[0]).toMatchObject({ precision: "city", streetNotFound: true });
  expect((await api.geocode.suggest({ query: "121 ne qui" })).matches[0].matchedAddress).toMatch(/^121 NE Quill Ave/);
  expect((await api.geocode.reverse({ lat: 45.5297, lng: -122.6491 })).match.matchedAddress).toMatch(
    /^120 NE Quill Ave/,
  );
});

test("skipped rows are reported with their reason, and a file that breaks off leaves the old data whole", async () => {
  const { load, search } = await scene();
  const { files } = await load("a.csv", `${CSV}\n-122.6,45.5,,No Number St,,,,,,,\nwest,45.5,7,Lost St,,,,,,,`);
  expect(describeSkipped(files[0])).toEqual([
    "1 with no house number, first at row 8",
    "1 with missing or unreadable coordinates, first at row 9",
  ]);

  const rows = Array.from({ length: 20_000 }, (_, n) => `-122.6,45.5,${n + 1},Later St,,,,,,,`);
  await expect(load("b.csv.gz", gzipSync([CSV, ...rows].join("\n")).subarray(0, -500))).rejects.toThrow(
    "Nothing was changed",
  );
  expect((await search("5 Later St, Portland, OR"))[0].precision).toBe("city");
  expect((await search("101 NE Quill Ave, Portland"))[0].precision).toBe("address");
});

test("Census ranges place a number on its side, find corners, rule out other streets and appear on the map", async () => {
  const { server, load, search } = await scene();
  const crossing = {
    ...eastwardBlock(2, "N 5th St", [0, 0], "80203"),
    line: [
      [-104.98, 39.73],
      [-104.98, 39.731],
    ],
  };
  await load("tl_2025_08031_addrfeat.zip", addrfeatZip("tl_2025_08031_addrfeat", [DENVER_BLOCK, crossing]));
  const [[odd], [even]] = [await search("151 E Quill Ave, Denver"), await search("150 E Quill Ave, Denver")];
  expect([odd.precision, odd.lat > 39.73, even.lat < 39.73]).toEqual(["interpolated", true, true]);
  expect(odd.lng).toBeCloseTo(-104.979, 3);
  expect((await search("5th and Quill, Denver"))[0]).toMatchObject({
    lat: expect.closeTo(39.73, 4),
    lng: expect.closeTo(-104.98, 4),
  });
  expect(await search("5 Unheard Of St, Denver, CO 80203")).toEqual([]);

  const [x, y] = [xOf(-104.979), yOf(39.73)].map((unit) => Math.floor(unit * 2 ** 14));
  const { street } = new VectorTile(
    new Pbf(await (await fetch(`${server.url}/map/streets/14/${x}/${y}`)).arrayBuffer()),
  ).layers;
  expect(Array.from({ length: street.length }, (_, at) => street.feature(at).properties.name)).toContain("E Quill Ave");
});

test("a download takes every served county, resumes a cut file, names what failed and then fetches only that", async () => {
  const { dataDir, search } = await scene();
  const requests = [];
  let missing = "06029";
  const census = createServer(async ({ url, headers }, response) => {
    const [, name, county] = /(tl_2025_(\d+)_addrfeat)\.zip$/.exec(url);
    requests.push(`${county} ${headers.range ?? "whole"}`);
    if (county === missing) return response.writeHead(404).end();
    const zip =
      (await zips[county]) ??
      (await addrfeatZip(name, [eastwardBlock(Number(county), "Other St", [-104.9, 39.7], "80203")]));
    const from = Number(/\d+/.exec(headers.range)?.[0] ?? 0);
    response.writeHead(from ? 206 : 200, { "content-length": zip.length - from });
    if (county === "08031" && !from)
      return response.write(zip.subarray(0, 200), () => setTimeout(() => response.destroy(), 300));
    response.end(zip.subarray(from));
  });
  const zips = { "08031": addrfeatZip("tl_2025_08031_addrfeat", [DENVER_BLOCK]) };
  await once(census.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void census.close());
  const download = () =>
    downloadAddresses({
      dataDir,
      folderUrl: `http://127.0.0.1:${census.address().port}`,
      year: 2025,
      retryAfterMs: 1,
      say() {},
    });

  expect(await download()).toEqual([expect.stringMatching(/^Kern County \(06029\).*404/)]);
  expect(servedCounties()).toHaveLength(64 + 4 + 2);
  expect(requests).toContain("08031 bytes=200-");
  expect((await search("151 E Quill Ave, Denver"))[0].precision).toBe("interpolated");

  missing = "";
  requests.length = 0;
  expect([await download(), requests]).toEqual([[], ["06029 whole"]]);
});
