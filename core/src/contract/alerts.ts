import { group } from "./procedure";

export const alerts = group("alerts", {});
