import { monthOf, monthRange, shiftDay, spreadPayment, sumOf, type Day } from "@waytally/shared";
import type { Company, Truck } from "./company";
import { at, pick } from "./trips";

const daysToPay: Record<string, number> = {
  "Mesa Tile & Stone": 95,
  "Brazos Timber": 45,
  "Northgate Steel": 2,
  "Prairie Feed Mills": 2,
};

/** Each customer pays, in one sum, the orders that have reached their usual age. */
export async function collectPayments({ office, bankId, categoryId }: Company, day: Day): Promise<void> {
  for (const { customerId, customer } of (await office.reports.receivables()).rows) {
    const { openOrders } = await office.customers.get({ id: customerId });
    const due = openOrders.filter((order) => order.day <= shiftDay(day, -(daysToPay[customer] ?? 14)));
    const amountCents = sumOf(due, (order) => order.unreceivedCents);
    if (amountCents === 0) continue;
    const covers = due.length === 1 ? { orderId: due[0]?.id } : { allocations: spreadPayment(amountCents, due) };
    const payment = { amountCents, categoryId: categoryId("freight"), accountId: bankId, note: customer };
    await office.entries.create({
      type: "income",
      ...payment,
      ...covers,
      occurredAt: at(day, `11:${pick(day + customer, 10, 59)}`),
    });
  }
}

export async function bookInstalments({ office }: Company, day: Day): Promise<void> {
  for (const { id, dueDate } of (await office.recurring.list()).items) {
    if (dueDate <= day) await office.recurring.book({ id, dueDate });
  }
}

/** Pays the drivers, takes back their spare cash and clears the fuel card. */
export async function endMonth({ office, trucks, bankId, fuelCardId }: Company, day: Day): Promise<void> {
  const period = monthRange(monthOf(day));
  const occurredAt = at(day, "18:00");
  for (const { driverMemberId, vehicleId, floatId } of trucks) {
    const { cash, trips } = await office.settlements.preview({ id: driverMemberId, ...period });
    if (trips.length === 0) continue;
    await office.settlements.create({
      ...{ driverMemberId, vehicleId, occurredAt, ...period, orderIds: trips.map((trip) => trip.id) },
      ...{ payBasis: "percent", payRate: 2700, payAccountId: bankId },
      ...{ returnCents: Math.max(cash.heldCents - 10_000, 0), driverAccountId: floatId, returnAccountId: bankId },
    });
  }
  const { balanceCents } = await office.accounts.get({ id: fuelCardId });
  const repayment = {
    fromAccountId: bankId,
    toAccountId: fuelCardId,
    amountCents: -balanceCents,
    note: "Card repayment",
  };
  if (balanceCents < 0) await office.transfers.create({ ...repayment, occurredAt });
}

export async function visitWorkshop(
  { office, bankId }: Company,
  { vehicleId, odometerKm }: Truck,
  date: Day,
  kind: "maintenance" | "repair",
): Promise<void> {
  const items = kind === "repair" ? "Two drive tyres and a brake chamber" : "Oil, filters and chassis lubrication";
  const costCents = pick(date + odometerKm, 48, 72) * (kind === "repair" ? 3500 : 1000);
  await office.maintenance.create({ vehicleId, date, odometerKm, kind, items, costCents, expenseAccountId: bankId });
}

/** Reminders and leave around today, so that the overview has something to point at. */
export async function planAhead({ owner, office, trucks }: Company, today: Day): Promise<void> {
  for (const [place, { vehicleId, driverMemberId, odometerKm, booker }] of trucks.entries()) {
    const yearly = { vehicleId, repeatMonths: 12, offsetsDays: [30, 7, 1] };
    await office.reminders.create({
      title: "Insurance renewal",
      kind: "insurance",
      dueDate: shiftDay(today, 18 + place * 70),
      ...yearly,
    });
    if (place === 1)
      await office.reminders.create({
        title: "Annual inspection",
        kind: "inspection",
        dueDate: shiftDay(today, 44),
        ...yearly,
      });
    if (place === 2) {
      await office.reminders.create({
        title: "Rotate tyres",
        kind: "custom",
        vehicleId,
        dueOdometerKm: odometerKm + 2600,
        repeatKm: 40_000,
        offsetsDays: [],
      });
    }
    const start = shiftDay(today, place === 0 ? 12 : 2 - place * place * 4);
    const why = place % 2 ? ({ type: "sick" } as const) : ({ type: "personal", reason: "Family visit" } as const);
    const { id } = await booker.leave.create({
      driverMemberId,
      start,
      end: shiftDay(start, place === 0 ? 2 : 0),
      ...why,
    });
    if (place > 0) await owner.leave.decide({ id, status: "approved" });
  }
}
