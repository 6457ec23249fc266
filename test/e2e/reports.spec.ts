import type { Page } from "@playwright/test";
import { COST_TABLE } from "@waytally/shared";
import { readFile } from "node:fs/promises";
import { noonOf } from "../../apps/api/test/support/test-fleet";
import { button } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const march = "from=2026-03-01&to=2026-03-31";
const day = "2026-03-10";
const occurredAt = noonOf(day);
const cellsOf = (page: Page, name: RegExp) => page.getByRole("row", { name }).getByRole("cell");

async function exported(page: Page) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export").click()]);
  return (await readFile(await download.path(), "utf8")).split("\r\n");
}

test("a day's row has its income, expense and balance, and opens its entries", async ({ page, fleet }) => {
  await fleet.receive(100_000, { occurredAt });
  await fleet.spend(40_000, { occurredAt });
  await fleet.spend(75_000, { occurredAt: noonOf("2026-03-11") });
  await openAs(page, fleet.admin, "/reports?from=2026-03-01&to=2026-04-30");

  await expect(cellsOf(page, /^Mar 10/)).toHaveText([/Mar 10/, "1,000.00", "400.00", "600.00"]);
  await expect(cellsOf(page, /^Total/)).toHaveText(["Total", "1,000.00", "1,150.00", "−150.00"]);
  await button(page, "600.00").click();
  await expect(page.getByRole("button", { name: /^Fuel.*−400\.00/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Fuel.*−750\.00/ })).toHaveCount(0);

  await button(page, "Back").click();
  await page.getByRole("radio", { name: "Monthly" }).click();
  await expect(cellsOf(page, /^Mar 2026/)).toHaveText(["Mar 2026", "1,000.00", "1,150.00", "−150.00"]);
});

test("selecting no column keeps the plate, and the export has just the columns shown", async ({ page, fleet }) => {
  await fleet.order(500_000, { day });
  await fleet.order(null, { day });
  await openAs(page, fleet.admin, `/vehicle-costs?${march}`);
  const headers = page.getByRole("columnheader");
  await expect(headers).toHaveCount(10);
  await headers.last().scrollIntoViewIfNeeded();
  await expect(page.getByRole("cell", { name: "TX 48-2201" })).toBeInViewport({ ratio: 0.9 });

  await button(page, "Columns").click();
  await button(page, "Select none").click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveAccessibleName(/^Plate/);
  await button(page, "Done").click();
  await expect(headers).toHaveText(["Plate"]);

  await page.context().setOffline(true);
  await button(page, "Columns").click();
  await page.getByRole("checkbox", { name: "Order count" }).click();
  await button(page, "Done").click();
  expect(await exported(page)).toEqual(["\uFEFFPlate,Order count", "TX 48-2201,2", "Total,2"]);

  await page.context().setOffline(false);
  await expect
    .poll(() => fleet.admin.columnPrefs.get({ table: COST_TABLE }))
    .toEqual({ visibleColumns: ["plate", "orderCount"] });
  // As on another device, which has nothing stored.
  await openAs(page, fleet.admin, `/vehicle-costs?${march}`);
  await expect(headers).toHaveText(["Plate", "Order count"]);
});

test("the cost table ties to the reports, and is exported in the order shown", async ({ page, fleet }) => {
  const chinese = await fleet.vehicle("沪A12345");
  const formula = await fleet.vehicle("=1+1");
  await fleet.order(500_000, { day });
  await fleet.spend(120_000, { occurredAt, vehicleId: fleet.truck.id });
  await fleet.spend(105_050, { occurredAt, vehicleId: chinese.id, categoryId: fleet.category.tolls });
  await fleet.spend(1_000, { occurredAt, vehicleId: formula.id, categoryId: fleet.category.meals });
  await fleet.spend(30_000, { occurredAt });
  await page.setViewportSize({ width: 1280, height: 840 });
  await openAs(page, fleet.admin, `/vehicle-costs?${march}`);

  await expect(page.getByRole("button", { name: /^Expenses on no vehicle.* 300\.00/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^All expenses.* 2,560\.50/ })).toBeVisible();
  await button(page, "Profit ↓").click();
  await expect(page.getByRole("row").nth(1)).toContainText("沪A12345");
  expect((await exported(page)).slice(1)).toEqual([
    "沪A12345,0,0.00,0.00,1050.50,0.00,0.00,0.00,1050.50,-1050.50",
    "'=1+1,0,0.00,0.00,0.00,0.00,0.00,10.00,10.00,-10.00",
    "TX 48-2201,1,5000.00,1200.00,0.00,0.00,0.00,0.00,1200.00,3800.00",
    "Total,1,5000.00,1200.00,1050.50,0.00,0.00,10.00,2260.50,2739.50",
  ]);

  await cellsOf(page, /^Total/)
    .nth(3)
    .getByRole("button")
    .click();
  await expect(page).toHaveURL(/\/entries\?/);
  await expect(page.getByText("−1,200.00").first()).toBeVisible();
  await expect(page.getByText("−300.00")).toHaveCount(0);
});
