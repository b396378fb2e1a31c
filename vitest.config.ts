import { defineConfig } from "vitest/config";

const onPostgres = process.env.TEST_ENGINE === "postgres";

export default defineConfig({
  test: {
    include: onPostgres ? ["server/src/**/*.test.ts"] : ["{core,server}/src/**/*.test.ts"],
    globalSetup: onPostgres ? ["server/src/testing/postgres-setup.ts"] : [],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
