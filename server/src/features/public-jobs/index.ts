import type { Feature } from "../../feature";

export const publicJobsFeature: Feature = { handlers: [] };
