// Exports the web app with its service worker. `--quick` leaves out the Brotli copies.
import { createHash } from "node:crypto";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join, relative, resolve, sep } from "node:path";
import { parseArgs, promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { build } from "esbuild";
import { expo } from "./expo";

const { values } = parseArgs({
  options: { out: { type: "string", default: "../dist/web" }, quick: { type: "boolean" } },
});
const out = resolve(values.out);

async function listFiles() {
  const entries = await readdir(out, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

async function precacheEntry(file: string) {
  const revision = createHash("sha256")
    .update(await readFile(file))
    .digest("hex")
    .slice(0, 16);
  return { url: `/${relative(out, file).replaceAll(sep, "/")}`, revision };
}

/** Browsers ask for Brotli only over HTTPS and on localhost; gzip serves the rest. */
async function compress(file: string) {
  const plain = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(plain));
  await writeFile(`${file}.gz`, await promisify(gzip)(plain));
}

console.log(await expo(["export", "--platform", "web", "--output-dir", out]));
await rm(join(out, "metadata.json"));

// Libraries bring a hundred small pictures that no screen shows, and each would cost a request.
const filesToStore = (await listFiles()).filter((file) => !relative(out, file).includes("node_modules"));

await build({
  entryPoints: ["scripts/service-worker.ts"],
  outdir: out,
  bundle: true,
  minify: true,
  define: { RELEASE_FILES: JSON.stringify(await Promise.all(filesToStore.map(precacheEntry))) },
});

if (!values.quick) {
  const textFiles = (await listFiles()).filter((file) => /\.(js|css|html|svg|webmanifest)$/.test(file));
  await Promise.all(textFiles.map(compress));
}
