import { group } from "./procedure";

export const saved = group("saved", {});
