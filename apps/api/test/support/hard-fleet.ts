import { MAX_AMOUNT_CENTS as MOST, dayIn, monthOf, monthRange, shiftDay, shiftMonth } from "@waytally/shared";
import { asFile, picture } from "./pictures";
import { newFleet, noonOf, signUp, type TestFleet } from "./test-fleet";

const LATIN = "Transportes Internacionales Hermanos Fernández de Córdoba y Asociados";
const CHINESE = "内蒙古自治区鄂尔多斯市准格尔旗宏达煤炭运销集团有限责任公司第三分公司";
const UNBROKEN = "Donaudampfschifffahrtsgesellschaftskapitänswitwe";
const NOTE = `${LATIN}. ${CHINESE}`;

type Cast = Awaited<ReturnType<typeof addCast>>;

async function addCast({ admin, driver, vehicle, account }: TestFleet) {
  await admin.members.update({ id: driver.id, displayName: "María de los Ángeles Fernández-Villaverde Echeverría" });
  const mate = await admin.members.create({
    displayName: "阿卜杜热合曼·买买提艾力·吐尔逊",
    role: "driver",
    phone: "+86 138 0013 8000",
  });
  const truck = await vehicle("蒙K·A88888 / 蒙K·9999挂", {
    ...{ model: "Mercedes-Benz Actros 1863 LS GigaSpace 4x2 Edition 2", capacityTons: 49.5 },
    ...{ odometerKm: 9_900_000, maintIntervalKm: 25_000, maintIntervalDays: 30 },
  });
  const bank = await account("中国工商银行股份有限公司鄂尔多斯准格尔旗支行基本户", { openingBalanceCents: -MOST });
  const float = await account("Caja chica de María de los Ángeles para viajes internacionales", {
    kind: "petty_cash",
    authorizedDriverId: driver.id,
  });
  const permits = await admin.categories.create({ name: UNBROKEN, type: "expense", icon: "tax" });
  const sale = await admin.categories.create({ name: CHINESE, type: "income", icon: "sale", outsideTrading: true });
  return { mate, truck, bank, float, permits, sale };
}

async function addTrade({ admin, order, spend, receive }: TestFleet, cast: Cast, today: string) {
  const { mate, truck, bank, float, permits, sale } = cast;
  const occurredAt = new Date().toISOString();
  const stops = [
    { place: CHINESE, kind: "load" as const, time: occurredAt },
    { place: UNBROKEN, kind: "unload" as const },
    { place: "San Fernando del Valle de Catamarca, Parque Industrial", kind: "unload" as const, time: occurredAt },
  ];
  const trip = { customer: LATIN, vehicleId: truck.id, stops };
  const overdue = await order(MOST, { ...trip, day: shiftDay(today, -100) });
  await order(null, { customer: CHINESE, driverMemberId: mate.id });
  await order(MOST, { customer: UNBROKEN, driverMemberId: mate.id });
  await admin.orders.update({ id: (await order(MOST, trip)).id, cancelled: true });
  const settled = await order(MOST, { ...trip, customer: CHINESE });
  const running = await order(MOST, { ...trip, orderNo: "CMR-ES-2201-0000458812-B", note: NOTE });
  await admin.orders.setStatus({ id: running.id, from: "accepted", to: "loading" });
  await admin.photos.addToOrder({ id: running.id }, [await picture()]);

  const orderId = running.id;
  const adjustment = await admin.adjustments.create({ orderId, amountCents: -1234, reason: "deduction", note: NOTE });
  const advance = { fromAccountId: bank.id, toAccountId: float.id, amountCents: MOST, orderId, occurredAt, note: NOTE };
  const transfer = await admin.transfers.create(advance);
  const onTrip = { orderId, accountId: float.id, note: NOTE };
  await spend(MOST, { accountId: bank.id, occurredAt: noonOf(overdue.day) });
  await spend(MOST, { ...onTrip, categoryId: permits.id });
  await spend(MOST, { accountId: bank.id, categoryId: permits.id });
  await spend(1, { ...onTrip, refund: true });
  await receive(MOST, { accountId: bank.id, categoryId: sale.id });
  await admin.entries.remove({ id: (await spend(MOST, onTrip)).id });
  const allocations = [overdue, running].map(({ id }) => ({ orderId: id, amountCents: 333_333_333 }));
  const payment = await receive(MOST, { accountId: bank.id, customerId: running.customerId, allocations });
  const entry = await spend(MOST, { ...onTrip, volumeMl: 1_250_500, odometerKm: 9_950_000, fullTank: true });
  await admin.photos.addToEntry({ id: entry.id }, await Promise.all([0, 1, 2, 3, 4, 5].map(picture)));
  return { running, settled, overdue, adjustment, transfer, payment, entry };
}

