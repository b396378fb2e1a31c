import { group } from "./procedure";

export const reviews = group("reviews", {});
