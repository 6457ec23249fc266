import { PASSWORD } from "../../apps/api/test/support/test-fleet";
import { button, fillIn } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";
import { signIn } from "./support/sign-in";

test("the last admin hands the fleet over before their account goes", async ({ page, fleet }) => {
  const heir = await fleet.join("bookkeeper");
  await fleet.spend(80_000);
  await openAs(page, fleet.admin, "/delete-account");
  await page.getByRole("radio", { name: "Hand the fleet over" }).click();
  const heirs = page.getByRole("radiogroup", { name: "New admin" }).getByRole("radio");
  await expect(heirs).toHaveText([/The bookkeeper/]);
  await heirs.click();
  await button(page, "Hand over and delete my account").click();
  await button(page, "Delete").click();

  await signIn(page, fleet.admin.identifier, PASSWORD);
  await expect(page.getByText("Those sign-in details don't match.")).toBeVisible();
  await expect(page.getByText("You've been signed out.")).toBeHidden();
  expect((await heir.me.get()).member?.role).toBe("admin");
  expect((await heir.accounts.get({ id: fleet.cash.id })).balanceCents).toBe(-80_000);
});

test("deleting the fleet offers its archive first, and takes its name", async ({ page, fleet }) => {
  const driver = await fleet.join("driver");
  await openAs(page, fleet.admin, "/delete-account");
  await page.getByRole("radio", { name: "Delete the fleet" }).click();
  const download = page.waitForEvent("download");
  await button(page, /^Download/).click();
  expect((await download).suggestedFilename()).toMatch(/^Test Haulage .*\.zip$/);

  await fillIn(page, { "Fleet name": "Test" });
  await expect(button(page, "Delete fleet and account")).toBeDisabled();
  await fillIn(page, { "Fleet name": "Test Haulage" });
  await button(page, "Delete fleet and account").click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect(fleet.admin.me.get()).rejects.toMatchObject({ status: 401 });
  expect((await driver.me.get()).fleet).toBeNull();
});

test("fleet settings are saved, and a save without a signal keeps the form", async ({ page, context, fleet }) => {
  await openAs(page, fleet.admin, "/fleet-settings");
  await page.getByRole("radio", { name: /^Both/ }).click();
  await button(page, "Time zone: UTC").click();
  await page.getByRole("searchbox").fill("beijing");
  await page.getByRole("radio", { name: "Asia/Shanghai" }).click();

  await context.setOffline(true);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("can't be reached");
  await context.setOffline(false);
  await button(page, "Try again").click();
  await expect(page.getByRole("heading", { name: "More" })).toBeVisible();
  expect(await fleet.admin.fleets.get({ id: fleet.id })).toMatchObject({
    balanceBasis: "both",
    timeZone: "Asia/Shanghai",
    currency: "USD",
  });
});

test("deactivating a driver points to the cash they hold, and can be taken back", async ({ page, fleet }) => {
  await fleet.float(200_000);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, fleet.admin, "/members");
  await button(page, /^Driver A.*2,000\.00/).click();
  await button(page, /^Deactivate For/).click();
  await expect(page.getByRole("dialog")).toContainText("Their petty cash still stands at 2,000.00.");
  await button(page, "Deactivate").click();
  await expect(page.getByRole("heading", { name: "No longer active" })).toBeVisible();
  await button(page, /^Reactivate/).click();
  await expect(button(page, "Give advance")).toBeVisible();
  expect(await fleet.admin.members.get({ id: fleet.driver.id })).toMatchObject({ active: true, version: 3 });
});

test("a chosen language holds after a reload, until the device's is chosen again", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/more");
  await button(page, /^Language/).click();
  await page.getByRole("radio", { name: "Español" }).click();
  await expect(page.getByRole("heading", { name: "Idioma" })).toBeVisible();
  await page.getByRole("radio", { name: "简体中文" }).click();
  await expect(page).toHaveTitle("语言 · Waytally");

  await page.reload();
  await page.getByRole("radio", { name: "跟随系统" }).click();
  await expect(page.getByRole("heading", { name: "Language" })).toBeVisible();
});
