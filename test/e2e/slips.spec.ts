import type { Locator, Page } from "@playwright/test";
import { box, button, choose, expectButtons, fillIn, tab } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

/** A double click whose second half comes only once the first has put `next` under the pointer. */
async function doubleClick(page: Page, first: Locator, next: Locator) {
  const { x, y, width, height } = (await first.boundingBox())!;
  await page.mouse.click(x + width * 0.8, y + height / 2);
  await expect(next).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test("the second half of a double click presses nothing that the first half brought up", async ({ page, fleet }) => {
  const { id } = await fleet.order(5_000_00);
  await openAs(page, fleet.admin, `/orders/${id}`);
  await button(page, "Add entry").click();
  await fillIn(page, { Amount: "80" });
  await doubleClick(page, button(page, "Account: Cash"), page.getByRole("dialog"));
  await button(page.getByRole("dialog"), "Close").click();

  await doubleClick(page, button(page, "Save expense"), button(page, "Start loading"));
  await expectButtons(page, "Expenses 80.00");
  // Changes are sent in the order that they were made, so a stray one would reach the server before this entry.
  await button(page, "Add entry").click();
  await fillIn(page, { Amount: "20" });
  await button(page, "Save expense").click();
  await expect.poll(() => fleet.balanceOf(fleet.cash)).toBe(-100_00);
  expect(await fleet.admin.orders.get({ id })).toMatchObject({ status: "accepted" });
});

test("a form that meets someone else's edit shows it, keeps what was typed, and saves both", async ({
  page,
  fleet,
}) => {
  const { id } = await fleet.spend(80_00);
  await openAs(page, fleet.admin, `/entry?id=${id}`);
  await fillIn(page, { Note: "Pump 4" });
  await fleet.admin.entries.update({ id, amountCents: 82_00 });
  await button(page, "Save expense").click();
  await expect(box(page, "Amount")).toHaveValue("82.00");
  await expect(page.getByText("Someone changed this")).toBeVisible();
  await button(page, "Save expense").click();
  await expect.poll(() => fleet.admin.entries.get({ id })).toMatchObject({ amountCents: 82_00, note: "Pump 4" });

  const cash = { id: fleet.cash.id };
  await page.goto(`/account-form?id=${cash.id}`);
  await fillIn(page, { "Opening balance": "500" });
  await fleet.admin.accounts.update({ ...cash, name: "Till" });
  await button(page, "Save").click();
  await expect(box(page, "Name")).toHaveValue("Till");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect.poll(() => fleet.admin.accounts.get(cash)).toMatchObject({ name: "Till", openingBalanceCents: 500_00 });
});

test("a form keeps what was typed when someone closes its month or deletes its record", async ({ page, fleet }) => {
  const refetched = (path: string) => page.waitForResponse((response) => response.url().includes(`/api/v1${path}`));
  const { id } = await fleet.spend(80_00, { occurredAt: "2026-03-10T12:00:00Z" });
  await openAs(page, fleet.admin, `/entry?id=${id}`);
  await fillIn(page, { Note: "Pump 4" });

  await Promise.all([refetched("/closed-months"), fleet.admin.closedMonths.close({ month: "2026-03" })]);
  await button(page, "Save expense").click();
  await expect(page.getByText(/month is closed/).first()).toBeVisible();
  await expect(box(page, "Note")).toHaveValue("Pump 4");

  await Promise.all([refetched("/closed-months"), fleet.admin.closedMonths.reopen({ month: "2026-03" })]);
  await Promise.all([refetched(`/entries/${id}`), fleet.admin.entries.remove({ id })]);
  await button(page, "Save expense").click();
  await expect(page.getByText("Someone may have deleted it")).toBeVisible();
  await expect(box(page, "Note")).toHaveValue("Pump 4");
});

test("an adjustment's form keeps what was typed when someone deletes its order", async ({ page, fleet }) => {
  const { id } = await fleet.order(5_000_00);
  await openAs(page, fleet.admin, `/adjustment-form?orderId=${id}`);
  await fillIn(page, { Amount: "12.50" });

  const gone = page.waitForResponse(
    (response) => response.url().endsWith(`/orders/${id}`) && response.status() === 404,
  );
  await Promise.all([gone, fleet.admin.orders.remove({ id })]);
  await button(page, "Save adjustment").click();
  await expect(page.getByText("Someone may have deleted it")).toBeVisible();
  await expect(box(page, "Amount")).toHaveValue("12.50");
});

test("Tab goes through a list in the order on screen, after a new row has come in at its top", async ({
  page,
  fleet,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const row = (amount: string) => page.getByRole("button", { name: new RegExp(`^Fuel.*${amount}`) });
  for (const cents of [11_00, 22_00]) await fleet.spend(cents, { occurredAt: new Date().toISOString() });
  await openAs(page, fleet.admin, "/ledger");
  await expect(row("22.00")).toBeVisible();
  await fleet.spend(33_00, { occurredAt: new Date().toISOString() });
  await row("33.00").focus();
  for (const amount of ["22.00", "11.00"]) {
    await page.keyboard.press("Tab");
    await expect(row(amount)).toBeFocused();
  }
});

test("after one of its rows has been opened, a list is where it was left and fits the window", async ({
  page,
  fleet,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const row = (amount: string) => page.getByRole("button", { name: new RegExp(`^Fuel.*−${amount}`) });
  for (let units = 1; units <= 40; units += 1) await fleet.spend(units * 100, { occurredAt: new Date().toISOString() });
  await openAs(page, fleet.admin, "/ledger");
  await row("40.00").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row("1.00")).toBeInViewport({ timeout: 500 });
  }).toPass();

  await row("5.00").click();
  await expect(box(page, "Amount")).toHaveValue("5.00");
  await button(page, "Close").click();
  await expect(row("5.00")).toBeInViewport();

  await row("5.00").click();
  await page.setViewportSize({ width: 320, height: 844 });
  await button(page, "Close").click();
  await expect(row("5.00")).toBeInViewport({ ratio: 1 });
});

test("a truck brings its driver, and the driver's cash has a line for every change", async ({ page, fleet }) => {
  const float = await fleet.float(1_000_00);
  const back = { fromAccountId: float.id, toAccountId: fleet.cash.id, occurredAt: new Date().toISOString() };
  await fleet.admin.transfers.create({ ...back, amountCents: 300_00 });
  await fleet.admin.members.create({ displayName: "Driver B", role: "driver" });
  await fleet.vehicle("TX 22-7710");
  await fleet.order(5_000_00);
  await openAs(page, fleet.admin, "/ledger");
  await button(page, "Quick entry").click();
  await fillIn(page, { Amount: "80" });
  await choose(page, "Account", "Float");
  await button(page, "Save expense").click();
  await expect.poll(() => fleet.balanceOf(float)).toBe(620_00);

  await tab(page, "Orders").click();
  await button(page, "New order").click();
  await button(page, "Northgate Steel").click();
  await choose(page, "Vehicle", fleet.truck.plate);
  await expectButtons(page, "Driver: Driver A");
  await button(page, "Close").click();
  await button(page, "Discard").click();

  await openAs(page, await fleet.join("driver", fleet.driver.id));
  await button(page, "Your cash 620.00").click();
  await expect(page.getByText("Balance620.00Opening balance1,000.00")).toBeVisible();
  await expect(page.getByText("−300.00")).toBeVisible();
});
