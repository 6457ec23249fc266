import { asFile, photoIdOf, picture } from "../support/pictures";
import { newFleet, noonOf } from "../support/test-fleet";

export const DAY = "2020-03-10";
export const MONTH = { from: "2020-03-01", to: "2020-03-31" };
const occurredAt = noonOf(DAY);

export const entriesFile = (note: string) =>
  asFile(`Date,Type,Amount,Category,Account,Vehicle,Note\n${DAY},expense,12.34,Meals,Cash,,${note}\n`, `${note}.csv`);

export type FullFleet = Awaited<ReturnType<typeof fullFleet>>;

/** A fleet with a record of every kind, all of them its driver's. Each text that can holds `mark`. */
export async function fullFleet(server: { url: string }, mark = "Ours") {
  const fleet = await newFleet(server, { name: mark });
  const { admin, category, cash } = fleet;
  const [vehicleId, driverMemberId, note] = [fleet.truck.id, fleet.driver.id, mark];
  const driver = await fleet.join("driver", driverMemberId);
  const float = await fleet.float(50_000);
  const order = await fleet.order(500_000, { day: DAY, customer: `${mark} Steel`, orderNo: mark, note });
  const fuel = fleet.entry(18_000, { accountId: float.id, orderId: order.id, occurredAt, note });
  const entry = await driver.entries.create(fuel);
  const deleted = await driver.entries.create(fuel);
  await driver.entries.remove({ id: deleted.id });
  await fleet.receive(200_000, { occurredAt, note, allocations: [{ orderId: order.id, amountCents: 150_000 }] });
  await driver.photos.addToOrder({ id: order.id }, [await picture()]);
  const photoId = photoIdOf(await driver.photos.addToEntry({ id: entry.id }, [await picture()]));
  const imported = await admin.imports.run({ kind: "entries", commit: "true" }, [entriesFile(mark)]);

  /** One record for each first segment of a path. */
  const records: Record<string, { id: string }> = {
    accounts: float,
    adjustments: await admin.adjustments.create({
      orderId: order.id,
      amountCents: -2_000,
      reason: "deduction",
      day: DAY,
      note,
    }),
    categories: await admin.categories.create({ name: mark, type: "expense" }),
    customers: { id: order.customerId },
    "deleted-entries": deleted,
    entries: entry,
    fleets: fleet,
    imports: { id: imported.importId! },
    invites: await admin.invites.create({ role: "driver" }),
    leave: await driver.leave.create({ type: "sick", start: "2020-03-03", end: "2020-03-05", reason: mark }),
    "maintenance-records": await admin.maintenance.create({
      ...{ vehicleId, date: DAY, odometerKm: 90_000, kind: "repair", items: mark },
      ...{ costCents: 30_000, expenseAccountId: cash.id },
    }),
    me: (await admin.me.sessions()).items[0],
    members: fleet.driver,
    "odometer-readings": await driver.odometer.create({ vehicleId, odometerKm: 80_000, day: "2020-02-01" }),
    orders: order,
    "recurring-expenses": await admin.recurring.create({
      ...{ title: mark, amountCents: 250_000, categoryId: category.loan, accountId: cash.id },
      ...{ dueDate: DAY, repeatMonths: 1 },
    }),
    reminders: await admin.reminders.create({
      title: mark,
      kind: "insurance",
      offsetsDays: [7],
      vehicleId,
      dueDate: DAY,
    }),
    settlements: await admin.settlements.create({
      ...{ driverMemberId, from: "2020-02-01", to: "2020-02-29", orderIds: [], occurredAt },
      ...{ payBasis: "fixed", payRate: 100_000, payAccountId: cash.id, returnCents: 0 },
    }),
    transfers: await admin.transfers.create({
      ...{ fromAccountId: cash.id, toAccountId: float.id, amountCents: 40_000 },
      ...{ orderId: order.id, occurredAt, note },
    }),
    vehicles: fleet.truck,
  };
  return { ...fleet, driverLogin: driver, records, photoId };
}
