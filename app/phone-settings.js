/** Compiled into a phone app, which would crash or find no server without them. The web app needs neither. */
const PHONE_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: {
    pattern: /^https?:\/\/[^\s/]+\/?$/,
    wanted: "the server's address, such as https://jobs.example.org",
  },
  // A secret token (sk.) would be readable by anyone who has the app.
  EXPO_PUBLIC_MAPBOX_TOKEN: { pattern: /^pk\.\S+$/, wanted: "a public Mapbox token, which starts with pk." },
};

function requirePhoneSettings() {
  const problems = Object.entries(PHONE_SETTINGS)
    .filter(([name, { pattern }]) => !pattern.test(process.env[name] ?? ""))
    .map(([name, { wanted }]) => `Set ${name} to ${wanted}`);
  if (problems.length > 0)
    throw new Error(`A phone build lacks a setting (see docs/phone.md).\n${problems.join("\n")}`);
}

module.exports = { PHONE_SETTINGS, requirePhoneSettings };
