import type { Page } from "@playwright/test";
import { noonOf } from "../../apps/api/test/support/test-fleet";
import { button } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";

const agree = (page: Page, name: string) => page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

test("a deleted entry is restored, and its history tells all of it", async ({ page, fleet }) => {
  const { id } = await fleet.spend(300_00);
  const bookkeeper = await fleet.join("bookkeeper");
  await bookkeeper.entries.update({
    id,
    amountCents: 320_00,
    categoryId: fleet.category.tolls,
    vehicleId: fleet.truck.id,
  });

  await openAs(page, fleet.admin, "/ledger");
  await button(page, /^Tolls/).click();
  await button(page, "Delete").click();
  await agree(page, "Delete");
  await expect(page.getByText("Nothing booked yet")).toBeVisible();

  await button(page, "More actions").click();
  await button(page, "Deleted entries").click();
  await expect(page.getByText("Deleted by Owner")).toBeVisible();
  await button(page, "Restore: Tolls 320.00").click();
  await expect(page.getByText("No deleted entries")).toBeVisible();
  expect(await fleet.balanceOf(fleet.cash)).toBe(-320_00);

  await page.goto("/history");
  await button(page, /^Entry restored/).click();
  await expect(page.getByRole("heading", { name: "Tolls · 320.00 · TX 48-2201" })).toBeVisible();
  const told = [
    "Entry restored",
    "Entry deleted",
    "The bookkeeper",
    "Amount: 300.00 → 320.00",
    "Category: Fuel → Tolls",
    "Vehicle: none → TX 48-2201",
  ];
  for (const text of told) await expect(page.getByText(text).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText("→").filter({ visible: true })).toHaveCount(3);
});

test("a closed month refuses an entry until it is reopened", async ({ page, fleet }) => {
  await fleet.receive(1000_00, { occurredAt: noonOf("2024-03-10") });
  const locked = await fleet.spend(400_00, { occurredAt: noonOf("2024-03-11") });
  const later = await fleet.spend(55_00, { occurredAt: noonOf("2024-04-02") });

  await openAs(page, fleet.admin, "/closed-months");
  await button(page, "Close month: March 2024").click();
  await expect(page.getByRole("dialog")).toContainText("income stays at 1,000.00 and its expense at 400.00");
  await agree(page, "Close month");
  await expect(page.getByText("Closed by Owner")).toBeVisible();

  await page.goto(`/entry?id=${locked.id}`);
  await expect(page.getByText("March 2024 is closed.")).toBeVisible();
  await expect(button(page, /^Save|^Delete/)).toHaveCount(0);
  const backdate = () => fleet.admin.entries.update({ id: later.id, occurredAt: noonOf("2024-03-31") });
  await expect(backdate()).rejects.toMatchObject({ code: "month_closed" });

  await openAs(page, await fleet.join("bookkeeper"), "/closed-months");
  await expect(page.getByText("Closed by Owner")).toBeVisible();
  await expect(button(page, /^Reopen|^Close month/)).toHaveCount(0);

  await openAs(page, fleet.admin, "/closed-months");
  await button(page, "Reopen: March 2024").click();
  await agree(page, "Reopen");
  await expect(button(page, "Close month: March 2024")).toBeVisible();
  await backdate();
  await expect(button(page, "Expense 455.00")).toBeVisible();
  await button(page, "History").click();
  await expect(button(page, /^Month reopened Owner.*March 2024/)).toBeVisible();
});

test("a recurring expense is booked with one tap, today if its month is closed, or skipped", async ({
  page,
  fleet,
}) => {
  await fleet.admin.closedMonths.close({ month: "2024-02" });
  await openAs(page, fleet.admin, "/recurring");
  await button(page, "New recurring expense").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Truck loan");
  await page.getByRole("textbox", { name: "Amount" }).fill("2500");
  await page.getByRole("textbox", { name: "Next due" }).fill("2024-01-31");
  await page.getByRole("textbox", { name: "Last instalment" }).fill("2023-03-31");
  await button(page, "Save").click();
  await expect(page.getByText("The end can't be before the start.")).toBeVisible();
  await page.getByRole("textbox", { name: "Last instalment" }).fill("2024-03-31");
  await button(page, "Save").click();

  await button(page, "Book: Truck loan").click();
  await expect(page.getByText("Due Feb 29, 2024 · February 2024 is closed")).toBeVisible();
  await button(page, "Book today: Truck loan").click();
  await expect(page.getByText("Due Mar 31, 2024")).toBeVisible();
  await button(page, "More actions: Truck loan").click();
  await button(page, "Skip this instalment").click();
  await agree(page, "Skip");
  await expect(page.getByRole("heading", { name: "Ended" })).toBeVisible();

  const [late, onTime, ...others] = (await fleet.admin.entries.list()).items;
  const instalment = { amountCents: 2500_00, categoryId: fleet.category.loan, note: "Truck loan" };
  expect([late, onTime, others]).toMatchObject([instalment, { ...instalment, day: "2024-01-31" }, []]);
  expect(late!.day > "2024-03-31").toBe(true);
});

test("a category in use is hidden where deleting it is refused", async ({ page, fleet }) => {
  await fleet.spend(18_00, { categoryId: fleet.category.meals });
  await openAs(page, fleet.admin, "/categories");
  await button(page, /^Meals/).click();
  await button(page, "Delete").click();
  await agree(page, "Delete");
  await agree(page, "Hide it");
  await expect(button(page, /^Meals/)).toContainText("Hidden");

  await page.goto("/ledger");
  await expect(button(page, /^Meals/)).toContainText("−18.00");
  await button(page, "Quick entry").click();
  await expect(page.getByRole("radio", { name: "Tolls" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Meals" })).toHaveCount(0);
});

test.describe("in Spanish", () => {
  test.use({ locale: "es-MX" });

  test("a translated name is not saved as a new name", async ({ page, fleet }) => {
    const id = fleet.category.tolls;
    await openAs(page, fleet.admin, "/categories");
    await button(page, /^Peajes/).click();
    await expect(page.getByRole("textbox", { name: "Nombre" })).toHaveValue("Peajes");
    await page.getByRole("radio", { name: "Auto" }).click();
    await button(page, "Guardar").click();
    await expect(page.getByRole("heading", { name: "Categorías" })).toBeVisible();
    expect(await fleet.admin.categories.get({ id })).toMatchObject({ name: "Tolls", icon: "parking" });
  });
});
