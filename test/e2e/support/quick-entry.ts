import type { Page } from "@playwright/test";
import sharp from "sharp";

export const amountOf = (page: Page) => page.getByRole("textbox", { name: "Amount" });

export async function tapKeys(page: Page, keys: string) {
  const keypad = page.getByRole("group", { name: "Keypad" });
  for (const name of keys) await keypad.getByRole("button", { name, exact: true }).click();
}

/** Picks pictures of these sizes through the open screen's camera button, at a phone's width. */
export async function attachPhotos(page: Page, ...sizes: [width: number, height: number][]) {
  const files = sizes.map(async ([width, height]) => ({
    name: "receipt.png",
    mimeType: "image/png",
    buffer: await sharp({ create: { width, height, channels: 3, background: "wheat" } })
      .png()
      .toBuffer(),
  }));
  await page.getByRole("button", { name: /^Add a photo/ }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (await chooser).setFiles(await Promise.all(files));
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}
