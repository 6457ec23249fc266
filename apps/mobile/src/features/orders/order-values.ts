import type { Day, Member, Order, Stop, Vehicle } from "@waytally/shared";
import type { ApiForm } from "@/components/form";

export type StopValues = Omit<Stop, "seq">;

export type OrderValues = {
  version: number | undefined;
  customer: string;
  vehicleId: string | null;
  driverMemberId: string | null;
  stops: StopValues[];
  freightCents: number | null;
  day: Day | null;
  orderNo: string;
  note: string;
  moveEntries: boolean;
};

export type OrderForm = ApiForm<OrderValues>;

export const blankStop = (kind: Stop["kind"]): StopValues => ({ place: "", kind, time: null });

export function valuesOf(order: Order): OrderValues {
  const { version, customer, vehicleId, driverMemberId, freightCents, day, orderNo } = order;
  return {
    ...{ version, customer, vehicleId, driverMemberId, freightCents, day, orderNo },
    stops: order.stops.map(({ place, kind, time }) => ({ place, kind, time })),
    note: order.note ?? "",
    moveEntries: false,
  };
}

const savedFields = [
  "customer",
  "vehicleId",
  "driverMemberId",
  "stops",
  "freightCents",
  "day",
  "orderNo",
  "note",
] as const;
type SavedField = (typeof savedFields)[number];

export function fieldsThatDiffer(a: Partial<Record<SavedField, unknown>>, b: OrderValues): SavedField[] {
  return savedFields.filter((name) => JSON.stringify(a[name]) !== JSON.stringify(b[name]));
}

const idOfOnly = (records: readonly { id: string }[]): string | null =>
  (records.length === 1 && records[0]?.id) || null;

/** A new order. A copy is the same trip made today: it takes no number, no times and nothing that has left the fleet. */
export function newValues(
  fleet: { vehicles: readonly Vehicle[]; members: readonly Member[] },
  today: Day,
  copyOf?: Order,
): OrderValues {
  const vehicles = fleet.vehicles.filter((vehicle) => !vehicle.archived);
  const members = fleet.members.filter((member) => member.active);
  return {
    version: undefined,
    customer: copyOf?.customer ?? "",
    vehicleId: vehicles.find(({ id }) => id === copyOf?.vehicleId)?.id ?? idOfOnly(vehicles),
    driverMemberId:
      members.find(({ id }) => id === copyOf?.driverMemberId)?.id ??
      idOfOnly(members.filter(({ role }) => role === "driver")),
    stops: copyOf?.stops.map(({ place, kind }) => ({ place, kind, time: null })) ?? [
      blankStop("load"),
      blankStop("unload"),
    ],
    freightCents: copyOf?.freightCents ?? null,
    day: today,
    orderNo: "",
    note: copyOf?.note ?? "",
    moveEntries: false,
  };
}
