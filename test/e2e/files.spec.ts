import { buffer } from "node:stream/consumers";
import type { Page } from "@playwright/test";
import { expect, openAs, test } from "./support/fixtures";

async function chooseFile(page: Page, name: string, content: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer: content });
}

async function pick(page: Page, option: string) {
  await page.getByRole("dialog").getByRole("radio", { name: option }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function select(page: Page, label: string, option: string) {
  await page.getByRole("button", { name: new RegExp(`^${label}:`) }).click();
  await pick(page, option);
}

test("a card's statement is guided in, known again, and undone", async ({ page, fleet }) => {
  const [card, bank] = [await fleet.account("Fuel card"), await fleet.account("Bank")];
  const lines = [
    "Extracto de tarjeta",
    "Fecha;Concepto;Matrícula;Importe;Estado",
    "01/02/2026;Gasóleo;TX482201;-1.200,50;Aceptada",
    "02/02/2026;Gasóleo;4821 KLM;-300,00;Aceptada",
    "03/02/2026;Gasóleo;TX482201;-99,00;Rechazada",
    "04/02/2026;Pago recibido;;1.000,00;Aceptada",
    "Total;;;-599,50;",
  ];
  const statement = Buffer.from(lines.join("\r\n"), "latin1");
  const next = page.getByRole("button", { name: "Next" });
  await openAs(page, fleet.admin, "/import");
  await chooseFile(page, "card.csv", statement);

  await expect(next).toBeDisabled();
  await select(page, "Text encoding", "Windows-1252");
  await next.click();
  await page.getByRole("radio", { name: "Day, month, year" }).click();
  await page.getByRole("radio", { name: "Money received" }).click();
  await select(page, "Account", "Fuel card");
  await select(page, "Expense category", "Fuel");
  await select(page, "Income category", "Freight");
  await select(page, "4821 KLM", "Add as new");
  await next.click();

  await page.getByRole("button", { name: "Leave out", exact: true }).click();
  await expect(page.getByRole("radio", { name: "Left out 2" })).toBeVisible();
  await page.getByText("Pago recibido").click();
  await pick(page, "Transfer from Bank");
  await expect(page.getByText("1,500.50")).toBeVisible();
  await page.getByRole("button", { name: "Book 3 entries" }).click();
  await expect(page.getByText("3 entries booked")).toBeVisible();
  expect([await fleet.balanceOf(card), await fleet.balanceOf(bank)]).toEqual([-50050, -100000]);
  expect((await fleet.admin.entries.list()).items[1]).toMatchObject({ day: "2026-02-01", note: "Gasóleo" });

  await page.getByRole("button", { name: "Import another file" }).click();
  await chooseFile(page, "again.csv", Buffer.from(lines.join("\n").replace(/(\d\d)\/02\/2026/g, "2026-02-$1")));
  await expect(page.getByRole("radio", { name: "Already imported 3" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Nothing new to book" })).toBeDisabled();

  await page.goto("/imports");
  await page.getByRole("button", { name: "Undo card.csv" }).click();
  await page.getByRole("button", { name: "Undo the import" }).click();
  await expect(page.getByText("Undone", { exact: true })).toBeVisible();
  expect((await fleet.admin.ledger.list()).items).toEqual([]);
});

test("the ledger is exported, and a template comes back in", async ({ page, fleet }) => {
  async function download(button: string, format: string) {
    const started = page.waitForEvent("download");
    await page.getByRole("button", { name: button }).click();
    await page.getByRole("dialog").getByRole("button", { name: format }).click();
    return buffer(await (await started).createReadStream());
  }

  await fleet.spend(123456, { note: "=Diesel" });
  await openAs(page, fleet.admin, "/export");
  expect(String(await download("Export: Ledger", "CSV"))).toContain("Expense,1234.56,Fuel,Cash,,'=Diesel");

  await page.goto("/import?kind=vehicles");
  await chooseFile(page, "vehicles.xlsx", await download("Template: Vehicles", "XLSX"));
  await page.getByRole("button", { name: "Next" }).click();
  await page.getByRole("button", { name: "Book 1 vehicle" }).click();
  await expect(page.getByText("1 vehicle booked")).toBeVisible();
  expect((await fleet.admin.vehicles.list()).items[0]).toMatchObject({ odometerKm: 182400, maintIntervalDays: 180 });
});
