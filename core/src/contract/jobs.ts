import { group } from "./procedure";

export const jobs = group("postings", {});
