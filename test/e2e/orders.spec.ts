import type { Page } from "@playwright/test";
import { box, button, fromMenu, radio } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const card = (page: Page) => button(page, /Dallas → Memphis/);

/** Enters an order from Dallas to Memphis and an expense on it, and returns to the list. */
async function enterTrip(page: Page, freight: string, expense: string) {
  await expect(page.getByText("No orders yet — create your first")).toBeVisible();
  await button(page, "New order").click();
  await box(page, "Customer").fill("Northgate Steel");
  await box(page, "Freight").fill(freight);
  await box(page, "Stop 1").fill("Dallas");
  await box(page, "Stop 2").fill("Memphis");
  await button(page, "Save order").click();
  await button(page, "Add entry").click();
  await page.getByRole("textbox", { name: "Amount" }).fill(expense);
  await button(page, "Save expense").click();
  await button(page, "Back").click();
}

test("the cards and the total follow the fleet's balance basis", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/orders");
  await enterTrip(page, "5000", "800");
  await expect(card(page)).toContainText("Freight5,000.00Received balance−800.00");
  await expect(page.getByText("Received balance · 1 order−800.00")).toBeVisible();

  await page.getByRole("tab", { name: "More" }).click();
  await button(page, /^Fleet settings/).click();
  await page.getByRole("radio", { name: /^Both/ }).click();
  await button(page, "Save").click();
  await page.getByRole("tab", { name: "Orders" }).click();
  await expect(card(page)).toContainText("Receivable balance4,200.00Received balance−800.00");
  await expect(page.getByText("Receivable balance · 1 order4,200.00Received balance−800.00")).toBeVisible();
});

test("an order with no freight still has a balance", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/orders");
  await enterTrip(page, "", "100");
  await expect(card(page)).toContainText("Freight—Received balance−100.00");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(page.locator("body")).not.toContainText(/NaN|undefined|null/);
});

test("a driver takes an order to completed, and only an admin steps it back", async ({ page, fleet }) => {
  const { id } = await fleet.order(5_000_00);
  await openAs(page, await fleet.join("driver", fleet.driver.id), "/orders");
  await expect(card(page)).toContainText("Freight5,000.00");
  await expect(page.getByText(/balance|received/i)).toHaveCount(0);
  await card(page).click();
  for (const step of ["Start loading", "Start trip", "Mark completed"]) await button(page, step).click();
  await expect(page.getByText(/^Completed: /)).toBeVisible();
  expect(await fleet.admin.orders.get({ id })).toMatchObject({ status: "completed", completedAt: expect.any(String) });
  await expect(button(page, /More actions|Step back/)).toHaveCount(0);

  await openAs(page, fleet.admin, `/orders/${id}`);
  await fromMenu(page, "Step back to “In transit”");
  await expect.poll(() => fleet.admin.orders.get({ id })).toMatchObject({ status: "in_transit", completedAt: null });
});

test("petty cash is the driver's current balance until the order has its own", async ({ page, fleet }) => {
  const float = await fleet.float(2_000_00);
  const { id: orderId } = await fleet.order(5_000_00);
  await openAs(page, fleet.admin, `/orders/${orderId}`);
  await expect(button(page, /^Petty cash/)).toContainText("2,000.00 (current)");

  await fleet.spend(300_00, { orderId, accountId: float.id });
  await page.reload();
  await expect(button(page, "Petty cash −300.00")).toBeVisible();
  await expect(button(page, "Driver holds now 1,700.00")).toBeVisible();
});

test("deleting an order offers to unlink its entries, and shows what deleting them would do", async ({
  page,
  fleet,
}) => {
  const { id: orderId } = await fleet.order(5_000_00);
  const fuel = await fleet.spend(800_00, { orderId });
  await openAs(page, fleet.admin, "/orders");
  await card(page).click();
  await fromMenu(page, "Delete order");
  const unlink = page.getByRole("radio", { name: "Unlink its entry" });
  await expect(unlink).toBeChecked();
  await page.getByRole("radio", { name: "Delete its entry too" }).click();
  await expect(page.getByRole("dialog")).toContainText("Cash−800.00 → 0.00+800.00");
  await unlink.click();
  await button(page, "Delete order").click();

  await expect(page.getByText("No orders yet — create your first")).toBeVisible();
  expect(await fleet.admin.entries.get({ id: fuel.id })).toMatchObject({ orderId: null });
  expect(await fleet.balanceOf(fleet.cash)).toBe(-800_00);
});

