import type { Page } from "@playwright/test";
import { newAddress, PASSWORD } from "../../apps/api/test/support/test-fleet";
import { box, button, expectButtons, fillIn, radio, tab } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";
import { tapKeys } from "./support/quick-entry";

async function readFigures(page: Page) {
  await tab(page, "Orders").click();
  const card = button(page, /Dallas → Memphis/);
  await expect(card).toContainText("TX 48-2201Marcus Bell · Northgate SteelFreight5,000.00Received balance2,187.60");
  await card.click();
  await expectButtons(page, "Received 3,000.00", "Expenses 812.40", "Received balance 2,187.60");
  await expect(page.getByText("Received3,000.00Unreceived2,000.00Expenses812.40")).toBeVisible();
  await button(page, "Back").click();

  await tab(page, "Ledger").click();
  await expectButtons(page, /^Fuel .*TX 48-2201.*−812\.40/, /^Freight .*TX 48-2201.*\+3,000\.00/);

  await tab(page, "Overview").click();
  await expectButtons(page, "Income 3,000.00", "Expense 812.40", "Balance 2,187.60", /^Order total.* 5,000\.00/);
  await expectButtons(page, /^Received 60%.* 3,000\.00/, /^Unreceived 40%.* 2,000\.00/, /^Fuel 100%.* 812\.40/);
}

test("a new owner goes from sign-up to the month's figures, which outlast a restart", async ({ page, server }) => {
  // Mid-month, so that a run at the turn of a month finds everything in one overview.
  await page.clock.install({ time: "2026-06-15T12:00:00Z" });
  await page.goto("/");
  await button(page, "Sign up").click();
  await fillIn(page, { "Your name": "Dana Ortiz", "E-mail or phone": newAddress(), Password: PASSWORD });
  await button(page, "Create account").click();
  await fillIn(page, { "Fleet name": "Ridge Haulage" });
  await button(page, "Create fleet").click();

  await button(page, "New order").click();
  await fillIn(page, { Customer: "Northgate Steel", Freight: "5000", "Stop 1": "Dallas", "Stop 2": "Memphis" });
  await button(page, /^Vehicle:/).click();
  await button(page, "Add a truck").click();
  await fillIn(page, { Plate: "TX 48-2201", Odometer: "120000" });
  await button(page, "Save").click();
  await expect(button(page, "Vehicle: TX 48-2201")).toBeVisible();
  await button(page, /^Driver:/).click();
  await button(page, "Add driver").click();
  await fillIn(page, { Name: "Marcus Bell" });
  await button(page, "Save").click();
  await expect(button(page, "Driver: Marcus Bell")).toBeVisible();
  await button(page, "Save order").click();

  await button(page, "Add entry").click();
  await expect(radio(page, "Fuel")).toBeChecked();
  await tapKeys(page, "812.4");
  await button(page, "Save expense").click();

  await button(page, "Record payment").click();
  await expect(box(page, "Amount")).toHaveValue(/^5,?000/);
  await tapKeys(page, "3000");
  await button(page, "Save income").click();
  await button(page, "Back").click();

  await readFigures(page);

  await server.restart();
  // With nothing but the token left on the device, every figure has to come from the restarted server.
  await openAs(page, { url: server.url, token: await page.evaluate(() => localStorage.getItem("waytally.token")!) });
  await readFigures(page);
});
