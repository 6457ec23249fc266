import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import type { Page } from "@playwright/test";
import { choose } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";
import { amountOf, attachPhotos, tapKeys } from "./support/quick-entry";

const save = (page: Page) => page.getByRole("button", { name: "Save expense" }).click();
const openQuickEntry = (page: Page) => page.getByRole("button", { name: "Quick entry" }).click();
const thumbnail = (page: Page) => page.getByRole("button", { name: "Photo 1 of 1" }).locator("img");
const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test("fuel with a vehicle and a photo shows under today, with its plate and thumbnail", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/ledger");
  await openQuickEntry(page);
  await tapKeys(page, "300");
  await page.getByRole("radio", { name: "Fuel" }).click();
  await choose(page, "Vehicle", fleet.truck.plate);
  await attachPhotos(page, [60, 60]);
  await save(page);

  await expect.poll(async () => (await fleet.admin.entries.list()).items[0]?.photoPaths).toHaveLength(1);
  await expect(page.getByRole("heading", { name: /^Today/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Fuel.*TX 48-2201.*−300\.00/ })).toBeVisible();
  await page.reload();
  await expect(thumbnail(page)).not.toHaveJSProperty("naturalWidth", 0);
});

test("an offline entry is marked unsynced, then clears and shows on a second device", async ({
  page,
  context,
  browser,
  fleet,
}) => {
  await fleet.float();
  const office = await browser.newPage();
  await openAs(office, fleet.admin, "/ledger");
  await openAs(page, await fleet.join("driver", fleet.driver.id), "/ledger");
  await openQuickEntry(page);
  await amountOf(page).waitFor();

  await context.setOffline(true);
  await tapKeys(page, "300");
  await save(page);
  const row = { name: /Fuel.*−300\.00/ };
  await expect(page.getByRole("button", row)).toContainText("unsynced");
  await expect(page.getByText("Offline. 1 entry is saved on this phone.")).toBeVisible();
  await expect(office.getByRole("button", row)).toBeHidden();

  await context.setOffline(false);
  await expect(page.getByRole("button", row)).not.toContainText("unsynced");
  await expect(office.getByRole("button", row)).toBeVisible();
  await office.close();
});

test("from an order, fuel takes the digits and two taps; its status and proof then wait for a signal", async ({
  page,
  context,
  fleet,
}) => {
  const [float, { id }] = [await fleet.float(), await fleet.order(500_000)];
  await openAs(page, await fleet.join("driver", fleet.driver.id), `/orders/${id}`);
  await page.getByRole("button", { name: "Add entry" }).click();
  await tapKeys(page, "720");
  await save(page);
  await expect
    .poll(async () => (await fleet.admin.entries.list()).items)
    .toMatchObject([{ amountCents: 72_000, categoryId: fleet.category.fuel, accountId: float.id, orderId: id }]);

  await context.setOffline(true);
  await attachPhotos(page, [60, 60]);
  await page.getByRole("button", { name: "Start loading" }).click();
  await expect(page.getByText("1 unsynced")).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => fleet.admin.orders.get({ id }))
    .toMatchObject({ status: "loading", photoPaths: [expect.any(String)] });
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("an offline entry and its photo survive closing the app and opening it with no network", async ({
    page,
    context,
    fleet,
  }) => {
    await fleet.spend(8000, { categoryId: fleet.category.tolls });
    await openAs(page, fleet.admin, "/ledger");
    await installed(page);
    await openQuickEntry(page);
    await amountOf(page).waitFor();
    const reads = ["/ledger", "/accounts", "/categories", "/vehicles", "/members", "/closed-months", "/orders"];
    await page.waitForFunction((paths) => paths.every((path) => localStorage["waytally.cache"]?.includes(path)), reads);

    await context.setOffline(true);
    await tapKeys(page, "300");
    await attachPhotos(page, [60, 60]);
    await save(page);
    await amountOf(page).waitFor({ state: "hidden" });
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto("/ledger");
    await expect(reopened.getByRole("button", { name: /Fuel.*−300\.00/ })).toContainText("unsynced");
    await expect(thumbnail(reopened)).toHaveJSProperty("naturalWidth", 60);
    await reopened.getByRole("button", { name: /Tolls.*−80\.00/ }).click();
    await expect(reopened.getByRole("button", { name: "Account: Cash" })).toBeVisible();

    await context.setOffline(false);
    await expect
      .poll(async () => (await fleet.admin.entries.list({ categoryId: fleet.category.fuel })).items)
      .toMatchObject([{ amountCents: 30_000, photoPaths: [expect.any(String)] }]);
  });

  test("a new release is offered, and takes over when asked", async ({ page, server, fleet }) => {
    let release = 1;
    const proxy = createServer(async (asked, reply) => {
      if (asked.url === "/sw.js") {
        const script = await (await fetch(`${server.url}/sw.js`)).text();
        return reply.setHeader("content-type", "text/javascript").end(`${script}\n// release ${release}`);
      }
      const { method, headers } = asked;
      asked.pipe(
        request(server.url + asked.url, { method, headers }, (real) =>
          real.pipe(reply.writeHead(real.statusCode!, real.headers)),
        ),
      );
    });
    await once(proxy.listen(0, "127.0.0.1").unref(), "listening");
    proxy.on("upgrade", (_, socket) => socket.destroy());
    await openAs(page, { ...fleet.admin, url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` }, "/ledger");
    await installed(page);

    release++;
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await Promise.all([page.waitForEvent("load"), page.getByRole("button", { name: "Reload" }).click()]);

    await expect(page.getByRole("heading", { name: "Ledger" })).toBeVisible();
    expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
    proxy.close();
  });
});

test("a driver can read their ledger offline without ever having opened it", async ({ page, fleet }) => {
  await fleet.spend(42_00, {
    accountId: (await fleet.float()).id,
    driverMemberId: fleet.driver.id,
    occurredAt: "2026-03-02T12:00:00Z",
  });
  const fetched = page.waitForResponse(/\/api\/v1\/ledger$/);
  await openAs(page, await fleet.join("driver", fleet.driver.id), "/more");
  await (await fetched).finished();
  await page.route("**/api/v1/**", (route) => route.abort());
  await page.getByRole("tab", { name: "Ledger" }).click();
  await expect(page.getByRole("button", { name: /Fuel.*−42\.00/ })).toBeVisible();
});
