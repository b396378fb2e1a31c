import { build } from "esbuild";
import manifest from "../package.json";

// Core is bundled in; what npm installs for the package stays outside.
await build({
  entryPoints: ["server/src/main.ts"],
  outdir: "dist/server",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: [...Object.keys(manifest.dependencies), "@valhallajs/valhallajs"],
  logLevel: "warning",
});
