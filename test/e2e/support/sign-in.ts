import { expect, type Page } from "@playwright/test";
import { button, fillIn } from "./controls";

export async function signIn(page: Page, identifier: string, password: string) {
  await fillIn(page, { "E-mail or phone": identifier, Password: password });
  await button(page, "Sign in").click();
}

/** Checks on More that the page is signed in with this role and fleet, such as "Driver · Test Haulage". */
export async function expectSeat(page: Page, seat: string) {
  await page.getByRole("tab", { name: /More/ }).click();
  await expect(page.getByText(seat)).toBeVisible();
}
