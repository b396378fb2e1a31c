import { defineConfig } from "vitest/config";

// These run the built program as an operator would, and need PostgreSQL's programs.
export default defineConfig({
  test: { include: ["e2e/program/*.test.ts"], testTimeout: 600_000, hookTimeout: 120_000 },
});
