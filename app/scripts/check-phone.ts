// What can be checked of the phone builds with no SDK: the bundles, and the native projects that Expo generates.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { after, describe, test } from "node:test";
import configPlugins from "expo/config-plugins.js";
import { expo } from "./expo";

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC = "c61fbc03c103191f";
const settings = {
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_SERVER_URL: "https://jobs.example.org",
  EXPO_PUBLIC_MAPBOX_TOKEN: "pk.not-a-real-token",
};

const scratch = await mkdtemp(join(tmpdir(), "check-phone-"));
after(() => rm(scratch, { recursive: true }));

/** Prebuild rewrites package.json and replaces ios/ and android/, so it runs in a copy. */
async function prebuild(name: string, changes = {}) {
  const cwd = join(scratch, name);
  await mkdir(cwd);
  for (const file of ["package.json", "app.config.ts", "phone-settings.js", "assets", "src/ui/tokens.ts"]) {
    await cp(file, join(cwd, file), { recursive: true });
  }
  await symlink(resolve("../node_modules"), join(cwd, "node_modules"), "junction");
  await expo(["prebuild", "--no-install"], { cwd, settings: { ...settings, ...changes } });
  return cwd;
}

async function linkedPackages(platform: string): Promise<string[]> {
  const ask = async (command: string) =>
    JSON.parse(await expo([command, "--platform", platform, "--json"], { program: "autolinking", settings }));
  const { modules } = await ask("resolve");
  const { dependencies } = await ask("react-native-config");
  const names = [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(dependencies),
  ];
  return [...new Set(names)].sort();
}

describe("phone builds", { concurrency: 2 }, () => {
  test("both bundles compile to Hermes bytecode, with the server's address", async () => {
    const out = join(scratch, "bundles");
    await expo(["export", "--platform", "ios", "--platform", "android", "--output-dir", out], { settings });
    for (const platform of PLATFORMS) {
      const folder = join(out, "_expo/static/js", platform);
      const [file = ""] = await readdir(folder);
      const bytecode = await readFile(join(folder, file));
      assert.equal(bytecode.toString("hex", 0, 8), HERMES_MAGIC);
      assert.ok(bytecode.includes(settings.EXPO_PUBLIC_SERVER_URL));
      assert.ok(!bytecode.includes("maplibregl"), "the browser's map engine is in a phone bundle");
    }
  });

  test("the native projects ask for location in use and push, and nothing else", async () => {
    const project = await prebuild("project");
    const plist = await readFile(join(project, "ios/LocalJobMap/Info.plist"), "utf8");
    assert.deepEqual(plist.match(/\w+UsageDescription/g), ["NSLocationWhenInUseUsageDescription"]);
    assert.doesNotMatch(plist, /UIBackgroundModes/);
    assert.match(plist, /<string>localjobmap<\/string>/);
    assert.match(plist, /overpass-800\.ttf/);

    const entitlements = await readFile(join(project, "ios/LocalJobMap/LocalJobMap.entitlements"), "utf8");
    assert.deepEqual(entitlements.match(/(?<=<key>)[^<]+/g)?.sort(), [
      "aps-environment",
      "com.apple.developer.associated-domains",
    ]);
    assert.match(entitlements, /applinks:jobs\.example\.org/);

    const manifest = await readFile(join(project, "android/app/src/main/AndroidManifest.xml"), "utf8");
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:host="jobs\.example\.org" android:pathPrefix="\/thread\/"/);
    assert.deepEqual(await androidPermissions(project), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "INTERNET",
      "POST_NOTIFICATIONS",
    ]);
  });

  test("each platform links the native code that the app calls", async () => {
    const { dependencies } = JSON.parse(await readFile("package.json", "utf8"));
    const called = [
      ...Object.keys(dependencies).filter((name) => name.startsWith("expo") && name !== "expo-status-bar"),
      "@react-native-async-storage/async-storage",
      "@react-native-community/netinfo",
      "@rnmapbox/maps",
      "react-native-safe-area-context",
      "react-native-screens",
      "react-native-svg",
    ];
    for (const platform of PLATFORMS) {
      const linked = await linkedPackages(platform);
      assert.deepEqual(
        called.filter((name) => !linked.includes(name)),
        [],
      );
      assert.deepEqual(
        linked.filter((name) => /^(uilib|wix)-/.test(name)),
        [],
      );
    }
  });

  test("a build without its settings stops and names them", async () => {
    const unset = { EXPO_PUBLIC_SERVER_URL: "", EXPO_PUBLIC_MAPBOX_TOKEN: "" };
    await assert.rejects(prebuild("unset", unset), /Set EXPO_PUBLIC_SERVER_URL.*\n.*Set EXPO_PUBLIC_MAPBOX_TOKEN/);
  });
});

/** What Gradle would merge from the app's manifest and the linked packages'. Maven libraries may add their own. */
async function androidPermissions(project: string): Promise<string[]> {
  const libraries = (await linkedPackages("android")).map((name) => `../node_modules/${name}/android`);
  const paths = [join(project, "android/app"), ...libraries].map((folder) =>
    join(folder, "src/main/AndroidManifest.xml"),
  );
  const manifests = await Promise.all(
    paths.filter(existsSync).map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []).map(({ $ }) => $);
  const removed = entries.filter((entry) => entry["tools:node"] === "remove").map((entry) => entry["android:name"]);
  const kept = entries.map((entry) => entry["android:name"]).filter((name) => !removed.includes(name));
  return [...new Set(kept)].map((name) => name.replace("android.permission.", "")).sort();
}
