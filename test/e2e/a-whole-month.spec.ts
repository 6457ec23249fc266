import type { Page } from "@playwright/test";
import { button, choose, expectButtons, fillIn, fromMenu, radio, tab } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const march = (day: number) => `2026-03-${String(day).padStart(2, "0")}`;

/** Saves the open form, and waits for it to close. */
async function save(page: Page, label: string | RegExp = /^Save( \w+)?$/) {
  await button(page, label).click();
  await expect(button(page, label)).toBeHidden();
}

async function fromMore(page: Page, row: string) {
  await tab(page, "More").click();
  await button(page, row).click();
}

async function openOrder(page: Page, orderNo: string) {
  await tab(page, "Orders").click();
  await button(page, new RegExp(`^${orderNo} `)).click();
  await expect(page.getByRole("heading", { name: orderNo })).toHaveCount(2);
}

/** Fills in Quick entry, which is open, and saves it. */
async function book(page: Page, day: number, category: string, amount: string, account: string) {
  await radio(page, category).click();
  await fillIn(page, { Amount: amount });
  await choose(page, "Account", account);
  await button(page, /^When:/).click();
  await fillIn(page, { Date: march(day) });
  await button(page, "Done").click();
  await save(page);
}

test.use({ viewport: { width: 1280, height: 900 } });

test("a month of advances, refunds, a write-off and a truck's sale comes out right", async ({ page, fleet }) => {
  test.slow();
  await fleet.vehicle("TX 22-7710");
  await openAs(page, fleet.admin, "/accounts");

  await test.step("open the accounts", async () => {
    await button(page, "New account").click();
    await fillIn(page, { Name: "Bank", "Opening balance": "100000" });
    await save(page);
    await button(page, "New account").click();
    await fillIn(page, { Name: "Float" });
    await radio(page, "Petty cash").click();
    await choose(page, "Authorized driver", "Driver A");
    await save(page);
  });

  await test.step("enter four orders, and cancel the last", async () => {
    await tab(page, "Orders").click();
    for (const [orderNo, freight] of Object.entries({ W1: "5000", W2: "4000", W3: "3000", W4: "6000" })) {
      await button(page, "New order").click();
      await fillIn(page, { Customer: "Northgate Steel", "Stop 1": "Dallas", "Stop 2": "Memphis" });
      await fillIn(page, { Freight: freight, Date: march(1), "Waybill number": orderNo });
      await choose(page, "Vehicle", fleet.truck.plate);
      await save(page);
    }
    await openOrder(page, "W4");
    await fromMenu(page, "Cancel order");
    await button(page.getByLabel("Cancel order W4?"), "Cancel order").click();
    await expectButtons(page, /^W4 .*Cancelled/);
  });

  await test.step("the driver spends an advance, and gets some back on the fuel", async () => {
    await openOrder(page, "W1");
    await button(page, "Give advance").click();
    await fillIn(page, { Amount: "3000", Date: march(1) });
    await expectButtons(page, "From: Bank", "To: Float");
    await save(page);
    await button(page, "Add entry").click();
    await book(page, 2, "Fuel", "1800", "Float");
    await button(page, "Add entry").click();
    await book(page, 2, "Tolls", "400", "Float");
    await expectButtons(page, "Petty cash 800.00", "Received 0.00");
    await button(page, "Add entry").click();
    await page.getByRole("checkbox", { name: "Refund" }).click();
    await book(page, 12, "Fuel", "100", "Float");
  });

  await test.step("the customer pays three orders at once, 200 short", async () => {
    await button(page, "Northgate Steel Customer").click();
    await expectButtons(page, "Share PDF");
    await button(page, "Record payment").click();
    await fillIn(page, { Amount: "11800", Date: march(20) });
    await save(page);
    await openOrder(page, "W3");
    await button(page, "Adjust freight").click();
    await button(page, "Write off the rest (200.00)").click();
    await fillIn(page, { Date: march(20) });
    await save(page);
  });

  await test.step("an overcharge is refunded", async () => {
    await openOrder(page, "W2");
    await button(page, "Adjust freight").click();
    await fillIn(page, { Amount: "300", Date: march(22) });
    await save(page);
    await button(page, "Refund customer").click();
    // The last entry was on the driver's cash, where a customer's money has no business.
    await expectButtons(page, "Account: Bank");
    await book(page, 22, "Freight", "300", "Bank");
  });

  await test.step("the truck's loan is paid", async () => {
    await button(page, "Quick entry").click();
    await choose(page, "Vehicle", fleet.truck.plate);
    await book(page, 10, "Vehicle loan", "2500", "Bank");
  });

  await test.step("the driver is paid, and returns the rest of the advance", async () => {
    await page.goto(`/settlement-form?from=${march(1)}&to=${march(31)}`);
    await button(page, /^Driver A.*Holds 900\.00/).click();
    await button(page, "Select all").click();
    await radio(page, "Fixed").click();
    await fillIn(page, { "Fixed pay": "2000", "Booked on": march(28) });
    await save(page, "Book settlement");
    await expectButtons(page, "Handed back 900.00");
  });

  await test.step("the other truck is sold", async () => {
    await fromMore(page, "Categories");
    await button(page, "Add an income category").click();
    await fillIn(page, { Name: "Truck sale" });
    await page.getByRole("switch", { name: "Outside trading" }).click();
    await save(page);
    await button(page, "Quick entry").click();
    await radio(page, "Income").click();
    await choose(page, "Vehicle", "TX 22-7710");
    await book(page, 30, "Truck sale", "40000", "Bank");
  });

  await fromMore(page, "Accounts");
  await expectButtons(page, "Bank 144,000.00", "Cash 900.00", /^Float .* 0\.00$/);

  await fromMore(page, "Customers");
  await expect(page.getByText("Nobody owes you anything")).toBeVisible();

  await openOrder(page, "W1");
  await expectButtons(page, "Received 5,000.00", "Expenses 2,100.00", "Received balance 2,900.00");

  await page.goto("/overview?month=2026-03");
  await expectButtons(page, "Order total 12,000.00", "Received 100% 11,500.00", "Unreceived 0% 0.00");
  await expect(page.getByText("Adjustments −500.00")).toBeVisible();
  await expectButtons(page, "Income 51,500.00", "Income outside trading 40,000.00", "Expense 6,600.00");
  await expectButtons(page, "Vehicle loan 38% 2,500.00", "Wages 30% 2,000.00", "Fuel 26% 1,700.00", "Tolls 6% 400.00");

  await button(page, "Vehicle costs").click();
  const truck = "TX 48-2201 3 11,500.00 1,700.00 400.00 2,500.00 0.00 2,000.00 6,600.00 4,900.00";
  await expect(page.getByRole("row", { name: truck })).toBeVisible();
});
