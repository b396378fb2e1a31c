import { createRequire } from "node:module";
import { join } from "node:path";
import type { Feature } from "geojson";
import { read } from "shapefile";

export type BundledFile = [name: string, body: Buffer];

/** The sources take hundreds of megabytes, so they are installed in a folder of their own and not with the project. */
export const packagesIn = (sources: string) => createRequire(join(sources, "package.json"));

export async function naturalEarth(sources: string, name: string): Promise<Feature[]> {
  const path = join(sources, "conda/share/cartopy/shapefiles/natural_earth", `${name}.shp`);
  const { features } = await read(path, undefined, { encoding: "utf-8" });
  return features.filter(({ geometry }) => geometry);
}
