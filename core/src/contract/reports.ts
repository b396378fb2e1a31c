import { group } from "./procedure";

export const reports = group("reports", {});
