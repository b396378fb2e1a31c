import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { type Duplex, pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";
import { openPromise as openZip } from "yauzl";

/** A file to import, wherever it lies. */
export interface Source {
  /** Without ".gz". */
  name: string;
  /** It came in a folder or archive, beside files that are not for us. */
  bundled: boolean;
  open(): Promise<Readable>;
}

/** Passes an error in `input` on to whoever reads `output`. */
export const piped = (input: Readable, output: Duplex): Readable => pipeline(input, output, () => {});

function source(name: string, bundled: boolean, open: () => Promise<Readable>): Source {
  if (!/\.gz$/i.test(name)) return { name, bundled, open };
  return { name: name.slice(0, -3), bundled, open: async () => piped(await open(), createGunzip()) };
}

export const fileSource = (path: string, bundled = false): Source =>
  source(path, bundled, async () => createReadStream(path));

/** Calls `use` with the files of each archive or folder at the path, or with the one file that it names. */
export async function withSources(path: string, use: (sources: Source[]) => Promise<void>): Promise<void> {
  if ((await stat(path)).isDirectory()) {
    const paths = (await readdir(path, { recursive: true })).sort().map((name) => join(path, name));
    for (const archive of paths.filter(isZip)) await withSources(archive, use);
    return use(paths.map((file) => fileSource(file, true)));
  }
  if (!isZip(path)) return use([fileSource(path)]);

  const zip = await openZip(path, { autoClose: false });
  try {
    const sources: Source[] = [];
    for await (const entry of zip.eachEntry()) {
      sources.push(source(join(path, entry.fileName), true, () => zip.openReadStreamPromise(entry)));
    }
    await use(sources);
  } finally {
    zip.close();
  }
}

const isZip = (path: string): boolean => /\.zip$/i.test(path);
