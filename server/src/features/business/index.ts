import type { Feature } from "../../feature";

export const businessFeature: Feature = { handlers: [] };
