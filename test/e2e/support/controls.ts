import type { Page } from "@playwright/test";
import { button } from "./sign-in";

export const box = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

export async function fromMenu(page: Page, name: string) {
  await button(page, "More actions").click();
  await button(page, name).click();
}
