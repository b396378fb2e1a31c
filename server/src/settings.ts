import { Email } from "@local-job-map/core/contract/fields";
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

const oneOf = <const Options extends string[]>(...options: Options) =>
  v.picklist(options, `must be one of ${options.join(", ")}`);

const wholeNumber = (max: number, meaning: string) =>
  v.pipe(
    v.string(),
    v.check((text) => /^\d+$/.test(text) && Number(text) <= max, `must be ${meaning}`),
    v.transform(Number),
  );

const PublicUrl = v.pipe(
  url("https", "http"),
  v.check((text) => new URL(text).pathname === "/", "must have no path: the app is served from the root of its host"),
  v.transform((text) => new URL(text).origin),
);

/** How many proxies stand in front of the server. */
const ProxyHops = v.pipe(
  v.string(),
  v.transform((text) => ({ true: "1", false: "0" })[text.toLowerCase()] ?? text),
  wholeNumber(9, "the number of proxies in front of the server, such as 1"),
);

const text = v.optional(v.string());

const Environment = v.object({
  DATABASE_URL: v.optional(url("postgres", "postgresql")),
  PUBLIC_URL: v.optional(PublicUrl),
  TRUST_PROXY: v.optional(ProxyHops, "0"),
  SMTP_URL: v.optional(url("smtp", "smtps")),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.regex(/^[^\r\n]*\S@\S[^\r\n]*$/, "must hold an email address"))),
  MAP_STYLE_URL: v.optional(url("https", "http")),
  VALHALLA_URL: v.optional(url("https", "http")),
  OPERATOR_NAME: text,
  CONTACT_EMAIL: v.optional(
    v.pipe(
      v.string(),
      v.check((email) => v.is(Email, email), "must be an email address"),
    ),
  ),
  APP_ID: text,
  APPLE_TEAM_ID: text,
  ANDROID_CERT_SHA256: text,
  APNS_KEY_FILE: text,
  APNS_KEY_ID: text,
  APNS_URL: v.optional(url("https"), "https://api.push.apple.com"),
  FCM_KEY_FILE: text,
  FCM_URL: v.optional(url("https", "http"), "https://fcm.googleapis.com"),
  METRICS_PORT: v.optional(wholeNumber(65_535, "a port number")),
  METRICS_HOST: v.optional(v.string(), "127.0.0.1"),
  RATE_LIMITS: v.optional(oneOf("on", "off"), "on"),
  LOG_LEVEL: v.optional(oneOf("debug", "info", "warn", "error", "silent"), "info"),
});
export type Settings = v.InferOutput<typeof Environment>;

const APNS_SETTINGS = ["APNS_KEY_FILE", "APNS_KEY_ID", "APPLE_TEAM_ID", "APP_ID"] as const;

/** An empty setting counts as unset. An error never quotes a value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { success, output, issues } = v.safeParse(Environment, Object.fromEntries(given), { abortPipeEarly: true });
  if (!success) throw new OperatorError(issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join("\n"));

  const missing = APNS_SETTINGS.filter((name) => !output[name]);
  if (missing.length > 0 && (output.APNS_KEY_FILE || output.APNS_KEY_ID)) {
    throw new OperatorError(`Push to iPhones also needs ${missing.join(", ")}.`);
  }
  return output;
}
