// A request that works for each route of the contract, put together from the names of its inputs.
import { randomUUID } from "node:crypto";
import { routes, type Route } from "@waytally/shared";
import * as z from "zod";
import { picture } from "../support/pictures";
import { newAddress, noonOf, PASSWORD } from "../support/test-fleet";
import { DAY, entriesFile, MONTH, type FullFleet } from "./full-fleet";

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Every route under a name such as "orders.create", with the JSON Schema of each of its inputs. */
export const namedRoutes = Object.entries<Record<string, Route>>(routes).flatMap(([group, members]) =>
  Object.entries(members).map(([action, route]) => {
    const { properties = {}, required = [] } = z.toJSONSchema(route.input, { io: "input", unrepresentable: "any" });
    return {
      name: `${group}.${action}`,
      group,
      action,
      route,
      required,
      inputs: properties as Record<string, JsonSchema>,
    };
  }),
);
export type NamedRoute = (typeof namedRoutes)[number];

/** After one of these, its caller can call nothing else. */
export const lastCalls = ["auth.signOut", "me.remove", "fleets.remove"];

export const idInputs = ({ inputs }: NamedRoute) =>
  Object.keys(inputs).filter((input) => /"format":"(uuid|guid)"/.test(JSON.stringify(inputs[input])));

/** A fitting value for every input that some route needs, or that holds an id. */
export function valuesFor(
  { route }: NamedRoute,
  { records, cash, category, photoId }: FullFleet,
): Record<string, unknown> {
  const [orderId, memberId, floatId] = [records.orders.id, records.members.id, records.accounts.id];
  const unique = randomUUID().slice(0, 8);
  return {
    ...{ id: records[route.path.split("/")[1]]?.id, ids: [records.entries.id], recordId: records.entries.id, photoId },
    ...{ orderId, orderIds: [orderId], allocations: [{ orderId, amountCents: 100 }] },
    ...{ driverMemberId: memberId, authorizedDriverId: memberId, memberId, handOverTo: memberId },
    ...{ accountId: floatId, toAccountId: floatId, driverAccountId: floatId },
    ...{ fromAccountId: cash.id, expenseAccountId: cash.id, payAccountId: cash.id, returnAccountId: cash.id },
    ...{ customerId: records.customers.id, intoId: records.customers.id },
    ...{ vehicleId: records.vehicles.id, categoryId: category.fuel },
    ...{
      name: unique,
      displayName: unique,
      title: unique,
      plate: unique,
      model: unique,
      items: unique,
      customer: unique,
    },
    ...{ ...MONTH, month: "2020-03", date: DAY, dueDate: DAY, start: DAY, end: DAY, occurredAt: noonOf(DAY) },
    ...{ amountCents: 1_000, costCents: 1_000, returnCents: 1_000, payRate: 1_000, payBasis: "trip" },
    ...{ type: "expense", role: "driver", odometerKm: 95_000, repeatMonths: 1, offsetsDays: [1], timeZone: "UTC" },
    ...{ by: "day", format: "csv", table: "vehicle-costs", visibleColumns: ["plate"] },
    ...{ identifier: newAddress(), password: PASSWORD, code: "000000" },
    stops: [
      { place: "Dallas", kind: "load" },
      { place: "Memphis", kind: "unload" },
    ],
  };
}

/** Where a name means something else, or an optional input is needed. */
const particulars = (values: Record<string, unknown>): Record<string, object> => ({
  "accounts.create": { kind: "bank" },
  "adjustments.create": { reason: "waiting_time" },
  "auth.signIn": { password: PASSWORD },
  "auth.signUp": { password: PASSWORD },
  "closedMonths.close": { month: "2019-01" },
  "closedMonths.reopen": { month: "2019-01" },
  "imports.run": { kind: "entries", commit: "true" },
  "imports.template": { kind: "entries" },
  "leave.create": { type: "personal" },
  "leave.decide": { status: "approved" },
  "maintenance.create": { kind: "maintenance" },
  "me.changePassword": { currentPassword: PASSWORD },
  "orders.remove": { entries: "unlink" },
  "orders.setStatus": { from: "accepted", to: "loading" },
  "odometer.create": { day: DAY },
  "reminders.create": { kind: "custom", dueDate: DAY },
  "settlements.create": Object.fromEntries(
    ["payAccountId", "driverAccountId", "returnAccountId"].map((input) => [input, values[input]]),
  ),
});

export async function sampleFor(named: NamedRoute, fleet: FullFleet) {
  const values = valuesFor(named, fleet);
  const input = {
    ...Object.fromEntries(named.required.map((name) => [name, values[name]])),
    ...particulars(values)[named.name],
  };
  const { upload } = named.route;
  const files = !upload ? [] : upload.field === "photos" ? [await picture(1)] : [entriesFile(randomUUID())];
  return { input: input as Record<string, unknown>, files };
}

/** "ok", or the refusal's code. */
export async function outcomeOf(reply: Response): Promise<string> {
  const text = await reply.text();
  return reply.ok ? "ok" : JSON.parse(text).error.code;
}
