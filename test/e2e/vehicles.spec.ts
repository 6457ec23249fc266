import { expect, openAs, test } from "./support/fixtures";

test("a maintenance record of 1 March makes a truck on a 90-day plan due on 30 May", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/vehicles");
  await page.getByRole("button", { name: "New vehicle" }).click();
  await page.getByRole("textbox", { name: "Plate" }).fill("tx 482201");
  await page.getByRole("textbox", { name: "Odometer" }).fill("120000");
  await page.getByRole("textbox", { name: "Days between" }).fill("90");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/vehicle.* this plate/i)).toBeVisible();
  await page.getByRole("textbox", { name: "Plate" }).fill("TX 22-7710");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: /^TX 22-7710/ }).click();
  await page.getByRole("button", { name: "Add record" }).click();
  await page.getByRole("textbox", { name: "Date" }).fill("2026-03-01");
  await expect(page.getByText("Enter what it showed on this date.")).toBeVisible();
  await page.getByRole("textbox", { name: "Work done" }).fill("Oil and filters");
  await page.getByRole("textbox", { name: "Cost" }).fill("480.50");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("May 30, 2026").filter({ visible: true })).toBeVisible();
  expect(await fleet.balanceOf(fleet.cash)).toBe(-480_50);

  await page.goto("/reminders");
  await expect(
    page.getByRole("button", { name: /^Maintenance TX 22-7710 [\d,]+ days overdue May 30, 2026/ }),
  ).toBeVisible();
  await page.getByRole("button", { name: "New reminder" }).click();
  await page.getByRole("textbox", { name: "Due date" }).fill("2026-05-30");
  await page.getByRole("checkbox", { name: "30 days" }).click();
  await expect(page.getByText(/at 9:00 on May 23, 2026 · May 29, 2026$/)).toBeVisible();
});

test("a repeating reminder moves on from its due date, and that can be undone", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/reminders");
  await page.getByRole("button", { name: "Add a reminder" }).click();
  await page.getByRole("textbox", { name: "Due date" }).fill("2026-01-31");
  await page.getByRole("radio", { name: "By months" }).click();
  await page.getByRole("textbox", { name: "Months between" }).fill("1");
  await page.getByRole("checkbox", { name: "30 days" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Mark as done: Insurance" }).click();
  await expect(page.getByRole("button", { name: /^Insurance.*Feb 28, 2026/ })).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("button", { name: /^Insurance.*Jan 31, 2026/ })).toBeVisible();
  expect((await fleet.admin.reminders.list()).items).toMatchObject([{ offsetsDays: [7, 1], repeatMonths: 1 }]);
});

test("a driver updates their truck's odometer in two taps, and a leap is questioned", async ({ page, fleet }) => {
  await fleet.order(null);
  await fleet.vehicle("TX 99-0000");
  await openAs(page, await fleet.join("driver", fleet.driver.id), "/vehicles");
  const update = page.getByRole("button", { name: /Update the odometer/ });
  const type = async (reading: string) => {
    await update.click();
    await expect(page.getByRole("textbox", { name: "Odometer" })).toBeFocused();
    await page.keyboard.type(reading);
    await page.getByRole("button", { name: "Save" }).click();
  };
  await type("100450");
  await expect(update).toContainText("100,450 km");
  await type("1004600");
  await expect(page.getByText("Is 1,004,600 km right?")).toBeVisible();
  await page.getByRole("button", { name: "Keep editing" }).click();
  expect((await fleet.admin.vehicles.get({ id: fleet.truck.id })).odometerKm).toBe(100_450);
});
