import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/test/**/*.test.ts", "apps/api/test/**/*.test.ts", "test/simulation/**/*.test.ts"],
    globalSetup: "apps/api/test/support/global-setup.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker's server may open twenty connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 2,
  },
});
