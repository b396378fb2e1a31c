import type { Feature } from "../../feature";

export const postingsFeature: Feature = { handlers: [] };
