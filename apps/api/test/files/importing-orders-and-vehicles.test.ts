import { importKinds, languages, tableFormats } from "@waytally/shared";
import { expect, test } from "vitest";
import { newFleet } from "../support/test-fleet";
import { onBothStores } from "../support/test-server";
import { faultsOf, importer } from "./support";

const otherNames = { customer: "create", vehicle: "create", driver: "create" };

onBothStores("importing orders and vehicles", (server) => {
  const orders = [
    "Waybill,Date,Client,Truck,Driver,Route,Rate",
    ',2024-03-02,Acme,TX482201,driver a,Winston-Salem - Tulsa - Reno,"4,000.00"',
    "2403-0001,2024-03-01,ACME ,TX482201,Driver A,上海-合肥,",
  ];

  test.each(languages)("the export of orders comes back with each stop's kind, in %s", async (language) => {
    const [source, target] = [await newFleet(server), await newFleet(server)];
    const stops = [
      { place: "Yard", kind: "unload" },
      { place: "Tulsa (OK)", kind: "load" },
      { place: "Dock (load)", kind: "unload" },
      { place: "Reno", kind: "unload" },
    ];
    await source.order(100_00, { stops });
    const file = await source.admin.exports.orders({ format: "csv", language });
    await importer(target, "orders").book(file, { otherNames });
    expect((await target.admin.orders.list()).items).toMatchObject([{ stops }]);
  });

  test("a route that unloads nowhere is refused", async () => {
    const lines = [orders[0], "W1,2024-03-02,Acme,TX482201,Driver A,Waco → Reno (Load),100"];
    expect(faultsOf(await importer(await newFleet(server), "orders").preview(lines))).toEqual(["2 missing"]);
  });

  test("orders are numbered around the file's own numbers, and booked once", async () => {
    const fleet = await newFleet(server);
    const { book } = importer(fleet, "orders");
    expect((await book(orders)).names.map(({ list }) => list)).toEqual(["status", "customer"]);
    const { totals } = await book(orders, { otherNames, defaults: { status: "completed" } });
    expect(totals).toMatchObject({ count: 2, freightCents: 400000 });
    expect((await fleet.admin.orders.list()).items).toMatchObject([
      {
        orderNo: "2403-0002",
        customer: "Acme",
        status: "completed",
        stops: [{ place: "Winston-Salem", kind: "load" }, { place: "Tulsa" }, { place: "Reno", kind: "unload" }],
      },
      {
        orderNo: "2403-0001",
        customer: "Acme",
        freightCents: null,
        driverMemberId: fleet.driver.id,
        completedAt: "2024-03-01T12:00:00.000Z",
      },
    ]);
    expect(await book(orders)).toMatchObject({ duplicates: 2, importId: null });
    const clash = orders[2].replace("2024-03-01", "2024-03-09");
    expect(faultsOf(await book([orders[0], clash, clash]))).toEqual(["2 taken", "3 repeated"]);
  });

  test("orders are not undone while money hangs on one", async () => {
    const fleet = await newFleet(server);
    const id = (await importer(fleet, "orders").book(orders, { otherNames, defaults: { status: "accepted" } }))
      .importId!;
    const [order] = (await fleet.admin.orders.list()).items;
    const payment = await fleet.receive(100, { orderId: order.id });
    await expect(fleet.admin.imports.undo({ id })).rejects.toMatchObject({ code: "import_in_use" });
    await fleet.admin.entries.update({ id: payment.id, orderId: null });
    await fleet.admin.imports.undo({ id });
    expect((await fleet.admin.orders.list()).items).toEqual([]);
    expect((await fleet.admin.customers.list()).items).toEqual([]);
  });

  test("vehicles come in the fleet's unit unless the file names one, and a known plate is skipped", async () => {
    const fleet = await newFleet(server, { distanceUnit: "mi" });
    const file = [
      "Plate;Model;Odometer;Payload (kg);Service every (km)",
      "AB 1;Actros;100.000;18500;30.000",
      "tx-482201;;;;",
    ];
    const result = await importer(fleet, "vehicles").book(file);
    expect(result).toMatchObject({ duplicates: 1, totals: { count: 1 } });
    expect((await fleet.admin.vehicles.list()).items[0]).toMatchObject({
      plate: "AB 1",
      odometerKm: 160934,
      capacityTons: 18.5,
      maintIntervalKm: 30000,
    });
    await fleet.admin.imports.undo({ id: result.importId! });
    expect((await fleet.admin.vehicles.list()).items).toEqual([fleet.truck]);
  });

  test("every column of every template is matched", async () => {
    for (const distanceUnit of ["km", "mi"] as const) {
      const fleet = await newFleet(server, { distanceUnit });
      for (const [kind, language, format] of importKinds.flatMap((kind) =>
        languages.flatMap((language) => tableFormats.map((format) => [kind, language, format] as const)),
      )) {
        const result = await importer(fleet, kind).preview(
          await fleet.admin.imports.template({ kind, language, format }),
          { otherNames },
        );
        expect(result).toMatchObject({ problems: [], questions: [], totals: { count: 1 } });
        const matched = Object.values(result.options.columns!);
        expect(result.columns.filter((_, at) => !matched.includes(at))).toEqual([]);
      }
    }
  });
});
