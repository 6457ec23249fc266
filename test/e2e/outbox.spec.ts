import type { Page } from "@playwright/test";
import type { TestFleet } from "../../apps/api/test/support/test-fleet";
import { box } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";
import { amountOf, tapKeys } from "./support/quick-entry";

async function saveExpense(page: Page, digits: string) {
  await tapKeys(page, digits);
  await page.getByRole("button", { name: "Save expense" }).click();
  await expect(amountOf(page)).toBeHidden();
}

const amountsIn = (fleet: TestFleet) => async () =>
  (await fleet.admin.entries.list()).items.map((entry) => entry.amountCents).sort();

test("two tabs lose nothing of each other's, and either sends for both", async ({ page, context, fleet }) => {
  await openAs(page, fleet.admin, "/entry");
  const other = await context.newPage();
  await other.goto("/entry");
  await Promise.all([page, other].map((tab) => amountOf(tab).waitFor()));

  await context.setOffline(true);
  await Promise.all([saveExpense(page, "11"), saveExpense(other, "22")]);
  await other.close();
  await context.setOffline(false);

  await expect.poll(amountsIn(fleet)).toEqual([1100, 2200]);
});

test("an entry whose replies are lost is edited and still booked once", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/entry");
  await page.route("**/api/v1/entries", (route) => route.fetch().then(() => route.abort()));
  await saveExpense(page, "11");
  await expect.poll(amountsIn(fleet)).toEqual([1100]);

  await page.goto("/outbox");
  await page.getByRole("button", { name: /^Fuel/ }).click();
  await saveExpense(page, "12");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();

  await expect(page.getByText("Everything has been sent")).toBeVisible();
  expect(await amountsIn(fleet)()).toEqual([1200]);
});

test("an entry that arrives after its month has closed is dated into the open one with a tap", async ({
  page,
  context,
  fleet,
}) => {
  await fleet.float();
  await openAs(page, await fleet.join("driver", fleet.driver.id), "/entry");
  await page.getByRole("button", { name: /^When:/ }).click();
  await box(page, "Date").fill("3/31/2024");
  await page.getByRole("button", { name: "Done" }).click();
  await context.setOffline(true);
  await saveExpense(page, "300");
  for (const month of ["2024-03", "2024-04"]) await fleet.admin.closedMonths.close({ month });
  await context.setOffline(false);

  await page.goto("/outbox");
  await expect(page.getByText("That month is closed")).toBeVisible();
  await page.getByRole("button", { name: "Book it on May 1, 2024" }).click();

  await expect(page.getByText("Everything has been sent")).toBeVisible();
  expect((await fleet.admin.entries.list()).items).toMatchObject([{ amountCents: 30_000, day: "2024-05-01" }]);
});

test("a full device and a prompt refusal each keep the form, and queue nothing", async ({ page, fleet }) => {
  await page.clock.install();
  await openAs(page, fleet.admin, "/entry");
  await tapKeys(page, "45");
  const put = await page.evaluateHandle(() => {
    const real = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
    return real;
  });
  await page.getByRole("button", { name: "Save expense" }).click();
  await expect(page.getByText("This device couldn't store it")).toBeVisible();
  await put.evaluate((real) => void (IDBObjectStore.prototype.put = real));

  // With the clock stopped, the refusal comes within the form's second however slow the machine is.
  await page.clock.pauseAt(Date.now() + 600_000);
  const error = { code: "forbidden", message: "", details: [] };
  await page.route("**/api/v1/entries", (route) => route.fulfill({ status: 403, json: { success: false, error } }), {
    times: 1,
  });
  await page.getByRole("button", { name: "Save expense" }).click();
  await expect(page.getByText("Your role doesn't allow this")).toBeVisible();
  await page.clock.resume();

  await saveExpense(page, "6");
  await page.goto("/outbox");
  await expect(page.getByText("Everything has been sent")).toBeVisible();
  expect(await amountsIn(fleet)()).toEqual([45_600]);
});
