import type { Page } from "@playwright/test";
import type { TestFleet } from "../../apps/api/test/support/test-fleet";
import { box, button, fromMenu } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const threeOrders = async ({ order }: TestFleet) => [
  await order(5_000_00, { orderNo: "W1", day: "2020-03-01" }),
  await order(4_000_00, { orderNo: "W2", day: "2020-03-02" }),
  await order(3_000_00, { orderNo: "W3", day: "2020-03-03" }),
];

async function expectShares(page: Page, ...shares: string[]) {
  for (const [at, share] of shares.entries()) await expect(box(page, `Share of W${at + 1}`)).toHaveValue(share);
}

test("one payment covers several orders, and the rest is written off", async ({ page, fleet }) => {
  const bank = await fleet.account("Bank");
  await threeOrders(fleet);
  await openAs(page, fleet.admin, "/orders");
  await button(page, "Customers").click();
  await expect(button(page, "Over 90 days 12,000.00")).toBeVisible();
  await button(page, /^Northgate Steel 3 orders/).click();
  await button(page, "Record payment").click();
  await box(page, "Amount").pressSequentially("11800");
  await expectShares(page, "5000.00", "4000.00", "2800.00");
  await button(page, "Save payment").click();

  await button(page, /^W3 .* 200\.00$/).click();
  await expect(button(page, /^Freight .*\+2,800\.00/)).toBeVisible();
  await button(page, "Adjust freight").click();
  await button(page, "Write off the rest (200.00)").click();
  await button(page, "Save adjustment").click();
  await expect(page.getByText("2,800.00 after adjustments")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Unreceived 0.00")).toBeVisible();
  await expect(page.getByText("Opening balance12,000.00")).toBeVisible();
  await expect(page.getByText("Closing balance0.00")).toBeVisible();
  expect((await fleet.admin.statements.account({ id: bank.id })).items).toMatchObject([{ changeCents: 11_800_00 }]);

  const download = page.waitForEvent("download");
  await button(page, "Share PDF").click();
  expect((await download).suggestedFilename()).toMatch(/^Statement Northgate Steel .*\.pdf$/);
});

test("shares set by hand stay, and what is left is credit to use or refund", async ({ page, fleet }) => {
  const [{ customerId }] = await threeOrders(fleet);
  await openAs(page, fleet.admin, `/customers/${customerId}`);
  await button(page, "Record payment").click();
  await box(page, "Amount").fill("6000");
  await box(page, "Share of W1").fill("");
  await box(page, "Share of W3").fill("3000");
  await box(page, "Amount").fill("3500");
  await expect(page.getByText("The shares are 500.00 more than the payment.")).toBeVisible();
  await box(page, "Amount").fill("4700");
  await expect(page.getByText("700.00 is left over and becomes the customer's credit.")).toBeVisible();
  await button(page, "Save payment").click();

  await button(page, /^Payment .*W2, W3/).click();
  await expectShares(page, "", "1000.00", "3000.00");
  await box(page, "Share of W2").fill("1200");
  await button(page, "Save payment").click();
  await expect(button(page, "Unreceived 7,800.00")).toBeVisible();

  await button(page, "Refund credit").click();
  await expect(box(page, "Amount")).toHaveValue("500.00");
  await box(page, "Amount").fill("100");
  await button(page, "Save refund").click();
  await button(page, "Use credit").click();
  await expect(button(page, /^W1 .* 4,600\.00$/)).toBeVisible();
  expect(await fleet.balanceOf(fleet.cash)).toBe(4_600_00);

  await button(page, /^Refund .*\+100\.00/).click();
  await button(page, "Delete").click();
  await page.getByLabel("Delete this refund?").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Closing balance7,300.00")).toBeVisible();
});

test("a customer who was typed twice is merged and renamed", async ({ page, fleet }) => {
  await fleet.order(5_000_00);
  const { customerId } = await fleet.order(1_000_00, { customer: "Nortgate" });
  await openAs(page, fleet.admin, `/customers/${customerId}`);
  await fromMenu(page, "Merge into another");
  await page.getByRole("radio", { name: "Northgate Steel" }).click();
  await button(page, "Merge customers").click();
  await expect(button(page, "Unreceived 6,000.00")).toBeVisible();

  await fromMenu(page, "Rename customer");
  await box(page, "Name").fill("NG Steel");
  await button(page, "Save").click();
  await button(page, "Unreceived 6,000.00").click();
  await expect(button(page, "Remove filter: NG Steel")).toBeVisible();
  await expect(button(page, /Dallas → Memphis/)).toHaveCount(2);
});
