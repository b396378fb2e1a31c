import type { Feature } from "../../feature";

export const savedFeature: Feature = { handlers: [] };
