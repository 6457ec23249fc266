import type { Page } from "@playwright/test";
import { noonOf } from "../../apps/api/test/support/test-fleet";
import { button } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

async function pick(page: Page, control: string | RegExp, choice: string) {
  await button(page, control).click();
  await page.getByRole("radio", { name: choice }).click();
}

test("a day's total is whole, wherever a page ends", async ({ page, fleet }) => {
  await fleet.receive(3600_00, { occurredAt: noonOf("2024-06-09") });
  await fleet.spend(400_00, { occurredAt: noonOf("2024-06-09") });
  await Promise.all(Array.from({ length: 55 }, () => fleet.spend(10_00, { occurredAt: noonOf("2024-06-08") })));
  await fleet.spend(25_00, { occurredAt: "2024-06-08T01:00:00Z", refund: true });
  await fleet.spend(7_00, { occurredAt: noonOf("2024-06-07") });

  await openAs(page, fleet.admin, "/ledger");
  await expect(page.getByTestId("day-2024-06-09")).toHaveText("Sun, Jun 9, 2024+3,600.00−400.00");
  await expect(page.getByTestId("day-2024-06-08")).toHaveText("Sat, Jun 8, 2024−525.00");

  await page.getByTestId("day-2024-06-08").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByTestId("day-2024-06-07")).toHaveText("Fri, Jun 7, 2024−7.00", { timeout: 500 });
  }).toPass();
  await expect(button(page, /Refund/)).toContainText("+25.00");
});

test("filters and their total survive Reload", async ({ page, fleet }) => {
  const { spend, category, truck } = fleet;
  await spend(600_00, { vehicleId: truck.id, note: "Diesel at Waco" });
  await spend(50_00, { vehicleId: truck.id, note: "Diesel at Tulsa" });
  await spend(9_00, { note: "Diesel at Waco" });
  await spend(300_00, { vehicleId: truck.id, categoryId: category.tolls });

  await openAs(page, fleet.admin, "/ledger");
  await pick(page, "Category", "Fuel");
  await pick(page, "Vehicle", "TX 48-2201");
  await expect(page.getByText("650.00", { exact: true })).toBeVisible();
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("waco");
  await expect(page).toHaveURL(/q=waco/);

  await page.reload();
  await expect(button(page, "Category: Fuel")).toBeVisible();
  await expect(button(page, "Vehicle: TX 48-2201")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("waco");
  await expect(button(page, /Diesel/)).toHaveText([/−600\.00/]);
  await expect(page.getByText("600.00", { exact: true })).toBeVisible();

  await page.goto("/entries?costColumn=fuel&hasVehicle=false");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Fuel costs");
  await expect(page.getByText("9.00", { exact: true })).toBeVisible();
  await button(page, "Remove filter: No vehicle").click();
  await expect(page.getByText("659.00", { exact: true })).toBeVisible();
});

test("at the desk, many entries are recategorized with the mouse and relinked with the keys", async ({
  page,
  fleet,
}) => {
  const order = await fleet.order(5000_00, { orderNo: "W1" });
  for (const day of [1, 2, 3, 4, 5]) await fleet.spend(day * 100_00, { occurredAt: noonOf(`2024-06-0${day}`) });
  const amountsOf = async (filter: object) =>
    (await fleet.admin.entries.list(filter)).items.map((entry) => entry.amountCents);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, fleet.admin, "/ledger");

  await page.getByRole("checkbox", { name: "Select Fuel 400.00" }).click();
  await page.getByRole("checkbox", { name: "Select Fuel 200.00" }).click({ modifiers: ["Shift"] });
  await expect(page.getByRole("status").filter({ hasText: "selected" })).toHaveText("3 selected−900.00");
  await button(page, "Change").click();
  await pick(page, /^Category/, "Tolls");
  await button(page, "Apply").click();
  await expect(page.getByRole("row", { name: /Tolls/ })).toHaveCount(3);
  expect(await amountsOf({ categoryId: fleet.category.tolls })).toEqual([400_00, 300_00, 200_00]);

  await button(page, "Select all").focus();
  for (const key of ["Tab", "ArrowDown", "Space", "Shift+ArrowDown", "Shift+ArrowDown", "Shift+ArrowUp"])
    await page.keyboard.press(key);
  await expect(page.getByText("2 selected")).toBeVisible();
  await button(page, "Change").press("Enter");
  await pick(page, /^Order:/, "W1");
  await button(page, "Apply").click();
  await expect(page.getByRole("row", { name: /TX 48-2201 Driver A W1/ })).toHaveCount(2);
  expect(await amountsOf({ orderId: order.id })).toEqual([500_00, 400_00]);
});

test("a driver sees their own lines, and nothing to select", async ({ page, fleet }) => {
  const float = await fleet.float();
  const driver = await fleet.join("driver", fleet.driver.id);
  const occurredAt = noonOf("2024-06-09");
  await fleet.admin.transfers.create({
    fromAccountId: fleet.cash.id,
    toAccountId: float.id,
    amountCents: 500_00,
    occurredAt,
  });
  await driver.entries.create(fleet.entry(80_00, { accountId: float.id, occurredAt }));
  await fleet.spend(999_00, { occurredAt });

  await openAs(page, driver, "/ledger");
  await expect(page.getByTestId("day-2024-06-09")).toContainText("−80.00");
  await expect(page.getByText("Fleet account → Float")).toBeVisible();
  await expect(button(page, /^Fuel/)).toHaveCount(1);
  await expect(button(page, /Transfer|More actions/)).toHaveCount(0);
});
