import type { Feature } from "../../feature";

export const postingImportFeature: Feature = { handlers: [] };
