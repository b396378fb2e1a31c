import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, withInfoPlist } from "expo/config-plugins";
import { require as requireSource } from "tsx/cjs/api";
import { version } from "./package.json";
import { requirePhoneSettings } from "./phone-settings";

// Expo compiles only this file, not the TypeScript that it imports.
const { palettes }: typeof import("./src/ui/tokens") = requireSource("./src/ui/tokens", __filename);
const { APP_LINK_PREFIXES }: typeof import("@local-job-map/core/rules/app-links") = requireSource(
  "@local-job-map/core/rules/app-links",
  __filename,
);

const { APP_ID = "com.example.localjobmap", EAS_PROJECT_ID, GOOGLE_SERVICES_JSON } = process.env;

/** Both systems verify a link's domain over HTTPS on its usual port. */
const linkHost = /^https:\/\/([^/:]+)\/?$/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? "")?.[1];

const WHY_LOCATION = {
  en: "Your location sets your home on the map. Employers never see it.",
  es: "Tu ubicación marca tu casa en el mapa. Los empleadores nunca la ven.",
};

/** Asked for by Expo's template and modules, for features that the app doesn't use. */
const UNUSED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "RECEIVE_BOOT_COMPLETED",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

const fonts = [400, 800].map((weight) => ({ weight, path: `./assets/overpass-${weight}.ttf` }));

const config: ExpoConfig = {
  name: "Local Job Map",
  slug: "local-job-map",
  version,
  scheme: "localjobmap",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { es: { ios: { NSLocationWhenInUseUsageDescription: WHY_LOCATION.es } } },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  web: { output: "single" },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline store holds a home address and messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/android-icon.png",
      monochromeImage: "./assets/android-icon.png",
      backgroundColor: palettes.light.accent,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  plugins: [
    "@rnmapbox/maps",
    [
      "expo-font",
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: "Overpass", fontDefinitions: fonts }] },
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(WHY_LOCATION) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHY_LOCATION.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: palettes.light.accent, defaultChannel: "default" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 96,
        backgroundColor: palettes.light.ground,
        dark: { image: "./assets/splash.png", backgroundColor: palettes.dark.ground },
      },
    ],
  ],
};

/** Runs when a native project is generated, and so never for the web. */
function checked<Project>(project: Project): Project {
  requirePhoneSettings();
  return project;
}

export default withAndroidManifest(withInfoPlist(config, checked), checked);
