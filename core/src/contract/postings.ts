import { group } from "./procedure";

export const postings = group("postings", {});
