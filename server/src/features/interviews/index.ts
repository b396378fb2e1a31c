import type { Feature } from "../../feature";

export const interviewsFeature: Feature = { handlers: [] };
