import * as v from "valibot";
import { OperatorError } from "./operator-error";

const url = (...schemes: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1)),
      `must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    ),
  );

const Environment = v.object({
  DATABASE_URL: v.optional(url("postgres", "postgresql")),
  PUBLIC_URL: v.optional(
    v.pipe(
      url("https", "http"),
      v.transform((text) => new URL(text).origin),
    ),
  ),
  SMTP_URL: v.optional(url("smtp", "smtps")),
  MAIL_FROM: v.optional(v.string()),
  TRUST_PROXY: v.optional(v.string()),
  MAP_STYLE_URL: v.optional(url("https", "http", "mapbox")),
  VALHALLA_URL: v.optional(url("https", "http")),
  RATE_LIMITS: v.optional(v.picklist(["on", "off"], "must be on or off"), "on"),
  LOG_LEVEL: v.optional(v.picklist(["debug", "info", "warn", "error", "silent"]), "info"),
});
export type Settings = v.InferOutput<typeof Environment>;

/** An empty setting counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = v.safeParse(Environment, Object.fromEntries(given));
  if (result.success) return result.output;
  throw new OperatorError(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join("\n"));
}
