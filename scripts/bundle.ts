import { build } from "esbuild";
import manifest from "../package.json";

/** One file for Node. Core is bundled in; what npm installs for the package stays outside. */
export const bundle = (entryPoint: string, outdir: string) =>
  build({
    entryPoints: [entryPoint],
    outdir,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys({ ...manifest.dependencies, ...manifest.peerDependencies }),
    logLevel: "warning",
  });
