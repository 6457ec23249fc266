import { readFile } from "node:fs/promises";
import { noonOf } from "../../apps/api/test/support/test-fleet";
import { box, button } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const march = "from=2026-03-01&to=2026-03-31";
const day = "2026-03-10";
const occurredAt = noonOf(day);

test("an advance opens the driver's account, counts on the order, and can be corrected", async ({ page, fleet }) => {
  const bank = await fleet.account("Bank", { openingBalanceCents: 10_000_000 });
  const order = await fleet.order(500_000);
  const pettyCash = async () => (await fleet.admin.orders.get({ id: order.id })).pettyCash;
  await openAs(page, fleet.admin, `/transfer-form?orderId=${order.id}&driverMemberId=${fleet.driver.id}`);

  await expect(button(page, `Order: ${order.orderNo}`)).toBeVisible();
  await box(page, "Amount").fill("3000");
  await button(page, "Open one").click();
  await expect(button(page, "To: Driver A petty cash")).toBeVisible();
  await button(page, "Save advance").click();
  await expect.poll(pettyCash).toEqual({ balanceCents: 300_000, current: false });
  expect(await fleet.admin.ledger.totals({})).toEqual({ incomeCents: 0, expenseCents: 0, transferCents: 300_000 });

  await page.goto("/accounts");
  await button(page, /^Bank.* 97,000\.00/).click();
  await button(page, /^Transfer.*−3,000\.00.*97,000\.00/).click();
  await box(page, "Amount").fill("2500");
  await button(page, "Save transfer").click();
  await button(page, /^Transfer.*−2,500\.00.*97,500\.00/).click();
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("No entries yet")).toBeVisible();
  expect(await fleet.balanceOf(bank)).toBe(10_000_000);
});

test("a settlement books the pay and the returned cash together, prints, and can be undone", async ({
  page,
  fleet,
}) => {
  const bank = await fleet.account("Bank", { openingBalanceCents: 10_000_000 });
  const float = await fleet.float();
  const balances = () => Promise.all([bank, fleet.cash, float].map(fleet.balanceOf));
  await fleet.order(500_000, { day });
  await fleet.order(400_000, { day });
  const disputed = await fleet.order(300_000, { day });
  const earlier = await fleet.order(100_000, { day: "2026-02-27" });
  await fleet.admin.transfers.create({
    fromAccountId: bank.id,
    toAccountId: float.id,
    amountCents: 300_000,
    occurredAt,
  });
  await fleet.spend(210_000, { accountId: float.id, occurredAt });
  await openAs(page, fleet.admin, `/settlement-form?${march}`);

  await button(page, /^Driver A.*Holds 900\.00/).click();
  await expect(page.getByText(/Advances\+3,000\.00.*Spent−2,100\.00.*Held900\.00/)).toBeVisible();
  await button(page, "Select all").click();
  await page.getByRole("checkbox", { name: disputed.orderNo }).click();
  await button(page, "1 earlier trip is unsettled").click();
  await page.getByRole("checkbox", { name: earlier.orderNo }).click();
  await button(page, "Book settlement").click();
  await expect(page.getByText("This is required.")).toBeVisible();
  await box(page, "Percent of freight").fill("12.5");
  await expect(page.getByText("Pay 1,250.00 · Driver returns 900.00")).toBeVisible();
  await button(page, "Book settlement").click();

  await expect(button(page, "Pay · 12.5% of 10,000.00 freight 1,250.00")).toBeVisible();
  expect(await balances()).toEqual([9_575_000, 90_000, 0]);
  const [pdf] = await Promise.all([page.waitForEvent("download"), button(page, "Share PDF").click()]);
  expect(await readFile(await pdf.path(), "latin1")).toMatch(/^%PDF/);

  const settled = page.url();
  await page.goto(`/settlement-form?driverMemberId=${fleet.driver.id}`);
  await expect(page).toHaveURL(/from=2026-04-01/);
  await expect(box(page, "Percent of freight")).toHaveValue("12.5");
  await button(page, "1 earlier trip is unsettled").click();
  await expect(page.getByRole("checkbox")).toContainText(disputed.orderNo);

  await page.goto(settled);
  await button(page, "Undo").click();
  await button(page, "Undo settlement").click();
  await expect.poll(balances).toEqual([9_700_000, 0, 90_000]);
});

test("the fleet makes up what a driver laid out", async ({ page, fleet }) => {
  const float = await fleet.float();
  await fleet.spend(45_000, { accountId: float.id, occurredAt });
  await openAs(page, fleet.admin, `/settlement-form?driverMemberId=${fleet.driver.id}&${march}`);

  await page.getByRole("radio", { name: "Fixed" }).click();
  await box(page, "Fixed pay").fill("2000");
  await expect(page.getByText("Pay 2,000.00 · Fleet makes up 450.00")).toBeVisible();
  await page.getByRole("radio", { name: "Part" }).click();
  await box(page, "Amount").fill("400");
  await button(page, "Book settlement").click();
  await expect(button(page, "Made up by the fleet 400.00")).toBeVisible();
  expect(await Promise.all([fleet.cash, float].map(fleet.balanceOf))).toEqual([-240_000, -5_000]);
});

test("a balance check shows the difference and books it, short or over", async ({ page, fleet }) => {
  await fleet.receive(100_000, { occurredAt });
  await fleet.spend(25_000, { occurredAt: noonOf("2026-03-12") });
  await openAs(page, fleet.admin, `/accounts/${fleet.cash.id}`);
  await expect(button(page, /^Fuel.*−250\.00.*750\.00/)).toBeVisible();

  await button(page, "Check balance").click();
  await box(page, "Counted balance").fill("750");
  await expect(page.getByText("The books agree.")).toBeVisible();
  await box(page, "Counted balance").fill("720.50");
  await expect(page.getByText("29.50 less than the books say.")).toBeVisible();
  await button(page, "Book the difference").click();
  await expect(button(page, /^Other.*−29\.50.*720\.50/)).toBeVisible();

  await button(page, "Check balance").click();
  await box(page, "At the end of").fill("2026-03-11");
  await box(page, "Counted balance").fill("1010");
  await expect(page.getByText("10.00 more than the books say.")).toBeVisible();
  await button(page, "Book the difference").click();
  await expect(button(page, /^Other.*\+10\.00.*1,010\.00/)).toBeVisible();
  expect(await fleet.balanceOf(fleet.cash)).toBe(73_050);
});

test("an account may open in debt, and one in use is hidden in place of being deleted", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/accounts");
  await button(page, "New account").click();
  await box(page, "Name").fill("Fuel card");
  await box(page, "Opening balance").fill("-1200");
  await button(page, "Save").click();
  await button(page, /^Fuel card.*−1,200\.00/).click();

  const card = (await fleet.admin.accounts.list()).items.find(({ name }) => name === "Fuel card")!;
  await fleet.spend(5_000, { accountId: card.id });
  await button(page, "Edit account").click();
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await button(page, "Hide").click();
  await expect(page.getByRole("heading", { name: "Hidden" })).toBeVisible();
  await expect(button(page, /^Fuel card.*−1,250\.00/)).toBeVisible();
});
