import { fileURLToPath } from "node:url";

/** A file of the installed package. This module and the bundle that holds it are both two folders below the root. */
export const packagePath = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const assetPath = (name: string): string => packagePath(`server/assets/${name}`);
