import { expect, test } from "vitest";
import { newFleet } from "../support/test-fleet";
import { onBothStores } from "../support/test-server";
import { HEADER, importer } from "./support";

onBothStores("undoing an import", (server) => {
  test("takes a mistyped odometer back off a truck that had none", async () => {
    const fleet = await newFleet(server);
    const truck = await fleet.vehicle("NEW 1", { odometerKm: 0, maintIntervalKm: 10_000, maintIntervalDays: 90 });
    const read = () => fleet.admin.vehicles.get({ id: truck.id });
    const { importId } = await importer(fleet).book([
      `${HEADER},Odometer`,
      "2024-03-01,Expense,300,Fuel,Cash,NEW 1,,5000000",
    ]);
    expect((await read()).odometerKm).toBe(5_000_000);
    await fleet.admin.imports.undo({ id: importId });
    expect(await read()).toEqual(truck);
  });

  test("ends the history of a transfer or an order that was edited since", async () => {
    const fleet = await newFleet(server);
    const { admin } = fleet;
    await fleet.account("Bank");
    const imports = [
      await importer(fleet).book([`${HEADER},To account`, "2026-03-01,Transfer,50,,Cash,,,Bank"]),
      await importer(fleet, "orders").book(
        ["Date,Customer,Plate,Driver,From,To,Status", "2026-03-01,Acme,TX 48-2201,Driver A,Reno,Elko,Completed"],
        { otherNames: { customer: "create" } },
      ),
    ];
    const edited = [];
    for (const records of [admin.transfers, admin.orders]) {
      edited.push(await records.update({ id: (await records.list()).items[0].id, note: "checked" }));
    }
    for (const { importId } of imports) await admin.imports.undo({ id: importId });
    for (const { id } of edited) {
      expect((await admin.history.list({ recordId: id })).items[0]).toMatchObject({
        action: "deleted",
        before: { note: "checked" },
      });
    }
  });
});
