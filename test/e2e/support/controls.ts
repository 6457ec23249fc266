import { expect, type Locator, type Page } from "@playwright/test";

/** A string is the whole name. */
type Name = string | RegExp;
type Within = Page | Locator;

export const button = (within: Within, name: Name) => within.getByRole("button", { name, exact: true });
export const box = (within: Within, name: Name) => within.getByRole("textbox", { name, exact: true });
export const radio = (within: Within, name: Name) => within.getByRole("radio", { name, exact: true });
/** A tab's name may go on with its badge. */
export const tab = (page: Page, name: string) => page.getByRole("tab", { name });

export async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) await box(page, name).fill(value);
}

/** Opens the picker that has this label, and takes the option whose name holds this text. */
export async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole("dialog").getByRole("radio", { name: option }).click();
}

export async function fromMenu(page: Page, name: string) {
  await button(page, "More actions").click();
  await button(page, name).click();
}

/** A total is a button that is named by its label and figure. */
export async function expectButtons(page: Page, ...names: Name[]) {
  for (const name of names) await expect(button(page, name)).toBeVisible();
}
