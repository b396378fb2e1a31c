import { expect, test } from "vitest";
import { ownServer } from "../testing/use-server";

const FILES = ["apple-app-site-association", "assetlinks.json"];
const fetchFiles = ({ url }) => Promise.all(FILES.map((name) => fetch(`${url}/.well-known/${name}`)));

test("the host vouches for the phone app that its settings name", async () => {
  const env = { APP_ID: "org.example.jobs", APPLE_TEAM_ID: "TEAM123456", ANDROID_CERT_SHA256: "aa:01, BB:02" };
  const [apple, android] = await fetchFiles(await ownServer({ env }));

  expect(apple.headers.get("content-type")).toContain("application/json");
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ["TEAM123456.org.example.jobs"], components: expect.arrayContaining([{ "/": "/thread/*" }]) },
  ]);
  expect(await android.json()).toMatchObject([
    { target: { package_name: "org.example.jobs", sha256_cert_fingerprints: ["AA:01", "BB:02"] } },
  ]);
});

test("without those settings the files are missing, and the app's page doesn't stand in for them", async () => {
  const answers = await fetchFiles(await ownServer());
  expect(answers.map(({ status }) => status)).toEqual([404, 404]);
});