test("an edit reorders the stops and takes the entries along to another truck", async ({ page, fleet }) => {
  const { id } = await fleet.order(5_000_00);
  const fuel = await fleet.spend(800_00, { orderId: id });
  const spare = await fleet.vehicle("TX 22-7710");
  await openAs(page, fleet.admin, `/orders/${id}`);
  await fromMenu(page, "Edit order");
  await button(page, /^Vehicle:/).click();
  await page.getByRole("radio", { name: "TX 22-7710" }).click();
  await page.getByRole("switch", { name: "Move its entries to TX 22-7710" }).click();
  await button(page, "Add stop").click();
  await box(page, "Stop 3").fill("Little Rock");
  await button(page, "Add time").last().click();
  await box(page, "Arrival at stop 3").fill("2026-06-08");
  await box(page, "Arrival at stop 3, time").fill("15:00");
  await button(page, "Move stop 3 up").click();
  await button(page, "Remove stop 1").click();
  await button(page, "Save order").click();

  const problem = page.getByText("An order needs a stop to load and a stop to unload.");
  await expect(problem).toBeVisible();
  await radio(page, "Load").first().click();
  await expect(problem).toBeHidden();
  await button(page, "Save order").click();
  await expect(button(page, /^TX 22-7710 Volvo FH/)).toBeVisible();
  expect((await fleet.admin.orders.get({ id })).stops).toMatchObject([
    { place: "Little Rock", kind: "load", time: "2026-06-08T15:00:00.000Z" },
    { place: "Memphis", kind: "unload", time: null },
  ]);
  expect(await fleet.admin.entries.get({ id: fuel.id })).toMatchObject({ vehicleId: spare.id });
});

test("an edit keeps what others changed meanwhile, and asks before replacing it", async ({ page, fleet }) => {
  const { id } = await fleet.order(5_000_00);
  await openAs(page, fleet.admin, `/orders/${id}`);
  await fromMenu(page, "Edit order");
  await box(page, "Freight").fill("5200");
  await fleet.admin.orders.update({ id, note: "Gate 4" });
  await button(page, "Save order").click();
  await expect(page.getByText("Unreceived5,200.00")).toBeVisible();

  await fromMenu(page, "Edit order");
  await box(page, "Freight").fill("5300");
  await fleet.admin.orders.update({ id, freightCents: 4_000_00 });
  await button(page, "Save order").click();
  await button(page, "Save mine").click();
  await expect.poll(() => fleet.admin.orders.get({ id })).toMatchObject({ freightCents: 5_300_00, note: "Gate 4" });
});

test("at the desk, an order is copied to a new truck and driver, cancelled and reinstated", async ({ page, fleet }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await fleet.order(5_000_00);
  await openAs(page, fleet.admin, "/orders");
  await fromMenu(page, "Copy order");
  await box(page, "Freight").fill("6000");
  await box(page, "Waybill number").fill("W4");
  for (const [part, name] of [
    ["Vehicle", "TX 51-0937"],
    ["Driver", "Wei Chen"],
  ]) {
    await button(page, new RegExp(`^${part}:`)).click();
    await page.getByRole("dialog").getByRole("searchbox").fill(name);
    await page.getByRole("dialog").getByRole("button", { name: /^Add/ }).click();
    if (part === "Vehicle") await box(page, "Odometer").fill("1000");
    await button(page, "Save").click();
    await expect(button(page, `${part}: ${name}`)).toBeVisible();
  }
  await button(page, "Save order").click();
  await expect(button(page, "Unreceived 11,000.00")).toBeVisible();

  await fromMenu(page, "Cancel order");
  await page.getByLabel("Cancel order W4?").getByRole("button", { name: "Cancel order" }).click();
  await expect(button(page, /^W4 .*Cancelled/)).toBeVisible();
  await expect(button(page, "Unreceived 5,000.00")).toBeVisible();
  await page.reload();
  await button(page, "Reinstate").click();
  await expect(button(page, "Unreceived 11,000.00")).toBeVisible();
});
