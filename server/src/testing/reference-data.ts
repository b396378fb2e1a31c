import { existsSync } from "node:fs";
import { packagePath } from "../assets";

/** Public address and street data, kept beside the checkout. Tests that need it are skipped without it. */
export const referenceData = (path: string): string => packagePath(`../shared/data/${path}`);

export const hasReferenceData = existsSync(referenceData(""));
