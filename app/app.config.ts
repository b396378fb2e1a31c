import type { ExpoConfig } from "expo/config";

export default (): ExpoConfig => ({
  name: "Local Job Map",
  slug: "local-job-map",
  scheme: "localjobmap",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
});
