import { createRequire } from "node:module";
import { languages } from "@waytally/shared";
import { hardFleet } from "../../apps/api/test/support/hard-fleet";
import type * as Visits from "../../apps/mobile/test/support/visits";
import { expect, openAs, test } from "./support/fixtures";
import { inspect } from "./support/inspector";

// The app's workspace is CommonJS.
const { visitsOf }: typeof Visits = createRequire(import.meta.url)("../../apps/mobile/test/support/visits");

const visitors = ["admin", "bookkeeper", "driver", "noFleet", "signedOut"] as const;
const locales = { en: "en-US", zh: "zh-CN", es: "es-ES" };
// Each differs from the one before it in one thing, since every change draws the screen again.
const views = [
  { width: 320, height: 640, colorScheme: "light" },
  { width: 320, height: 640, colorScheme: "dark" },
  { width: 390, height: 844, colorScheme: "dark" },
  { width: 1280, height: 800, colorScheme: "dark" },
  { width: 1280, height: 800, colorScheme: "light" },
  { width: 390, height: 844, colorScheme: "light" },
] as const;

for (const [shift, visitor] of visitors.entries()) {
  for (const [turn, language] of languages.entries()) {
    // A visitor's screens are dealt out among the languages, and each role gets a screen in another one.
    const visits = visitsOf(visitor).filter(({ place }) => (place + shift) % languages.length === turn);
    if (visits.length === 0) continue;

    test(`every screen is sound: ${visitor}, ${language}`, async ({ browser, server }) => {
      test.slow();
      const { url, ids, tokens } = await hardFleet(server);
      const page = await browser.newPage({ locale: locales[language] });
      const inspector = await inspect(page, url, language);
      const token = tokens[visitor];
      await (token ? openAs(page, { url, token }) : page.goto(url));
      const found: string[] = [];

      for (const { title, pathIn } of visits) {
        await inspector.visit(pathIn(ids), async () => {
          for (const { width, height, colorScheme } of views) {
            await page.setViewportSize({ width, height });
            await page.emulateMedia({ colorScheme });
            await inspector.settled();
            // A theme changes nothing but colours.
            const barriers = await inspector.barriers(colorScheme === "dark" ? "color-contrast" : undefined);
            const faults = [...barriers, ...(await inspector.faults())];
            found.push(...faults.map((fault) => `${title}, ${width}, ${colorScheme}: ${fault}`));
          }
        });
      }
      await page.close();
      expect(found).toEqual([]);
    });
  }
}
