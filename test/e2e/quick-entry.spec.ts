import sharp from "sharp";
import { noonOf } from "../../apps/api/test/support/test-fleet";
import { button, choose } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";
import { amountOf, attachPhotos, tapKeys } from "./support/quick-entry";

test("a driver starts on their running order and own account, and is asked about a wild odometer", async ({
  page,
  fleet,
}) => {
  const driver = await fleet.join("driver", fleet.driver.id);
  const [, running] = [await fleet.order(null), await fleet.order(null), await fleet.order(null)];
  await driver.orders.setStatus({ id: running.id, from: "accepted", to: "loading" });
  await openAs(page, driver, "/entry");
  await expect(page.getByText("authorize a petty-cash account")).toBeVisible();

  const float = await fleet.float();
  await tapKeys(page, "310.555");
  await expect(amountOf(page)).toHaveValue("310.55");
  await expect(page.getByRole("radio", { name: "Income" })).toBeHidden();
  await page.getByRole("button", { name: "Volume, odometer" }).click();
  await page.getByRole("textbox", { name: "Volume" }).fill("210.5");
  await page.getByRole("textbox", { name: "Odometer" }).fill("1004000");
  await page.getByRole("switch", { name: "Full tank" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save expense" }).click();
  await page
    .getByRole("dialog", { name: "Is 1,004,000 km right?" })
    .getByRole("button", { name: "Keep editing" })
    .click();
  await page.getByRole("button", { name: /^210.5 L/ }).click();
  await page.getByRole("textbox", { name: "Odometer" }).fill("100400");
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save expense" }).click();

  await expect
    .poll(async () => (await fleet.admin.entries.list()).items)
    .toMatchObject([
      {
        amountCents: 31_055,
        accountId: float.id,
        orderId: running.id,
        vehicleId: fleet.truck.id,
        volumeMl: 210_500,
        odometerKm: 100_400,
        fullTank: true,
      },
    ]);
});

test("a bookkeeper keys in twenty receipts without the mouse, and finds the account remembered", async ({
  page,
  fleet,
}) => {
  const card = await fleet.account("Fuel card");
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, await fleet.join("bookkeeper"), "/entry");
  const { keyboard } = page;
  for (const [keys, typed] of [
    ["Alt+a", "fuel"],
    ["Alt+v", "2201"],
    ["Alt+w", "3/14/2024"],
  ]) {
    await expect(amountOf(page)).toBeFocused();
    await keyboard.press(keys);
    await keyboard.type(`${typed}\n`);
  }
  await expect(amountOf(page)).toBeFocused();

  const kinds = [
    ["f", fleet.category.fuel],
    ["t", fleet.category.tolls],
    ["m", fleet.category.meals],
  ];
  const receipts = Array.from({ length: 20 }, (_, at) => ({
    whole: 101 + at,
    kind: kinds[at % 3],
    note: at % 5 ? null : `Slip ${at}`,
  }));
  for (const { whole, kind, note } of receipts) {
    await keyboard.type(`${whole}.25${kind[0]}`);
    if (note) await keyboard.press("Alt+n").then(() => keyboard.type(note));
    await keyboard.press("Shift+Enter");
  }

  await expect(page.getByRole("heading", { name: "20 entered just now" })).toBeVisible();
  await expect(page.getByText("−2,215.00")).toBeVisible();
  const shared = { accountId: card.id, vehicleId: fleet.truck.id, day: "2024-03-14" };
  await expect
    .poll(async () => (await fleet.admin.entries.list()).items.sort((a, b) => a.amountCents - b.amountCents))
    .toMatchObject(
      receipts.map(({ whole, kind, note }) => ({
        ...shared,
        amountCents: whole * 100 + 25,
        categoryId: kind[1],
        note,
      })),
    );

  await page.reload();
  await expect(page.getByRole("button", { name: "Account: Fuel card" })).toBeVisible();
  await keyboard.type("12.345\n");
  await expect(page.getByText("Use two decimals at most.")).toBeVisible();
  await keyboard.press("Backspace");
  await keyboard.press("Enter");
  await expect.poll(() => fleet.balanceOf(card)).toBe(-221_500 - 1234);
});

test.describe("on a device that writes decimals with a comma", () => {
  test.use({ locale: "de-DE" });

  test("the keypad has a comma, and a refund counts against its category", async ({ page, fleet }) => {
    await openAs(page, fleet.admin, "/entry");
    await tapKeys(page, "100,5");
    await page.getByRole("checkbox", { name: "Refund" }).click();
    await page.getByRole("button", { name: "Save refund" }).click();
    await expect.poll(() => fleet.balanceOf(fleet.cash)).toBe(10_050);
  });
});

test("photos are cut to six and to size, and an edit removes one and keeps its form while offline", async ({
  page,
  context,
  fleet,
}) => {
  await openAs(page, fleet.admin, "/entry");
  await tapKeys(page, "80");
  await attachPhotos(page, [3000, 4000], [21, 20], [22, 20], [23, 20], [24, 20], [25, 20], [26, 20]);
  await page.getByRole("button", { name: "Save expense" }).click();
  const booked = async () => (await fleet.admin.entries.list()).items[0];
  await expect.poll(async () => (await booked())?.photoPaths).toHaveLength(6);
  const { id, photoPaths } = await booked();
  const first = await fleet.admin.photos.ofEntry({ id, photoId: photoPaths[0].split("/").at(-1)! });
  expect(await sharp(first).metadata()).toMatchObject({ format: "jpeg", width: 1500, height: 2000 });

  await page.goto(`/entry?id=${id}`);
  await page.getByRole("button", { name: "Photo 1 of 6" }).click();
  await expect(page.getByRole("img", { name: "Photo 1 of 6" })).toHaveJSProperty("naturalWidth", 1500);
  await page.getByRole("button", { name: "Remove this photo" }).click();
  await button(page, "Remove").click();
  await tapKeys(page, "95");
  await choose(page, "Vehicle", fleet.truck.plate);
  await context.setOffline(true);
  await page.getByRole("button", { name: "Save expense" }).click();
  await expect(page.getByText("The server can't be reached")).toBeVisible();
  await context.setOffline(false);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect
    .poll(booked)
    .toMatchObject({ amountCents: 9500, vehicleId: fleet.truck.id, photoPaths: photoPaths.slice(1) });
});

test("an edit never overwrites someone else's, and a deletion can be undone", async ({ page, fleet }) => {
  const { id } = await fleet.spend(8000);
  await openAs(page, fleet.admin, `/entry?id=${id}`);
  await fleet.admin.entries.update({ id, amountCents: 8100 });
  await expect(amountOf(page)).toHaveValue("81.00");

  await tapKeys(page, "90");
  await fleet.admin.entries.update({ id, amountCents: 8200 });
  await page.getByRole("button", { name: "Save expense" }).click();
  await expect(page.getByText("Someone changed this")).toBeVisible();
  expect(await fleet.balanceOf(fleet.cash)).toBe(-8200);

  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect.poll(async () => (await fleet.admin.history.list({ recordId: id })).items[0].action).toBe("restored");
});

test("a split payment keeps its shares through an edit, and a closed month's entry only shows", async ({
  page,
  fleet,
}) => {
  const allocations = [
    { orderId: (await fleet.order(5000)).id, amountCents: 5000 },
    { orderId: (await fleet.order(4000)).id, amountCents: 3000 },
  ];
  const { id } = await fleet.receive(8500, { allocations, occurredAt: noonOf("2024-03-20") });
  await openAs(page, fleet.admin, `/entry?id=${id}`);
  await expect(page.getByText("Customer's credit")).toBeAttached();
  await page.getByRole("textbox", { name: "Note" }).fill("Wire 77");
  await page.getByRole("button", { name: "Save income" }).click();
  await expect(amountOf(page)).toBeHidden();
  expect(await fleet.admin.entries.get({ id })).toMatchObject({ note: "Wire 77", allocations });

  await fleet.admin.closedMonths.close({ month: "2024-03" });
  await page.goto(`/entry?id=${id}`);
  await expect(page.getByText("March 2024 is closed")).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Save|Delete)/ })).toHaveCount(0);
});
