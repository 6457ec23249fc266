import { expect, openAs, test } from "./support/fixtures";

test("approved sick leave is counted, and a request that overlaps it is refused", async ({ page, browser, fleet }) => {
  const ask = async (start: string, end: string) => {
    await page.getByRole("button", { name: "Request leave" }).click();
    await page.getByRole("radio", { name: "Sick leave" }).click();
    await page.getByRole("textbox", { name: "First day" }).fill(start);
    await expect(page.getByText("1 day", { exact: true }).last()).toBeVisible();
    await page.getByRole("textbox", { name: "Last day" }).fill(end);
    await page.getByRole("button", { name: "Send request" }).click();
  };
  await openAs(page, await fleet.join("driver", fleet.driver.id), "/leave?month=2026-06");
  await ask("2026-06-03", "2026-06-05");
  await expect(page.getByText("Pending")).toBeVisible();
  await expect(page.getByRole("button", { name: "Approve" })).toHaveCount(0);

  const office = await browser.newPage();
  await openAs(office, fleet.admin, "/leave?month=2026-06");
  await office.getByRole("button", { name: "Approve" }).click();
  await expect(office.getByRole("row", { name: /^Driver A/ })).toHaveText(/Driver A\s*0\s*3/);
  await office.close();

  await expect(page.getByRole("img", { name: /Sick leave/ })).toHaveCount(3);
  await ask("2026-06-05", "2026-06-06");
  await expect(page.getByText(/overlap/)).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Last day" })).toHaveValue(/06.06/);
});
