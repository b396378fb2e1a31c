import { expect, test } from "vitest";
import { readSettings } from "./settings";

test.each([
  ["DATABASE_URL", "mysql://user:hunter2@db/jobs"],
  ["PUBLIC_URL", "jobs.example.org"],
  ["PUBLIC_URL", "https://example.org/jobs"],
  ["SMTP_URL", "mail.example.org:25"],
  ["MAIL_FROM", "nobody"],
  ["TRUST_PROXY", "perhaps"],
  ["MAP_STYLE_URL", "style.json"],
  ["VALHALLA_URL", "8002"],
  ["METRICS_PORT", "70000"],
  ["LOG_LEVEL", "loud"],
])("%s=%s is refused by name, without quoting it", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

test("half of Apple's settings is refused, naming the rest", () => {
  expect(() => readSettings({ APNS_KEY_FILE: "key.p8", APP_ID: "org.example.jobs" })).toThrow(
    "APNS_KEY_ID, APPLE_TEAM_ID",
  );
});

test("settings are read as people write them", () => {
  const settings = readSettings({ PUBLIC_URL: " https://Jobs.example.org/ ", SMTP_URL: "", TRUST_PROXY: "true" });
  expect(settings).toMatchObject({ PUBLIC_URL: "https://jobs.example.org", TRUST_PROXY: 1 });
  expect(settings.SMTP_URL).toBeUndefined();
  expect(readSettings({ TRUST_PROXY: "false" }).TRUST_PROXY).toBe(0);
});
