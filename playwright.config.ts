import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./test/e2e/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    // A test of starting offline allows it.
    serviceWorkers: "block",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
