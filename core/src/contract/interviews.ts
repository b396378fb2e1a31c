import { group } from "./procedure";

export const interviews = group("interviews", {});
