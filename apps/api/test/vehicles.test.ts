import { expect, it } from "vitest";
import { outcome } from "./support/refusals";
import { newFleet, noonOf } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

const service = {
  kind: "maintenance",
  items: "Oil and filters",
  costCents: 500_00,
  odometerKm: 95_000,
  date: "2026-03-01",
} as const;

onBothStores("vehicles", (server) => {
  async function garage() {
    server.setNow(noonOf("2026-04-01"));
    const fleet = await newFleet(server);
    const { id } = await fleet.vehicle("TX 22-7710", { maintIntervalDays: 90, maintIntervalKm: 10_000 });
    const record = (more = {}) => fleet.admin.maintenance.create({ vehicleId: id, ...service, ...more });
    return { ...fleet, id, record, read: () => fleet.admin.vehicles.get({ id }) };
  }

  it("counts maintenance from the day and odometer at which the truck was added", async () => {
    const { admin, id, truck } = await garage();
    expect((await admin.vehicles.update({ id, odometerKm: 108_000 })).nextMaintenance).toEqual({
      dueDate: "2026-06-30",
      dueOdometerKm: 110_000,
    });
    expect(truck.nextMaintenance).toEqual({ dueDate: null, dueOdometerKm: null });
  });

  it("restarts the schedule from the last maintenance by date, and never from a repair", async () => {
    const { record, read } = await garage();
    await record();
    await record({ date: "2026-01-15", odometerKm: 90_000 });
    await record({ date: "2026-03-20", odometerKm: 98_000, kind: "repair" });
    expect(await read()).toMatchObject({
      odometerKm: 100_000,
      nextMaintenance: { dueDate: "2026-05-30", dueOdometerKm: 105_000 },
    });
  });

  it("puts the odometer right when a mistyped reading is corrected or deleted", async () => {
    const { admin, id, record, read, spend } = await garage();
    const odometer = async () => (await read()).odometerKm;
    server.setNow(noonOf("2026-04-10"));
    const typo = await record({ date: "2026-04-05", odometerKm: 1_020_000 });
    await admin.maintenance.update({ id: typo.id, odometerKm: 102_000 });
    expect(await odometer()).toBe(102_000);
    const fuel = await spend(1, { vehicleId: id, odometerKm: 930_000, occurredAt: noonOf("2026-04-08") });
    expect(await odometer()).toBe(930_000);
    await admin.entries.remove({ id: fuel.id });
    expect(await odometer()).toBe(102_000);
    await admin.vehicles.update({ id, odometerKm: 1_040_000 });
    expect((await admin.vehicles.update({ id, odometerKm: 104_000 })).odometerKm).toBe(104_000);
  });

  it("corrects the odometer with which a truck was added today", async () => {
    const { admin, id } = await garage();
    expect(await admin.vehicles.update({ id, odometerKm: 10_000 })).toMatchObject({
      odometerKm: 10_000,
      nextMaintenance: { dueOdometerKm: 20_000 },
    });
  });

  it("takes a higher reading from before a truck was added, and lets it go again", async () => {
    const { admin, record, read } = await garage();
    const { id } = await record({ kind: "repair", odometerKm: 104_000 });
    expect(await read()).toMatchObject({ odometerKm: 104_000, nextMaintenance: { dueOdometerKm: 110_000 } });
    await admin.maintenance.remove({ id });
    expect((await read()).odometerKm).toBe(100_000);
  });

  it("starts a truck that was added with no odometer from its earlier fills", async () => {
    const { admin, vehicle, spend } = await garage();
    const { id } = await vehicle("NEW 1", { odometerKm: 0, maintIntervalKm: 10_000 });
    await spend(300_00, { vehicleId: id, odometerKm: 50_000, occurredAt: noonOf("2026-02-28") });
    await spend(300_00, { vehicleId: id, odometerKm: 53_000, occurredAt: noonOf("2026-03-30") });
    expect(await admin.vehicles.get({ id })).toMatchObject({
      odometerKm: 53_000,
      nextMaintenance: { dueOdometerKm: 63_000 },
    });
    const { months } = await admin.reports.vehicleEconomy({ id });
    expect(months.find(({ month }) => month === "2026-03").distanceKm).toBe(3_100);
  });

  it("leaves the odometer alone when only the wording or kind of a record dated ahead changes", async () => {
    const { admin, id, record, read } = await garage();
    const ahead = await record({ date: "2026-05-01", odometerKm: 101_000 });
    server.setNow(noonOf("2026-04-10"));
    await admin.vehicles.update({ id, odometerKm: 105_000 });
    server.setNow(noonOf("2026-04-11"));
    await admin.maintenance.update({ id: ahead.id, items: "Tyre", kind: "repair" });
    expect(await read()).toMatchObject({ odometerKm: 105_000, nextMaintenance: { dueOdometerKm: 110_000 } });
  });

  it("lets a driver read in the odometer of their own truck only", async () => {
    const fleet = await garage();
    const driver = await fleet.join("driver", fleet.driver.id);
    await fleet.order(null, { vehicleId: fleet.id });
    await driver.odometer.create({ vehicleId: fleet.id, odometerKm: 100_400 });
    expect((await fleet.read()).odometerKm).toBe(100_400);
    expect(await outcome(driver.odometer.create({ vehicleId: fleet.truck.id, odometerKm: 100_400 }))).toBe(
      "403 forbidden",
    );
  });

  it("keeps a record and its expense in step from either side", async () => {
    const { admin, record, cash, balanceOf, category, id: vehicleId } = await garage();
    const { id, entryId } = await record({ expenseAccountId: cash.id });
    expect(await admin.entries.get({ id: entryId })).toMatchObject({
      amountCents: 500_00,
      day: "2026-03-01",
      vehicleId,
      categoryId: category.maintenance,
    });
    await admin.maintenance.update({ id, costCents: 520_00, date: "2026-03-02" });
    expect(await admin.entries.get({ id: entryId })).toMatchObject({ amountCents: 520_00, day: "2026-03-02" });
    await admin.entries.update({ id: entryId, amountCents: 530_00 });
    await admin.entries.remove({ id: entryId });
    expect(await admin.maintenance.get({ id })).toMatchObject({
      costCents: 530_00,
      entryId: null,
      expenseAccountId: null,
    });
    await admin.entries.restore({ id: entryId });
    expect(await admin.maintenance.get({ id })).toMatchObject({ entryId, expenseAccountId: cash.id });
    await admin.maintenance.remove({ id, expense: "delete" });
    expect(await balanceOf(cash)).toBe(0);
  });

  it("stores no record whose expense is refused", async () => {
    const { admin, record, cash } = await garage();
    await admin.closedMonths.close({ month: "2026-03" });
    expect(await outcome(record({ expenseAccountId: cash.id }))).toBe("409 month_closed");
    expect((await admin.maintenance.list()).items).toEqual([]);
  });

  it("archives a truck with history, which keeps its costs, stops its reminders and frees its plate", async () => {
    const { admin, id, spend, vehicle, truck } = await garage();
    await spend(10_00, { vehicleId: id, occurredAt: noonOf("2026-04-01") });
    await admin.reminders.create({
      title: "Insurance",
      kind: "insurance",
      vehicleId: id,
      dueDate: "2026-09-01",
      offsetsDays: [],
    });
    expect(await outcome(vehicle("tx227710"))).toBe("409 plate_taken");
    await admin.vehicles.remove({ id });
    await admin.vehicles.remove({ id: truck.id });
    expect((await admin.vehicles.list()).items).toMatchObject([{ id, archived: true }]);
    expect((await admin.reminders.list()).items).toEqual([]);
    expect((await admin.reports.vehicleCosts({ from: "2026-04-01", to: "2026-04-30" })).rows).toMatchObject([
      { vehicleId: id, fuelCents: 10_00 },
    ]);
    expect((await admin.reports.vehicleCosts({ from: "2026-05-01", to: "2026-05-31" })).rows).toEqual([]);
    await vehicle("tx227710");
    expect(await outcome(admin.vehicles.update({ id, archived: false }))).toBe("409 plate_taken");
  });

  it("moves a repeating reminder on from its due date, once for each occurrence", async () => {
    const { admin, id: vehicleId } = await garage();
    const remind = (more) => admin.reminders.create({ title: "Check", kind: "custom", offsetsDays: [7, 1], ...more });
    const { id } = await remind({ dueDate: "2026-01-31", repeatMonths: 1 });
    await admin.reminders.markDone({ id, dueDate: "2026-01-31" });
    expect((await admin.reminders.markDone({ id, dueDate: "2026-01-31" })).dueDate).toBe("2026-02-28");
    await admin.reminders.update({ id, title: "Renamed", dueDate: "2026-02-28" });
    expect(await admin.reminders.markDone({ id })).toMatchObject({ dueDate: "2026-03-31", done: false });
    const done = async (more) => admin.reminders.markDone({ id: (await remind(more)).id });
    expect((await done({ vehicleId, dueOdometerKm: 120_000, repeatKm: 20_000 })).dueOdometerKm).toBe(140_000);
    expect((await done({ dueDate: "2026-01-01", repeatDays: 10 })).dueDate).toBe("2026-01-11");
    expect((await done({ dueDate: "2026-01-01" })).done).toBe(true);
    expect((await admin.reminders.list({ done: false })).items.map((each) => each.dueDate)).toEqual([
      "2026-01-11",
      "2026-03-31",
      null,
    ]);
    expect(await outcome(remind({}))).toBe("400 due_missing");
    expect(await outcome(remind({ dueOdometerKm: 1 }))).toBe("400 vehicle_missing");
  });
});
