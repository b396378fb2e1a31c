import { group } from "./procedure";

export const applications = group("applications", {});
