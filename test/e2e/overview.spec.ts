import { dayIn, shiftDay } from "@waytally/shared";
import { noonOf, signUp } from "../../apps/api/test/support/test-fleet";
import { button } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const inMarch = { occurredAt: noonOf("2026-03-10") };

test("the pie shares out the month's expenses, highlights the largest and opens its entries", async ({
  page,
  fleet,
}) => {
  await fleet.spend(10_000, { ...inMarch, categoryId: fleet.category.loan });
  await fleet.spend(60_000, inMarch);
  await fleet.spend(30_000, { ...inMarch, categoryId: fleet.category.tolls });
  await fleet.spend(99_900, { occurredAt: noonOf("2026-04-01") });
  await openAs(page, fleet.admin, "/overview?month=2026-03");

  await expect(button(page, "Fuel 60% 600.00")).toHaveAttribute("aria-current", "true");
  await expect(button(page, "Tolls 30% 300.00")).toHaveAttribute("aria-current", "false");
  await expect(button(page, "Vehicle loan 10% 100.00")).toHaveAttribute("aria-current", "false");

  await button(page, "Fuel 60% 600.00").click();
  await expect(button(page, /^Fuel.*−600\.00/)).toBeVisible();
  await expect(button(page, /−300\.00|−999\.00/)).toHaveCount(0);
});

test("a month with a loss, an empty one and one with a truck's sale each read right", async ({ page, fleet }) => {
  const paid = await fleet.order(100_000, { day: "2026-03-01" });
  const open = await fleet.order(350_000, { day: "2026-03-02" });
  await fleet.admin.adjustments.create({
    orderId: open.id,
    reason: "deduction",
    amountCents: -50_000,
    day: "2026-03-20",
  });
  await fleet.receive(150_000, { ...inMarch, orderId: paid.id });
  await fleet.spend(650_000, inMarch);
  const sale = await fleet.admin.categories.create({ name: "Truck sale", type: "income", outsideTrading: true });
  await fleet.receive(4_000_000, { occurredAt: noonOf("2026-05-30"), categoryId: sale.id });
  await fleet.spend(20_000, { occurredAt: noonOf("2026-05-30") });
  await openAs(page, fleet.admin, "/overview?month=2026-03");

  const expectFigures = async (...names: string[]) => {
    for (const name of names) await expect(page.getByRole("button", { name, exact: true })).toBeVisible();
  };
  await expectFigures("Balance −5,000.00", "Income 1,500.00", "Expense 6,500.00", "Feb: 0.00", "Mar: −5,000.00");
  await expectFigures("Order total 4,500.00", "Received 25% 1,000.00", "Unreceived 75% 3,000.00");
  await expect(page.getByText("Adjustments −500.00")).toBeInViewport();

  await button(page, "Next month").click();
  await expectFigures("Balance 0.00", "Order total 0.00", "Received 0% 0.00", "Mar: −5,000.00", "Apr: 0.00");
  await expect(page.getByText("No expenses in this month.")).toBeVisible();

  await button(page, "Next month").click();
  await expectFigures("Balance 39,800.00", "Trading balance −200.00", "Income outside trading 40,000.00");
});

test("what needs attention is listed, and an instalment is booked with one tap", async ({ page, fleet }) => {
  const { admin, driver } = fleet;
  const today = dayIn(new Date(), "UTC");
  await fleet.order(120_000, { day: shiftDay(today, -40) });
  await fleet.order(70_000, { day: shiftDay(today, -20) });
  await admin.leave.create({ driverMemberId: driver.id, type: "sick", start: today, end: today });
  await admin.reminders.create({ title: "Renew the permit", kind: "custom", dueDate: today, offsetsDays: [7] });
  const loan = { title: "Truck loan", amountCents: 250_000, categoryId: fleet.category.loan, accountId: fleet.cash.id };
  await admin.recurring.create({ ...loan, dueDate: today, repeatMonths: 1 });
  await openAs(page, admin, `/overview?month=${today.slice(0, 7)}`);

  await expect(button(page, /^Overdue.*1,200\.00/)).toBeVisible();
  await expect(button(page, /^Who owes what.*1,900\.00/)).toBeVisible();
  await expect(button(page, /^Leave request Driver A/)).toBeVisible();
  await expect(button(page, /^Renew the permit/)).toBeVisible();
  await button(page, "4 things need attention").click();
  await expect(button(page, "Book: Truck loan")).toBeInViewport();
  await button(page, "Book: Truck loan").click();
  await expect(button(page, "Vehicle loan 100% 2,500.00")).toBeVisible();
  await expect(button(page, "Book: Truck loan")).toHaveCount(0);
});

test("a new fleet is led to its first truck", async ({ page, server }) => {
  const owner = await signUp(server.url);
  await owner.fleets.create({ name: "Fresh Haulage", timeZone: "UTC" });
  await openAs(page, owner, "/overview");
  await expect(page.getByText("0 of 3 done")).toBeVisible();
  await button(page, /^Add a truck/).click();
  await expect(page.getByRole("textbox", { name: "Plate" })).toBeVisible();

  await owner.vehicles.create({ plate: "TX 1", model: "Volvo FH", odometerKm: 0 });
  await page.goto("/overview");
  await expect(page.getByText("1 of 3 done")).toBeVisible();
});

test("a driver sees their own cash and trip, and no figure of the fleet's", async ({ page, fleet }) => {
  const float = await fleet.float(200_000);
  const order = await fleet.order(500_000);
  const driver = await fleet.join("driver", fleet.driver.id);
  await driver.entries.create(fleet.entry(30_000, { accountId: float.id }));
  await fleet.spend(77_700);
  await openAs(page, driver, "/overview");

  await expect(button(page, "Your cash 1,700.00")).toBeVisible();
  await expect(button(page, "Spent this month 300.00")).toBeVisible();
  await expect(page.getByText(/Order total|777\.00/)).toHaveCount(0);
  await button(page, "Start loading").click();
  await expect.poll(async () => (await fleet.admin.orders.get({ id: order.id })).status).toBe("loading");
  await button(page, "Book an expense").click();
  await expect(button(page, `Order: ${order.orderNo}`)).toBeVisible();
});
