import { openTo, type Visitor } from "@/navigation/visitor";
import { readParams, type ScreenName } from "@/navigation/params";
import { allScreens } from "@/navigation/screens";
import type { HardFleet } from "../../../api/test/support/hard-fleet";

type Ids = HardFleet["ids"];
/** For each param, the record whose id it takes. */
type Records = Record<string, keyof Ids>;

const blankAnd = (record: keyof Ids, always: Records = {}): Records[] => [always, { ...always, id: record }];

/** A screen that is not named here is visited once, with no params. */
const ways: Partial<Record<ScreenName, Records[]>> = {
  AccountEdit: blankAnd("float"),
  AccountStatement: [{ id: "bank" }],
  AdjustmentEdit: blankAnd("adjustment", { orderId: "order" }),
  CategoryEdit: blankAnd("permits"),
  CustomerDetail: [{ id: "customer" }],
  EntryEdit: blankAnd("entry"),
  MaintenanceEdit: blankAnd("maintenance", { vehicleId: "truck" }),
  MemberDetail: [{ id: "driver" }],
  MemberEdit: blankAnd("driver"),
  OrderDetail: [{ id: "order" }],
  OrderEdit: blankAnd("order"),
  PaymentEdit: blankAnd("payment", { customerId: "customer" }),
  RecurringEdit: blankAnd("recurring"),
  ReminderEdit: blankAnd("reminder"),
  SettlementDetail: [{ id: "settlement" }],
  SettlementEdit: [{}, { driverMemberId: "driver" }],
  TransferEdit: blankAnd("transfer"),
  VehicleDetail: [{ id: "truck" }],
  VehicleEdit: blankAnd("truck"),
};

const visits = allScreens.flatMap(({ name, path, access, params: rules }) => {
  const all = ways[name as ScreenName] ?? [{}];
  if ("id" in rules && !all.some(({ id }) => id)) throw new Error(`Name a record for ${name} to show.`);
  return all.map((records) => ({
    access,
    title: [name, ...Object.values(records)].join(" "),
    pathIn(ids: Ids) {
      const params = Object.fromEntries(Object.entries(records).map(([param, record]) => [param, ids[record]]));
      if (!readParams(rules, params)) throw new Error(`${name} lacks a param that it needs.`);
      if (path.includes(":id")) return `/${path.replace(":id", params.id)}`;
      return [`/${path}`, String(new URLSearchParams(params))].filter(Boolean).join("?");
    },
  }));
});

/** Every screen that the visitor may open, each form both blank and on a record. `place` is the same for all visitors. */
export const visitsOf = (visitor: Visitor) =>
  visits.map((visit, place) => ({ ...visit, place })).filter(openTo(visitor));
