import { group } from "./procedure";

export const postingImport = group("postings", {});
