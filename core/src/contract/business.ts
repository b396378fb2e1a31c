import { group } from "./procedure";

export const business = group("business", {});

export const locations = group("locations", {});