async function addPlans({ admin, driver }: TestFleet, { mate, truck, bank, permits }: Cast, today: string) {
  const vehicleId = truck.id;
  const maintenance = await admin.maintenance.create({
    ...{ vehicleId, date: shiftDay(today, -40), odometerKm: 9_900_000, kind: "maintenance" },
    ...{ items: NOTE, costCents: MOST, expenseAccountId: bank.id },
  });
  const due = { vehicleId, dueDate: shiftDay(today, -3), repeatMonths: 1 };
  const reminder = await admin.reminders.create({ ...due, title: LATIN, kind: "insurance", offsetsDays: [30, 7, 1] });
  const instalment = { amountCents: MOST, categoryId: permits.id, accountId: bank.id };
  const recurring = await admin.recurring.create({ ...due, ...instalment, title: CHINESE });
  const days = { start: today, end: shiftDay(today, 12), reason: NOTE };
  await admin.leave.create({ ...days, driverMemberId: driver.id, type: "personal" });
  const sick = await admin.leave.create({ ...days, driverMemberId: mate.id, type: "sick" });
  await admin.leave.decide({ id: sick.id, status: "approved" });
  return { maintenance, reminder, recurring };
}

export type HardFleet = Awaited<ReturnType<typeof hardFleet>>;

/** One of every record, with the longest names and largest amounts, and a login for each kind of visitor. */
export async function hardFleet(server: { url: string }) {
  const fleet = await newFleet(server, { name: LATIN });
  const { admin, driver } = fleet;
  const today = dayIn(new Date().toISOString(), "UTC");
  await admin.fleets.update({ id: fleet.id, balanceBasis: "both" });
  const cast = await addCast(fleet);
  const { running, settled, overdue, ...trade } = await addTrade(fleet, cast, today);
  const plans = await addPlans(fleet, cast, today);
  const settlement = await admin.settlements.create({
    ...{ driverMemberId: driver.id, ...monthRange(monthOf(today)), orderIds: [settled.id], returnCents: 0 },
    ...{ payBasis: "trip", payRate: MOST, payAccountId: cast.bank.id, occurredAt: new Date().toISOString() },
  });
  await admin.closedMonths.close({ month: shiftMonth(monthOf(overdue.day), -1) });
  await admin.invites.create({ role: "driver", memberId: cast.mate.id });
  const sheet = asFile("Plate,Model,Odometer\nTX 22-7710,Scania R450,120000\n", `${CHINESE}${UNBROKEN}.csv`);
  await admin.imports.run({ kind: "vehicles", commit: "true" }, [sheet]);

  const records = {
    ...cast,
    ...trade,
    ...plans,
    settlement,
    driver,
    order: running,
    customer: { id: running.customerId },
  };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  return {
    url: server.url,
    ids: ids as Record<keyof typeof records, string>,
    tokens: {
      signedOut: undefined,
      noFleet: (await signUp(server.url, LATIN)).token,
      admin: admin.token,
      bookkeeper: (await fleet.join("bookkeeper")).token,
      driver: (await fleet.join("driver", driver.id)).token,
    },
  };
}
