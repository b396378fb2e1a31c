import { group } from "./procedure";

export const messages = group("messages", {});
