import { test as base, type Page } from "@playwright/test";
import type { ApiClient } from "../../../apps/api/dev/api-client";
import { newFleet, type TestFleet } from "../../../apps/api/test/support/test-fleet";
import { startProduction } from "./production-server";

export { expect } from "@playwright/test";

/** Opens a screen, signed in as the user whose client is given. */
export async function openAs(page: Page, { url, token }: Pick<ApiClient, "url" | "token">, path = "/") {
  await page.goto(`${url}/health`);
  await page.evaluate(() => localStorage.clear());
  await page.evaluate((value) => localStorage.setItem("waytally.token", value!), token);
  await page.goto(url + path);
}

export const test = base.extend<{ fleet: TestFleet }, { server: Awaited<ReturnType<typeof startProduction>> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startProduction();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  fleet: async ({ server }, provide) => provide(await newFleet(server)),
});
