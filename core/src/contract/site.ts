import * as v from "valibot";
import { ROLES } from "../rules/roles";
import { SERVICE_AREA_IDS } from "../rules/service-areas";
import { Session } from "./auth";
import { Nothing } from "./fields";
import { group } from "./procedure";

export const site = group("site", {
  info: {
    summary: "What the app needs to know about this server",
    access: "anyone",
    kind: "read",
    input: Nothing,
    output: v.object({
      demo: v.boolean(),
      /** A style URL that replaces the bundled basemap. */
      mapStyleUrl: v.nullable(v.string()),
    }),
  },
});

export const demo = group("demo", {
  signIn: {
    summary: "Sign in to a sample account; not found unless the server runs the demo",
    access: "anyone",
    kind: "write",
    input: v.object({ role: v.picklist(ROLES), area: v.optional(v.picklist(SERVICE_AREA_IDS), "colorado") }),
    output: Session,
  },
});
