import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { testLogins } from "../../apps/api/dev/sample/test-logins";
import { expect, test } from "./support/fixtures";

const APPS = fileURLToPath(new URL("../../apps", import.meta.url));

/** Text that a minifier keeps, from the test logins, the sample fleet and the fault switches. */
const markers = [
  ...new Set(Object.values(testLogins).flatMap((login) => [login.identifier, login.password, login.displayName])),
  ...["/dev/logins", "Try the sample fleet", "Red River Haulage", "Prairie Feed Mills", "sample books"],
  ...["Network faults", "Commit, then drop the reply", "Switched offline"],
];

function markersIn(...folders: string[]) {
  const files = folders
    .flatMap((folder) => readdirSync(join(APPS, folder), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  return (texts: string[]) => texts.filter((text) => files.some((file) => file.includes(text)));
}

test.describe("dev tooling", () => {
  test("is where the markers come from", () => {
    expect(markersIn("api/dev", "mobile/dev")(markers)).toEqual(markers);
  });

  // `npm run build:phones` makes these.
  const phones = existsSync(join(APPS, "mobile/dist-phones")) ? ["android", "ios"] : [];
  const builds = ["api/dist", "mobile/dist", ...phones.map((name) => `mobile/dist-phones/_expo/static/js/${name}`)];
  for (const build of builds) {
    test(`stays out of ${build}`, () => {
      // Finding a code of the contract shows that this build's text can be searched.
      expect(markersIn(build)([...markers, "order_paid_jointly"])).toEqual(["order_paid_jointly"]);
    });
  }
});

test("Sign in shows after less than a megabyte", async ({ page }) => {
  const sizes: Promise<{ responseBodySize: number }>[] = [];
  page.on("request", (request) => sizes.push(request.sizes()));
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();

  const bytes = (await Promise.all(sizes)).reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(1_000_000);
});

test("the page shows the app's icon in either theme until its script has run", async ({ page }) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/*.js", (route) => released.then(() => route.continue()));
  await page.goto("/", { waitUntil: "commit" });
  const icon = page.getByRole("img", { name: "Waytally" });
  await expect(icon).toBeVisible();
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(247, 249, 252)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(12, 20, 32)");

  release();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect(icon).toBeHidden();
});

test("the web app can be installed to a home screen", async ({ page, request }) => {
  await page.goto("/orders/any");
  const address = await page.locator("link[rel=manifest]").getAttribute("href");
  const manifest = await (await request.get(address!)).json();
  expect(manifest).toMatchObject({ name: "Waytally", start_url: "/", display: "standalone" });
  expect(manifest.icons).toHaveLength(3);
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
