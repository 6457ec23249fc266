import { expect, type Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

export async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields))
    await page.getByRole("textbox", { name, exact: true }).fill(value);
}

export async function signIn(page: Page, identifier: string, password: string) {
  await fillIn(page, { "E-mail or phone": identifier, Password: password });
  await button(page, "Sign in").click();
}

/** Checks on More that the page is signed in with this role and fleet, such as "Driver · Test Haulage". */
export async function expectSeat(page: Page, seat: string) {
  await page.getByRole("tab", { name: /More/ }).click();
  await expect(page.getByText(seat)).toBeVisible();
}
