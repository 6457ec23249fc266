import { instantAt, nextStatus, shiftDay, type Day, type Instant, type OrderStatus } from "@waytally/shared";
import { digest } from "../../src/utils/digest";
import { SAMPLE_ZONE, type Company, type Truck } from "./company";

const lanes = [
  { customer: "Northgate Steel", places: ["Dallas", "Little Rock", "Memphis"], km: 730 },
  { customer: "Prairie Feed Mills", places: ["Tulsa", "Wichita"], km: 285 },
  { customer: "Mesa Tile & Stone", places: ["Austin", "El Paso"], km: 925 },
  { customer: "Gulfline Packaging", places: ["Houston", "Baton Rouge", "Mobile"], km: 755 },
  { customer: "Northgate Steel", places: ["Fort Worth", "Kansas City"], km: 850 },
  { customer: "High Plains Produce", places: ["Lubbock", "Amarillo", "Pueblo", "Denver"], km: 890 },
  { customer: "Brazos Timber", places: ["Tyler", "San Antonio"], km: 500 },
] as const;

/** A whole number from `least` to `most` that is always the same for the same seed. */
export const pick = (seed: string, least: number, most: number): number =>
  least + (parseInt(digest(seed).slice(0, 8), 16) % (most - least + 1));

export const at = (day: Day, time: string): Instant => instantAt(day, time, SAMPLE_ZONE);

type Trip = { truck: Truck; day: Day; seed: string; reaches: OrderStatus; now: Instant };

/** One order with its advance, fuel, tolls and meal, as far as it has got. */
export async function haul(
  { office, bankId, fuelCardId, categoryId }: Company,
  { truck, day, seed, reaches, now }: Trip,
): Promise<void> {
  const { customer, places, km } = lanes[pick(`${seed} lane`, 0, lanes.length - 1)] ?? lanes[0];
  const { vehicleId, driverMemberId, floatId, booker } = truck;
  const moment = (hour: number): Instant =>
    [at(day, `${hour}:${pick(`${seed} ${hour}`, 0, 59)}`), now].sort()[0] ?? now;
  const order = await office.orders.create({
    ...{ customer, vehicleId, driverMemberId, day },
    freightCents: reaches === "accepted" ? null : Math.round((km * pick(`${seed} rate`, 290, 380)) / 5000) * 5000,
    stops: places.map((place, stop) => ({
      place,
      kind: stop === 0 ? "load" : "unload",
      time: [at(day, "07:30"), at(day, "15:00"), at(shiftDay(day, 1), "09:00")][stop],
    })),
  });
  for (let from = order.status, to = nextStatus(from); to && from !== reaches; from = to, to = nextStatus(from)) {
    await booker.orders.setStatus({ id: order.id, from, to });
  }
  if (reaches === "accepted" || reaches === "loading") return;

  const roundTripKm = km * 2 + pick(`${seed} detour`, 0, 60);
  truck.odometerKm += roundTripKm;
  const thirst = pick(`${seed} leak`, 0, 30) === 0 ? 145 : pick(`${seed} thirst`, 94, 106);
  const litres = Math.round((roundTripKm * truck.mlPerKm * thirst) / 100_000);
  const fuelCents = litres * pick(`${seed} price`, 98, 112);
  const fuelAccountId = booker === office ? fuelCardId : floatId;
  const advanceCents = 11_000 + (booker === office ? 0 : Math.ceil(fuelCents / 5000) * 5000);
  await office.transfers.create({
    fromAccountId: bankId,
    toAccountId: floatId,
    amountCents: advanceCents,
    orderId: order.id,
    occurredAt: moment(6),
  });

  const spent = { type: "expense", orderId: order.id, accountId: floatId } as const;
  await booker.entries.create({
    ...spent,
    categoryId: categoryId("tolls"),
    amountCents: pick(`${seed} toll`, 140, 380) * 25,
    occurredAt: moment(9),
  });
  await booker.entries.create({
    ...spent,
    categoryId: categoryId("meals"),
    amountCents: pick(`${seed} meal`, 1400, 4200),
    occurredAt: moment(12),
  });
  const fill = { volumeMl: litres * 1000, odometerKm: truck.odometerKm, fullTank: true, note: `Diesel, ${places[1]}` };
  await booker.entries.create({
    ...spent,
    ...fill,
    accountId: fuelAccountId,
    categoryId: categoryId("fuel"),
    amountCents: fuelCents,
    occurredAt: moment(16),
  });
}
