import * as v from "valibot";
import { LANGUAGES } from "../rules/language";
import { ROLES } from "../rules/roles";
import { line, Nothing } from "./fields";
import { group } from "./procedure";

export const DisplayName = line(80);

/** An account as its owner sees it. */
export const User = v.object({
  id: v.string(),
  role: v.picklist(ROLES),
  email: v.string(),
  displayName: v.string(),
  birthDate: v.nullable(v.string()),
  language: v.picklist(LANGUAGES),
  mailOn: v.boolean(),
  /** Whether a seeker has a home, or an employer a business. */
  setUp: v.boolean(),
});
export type User = v.InferOutput<typeof User>;

export const PUSH_PLATFORMS = ["ios", "android"] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const account = group("account", {
  get: { summary: "The signed-in account", access: ROLES, kind: "read", input: Nothing, output: User },
  update: {
    summary: "Change the name or language, or turn mail on or off",
    access: ROLES,
    kind: "write",
    input: v.object({
      displayName: v.optional(DisplayName),
      language: v.optional(v.picklist(LANGUAGES)),
      mailOn: v.optional(v.boolean()),
    }),
    output: User,
  },
  registerDevice: {
    summary: "Send push notifications to this phone until the session ends",
    access: ["seeker", "employer"],
    kind: "write",
    input: v.object({ platform: v.picklist(PUSH_PLATFORMS), token: v.pipe(v.string(), v.regex(/^[\w:-]{16,512}$/)) }),
    output: Nothing,
  },
  export: {
    summary: "Everything stored about this account",
    access: ROLES,
    kind: "write",
    input: Nothing,
    output: v.record(v.string(), v.unknown()),
  },
  delete: {
    summary: "Delete this account and its personal data",
    access: ROLES,
    kind: "write",
    input: Nothing,
    output: Nothing,
  },
});
