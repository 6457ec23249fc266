import { randomUUID } from "node:crypto";
import type { CategoryKey, InputOf, Role, Routes } from "@waytally/shared";
import { apiClient } from "../../dev/api-client";

type Given<Group extends "fleets" | "vehicles" | "accounts" | "orders" | "entries"> = Partial<
  InputOf<Routes[Group]["create"]>
>;

export const PASSWORD = "a long enough secret";
export const newAddress = () => `${randomUUID()}@example.test`;

export async function signUp(url: string, displayName = "Owner", inviteCode?: string) {
  const identifier = newAddress();
  const { token } = await apiClient(url).auth.signUp({ identifier, displayName, password: PASSWORD, inviteCode });
  return { ...apiClient(url, token), identifier };
}

export type TestFleet = Awaited<ReturnType<typeof newFleet>>;

/** A new fleet in UTC with one truck and one driver who has no login, and short ways to fill its books. */
export async function newFleet({ url }: { url: string }, settings: Given<"fleets"> = {}) {
  const admin = await signUp(url);
  const { id } = await admin.fleets.create({ name: "Test Haulage", timeZone: "UTC", ...settings });
  const categories = (await admin.categories.list()).items;
  const category = Object.fromEntries(categories.map((each) => [each.key, each.id])) as Record<CategoryKey, string>;
  const [cash] = (await admin.accounts.list()).items;
  const vehicle = (plate: string, more: Given<"vehicles"> = {}) =>
    admin.vehicles.create({ plate, model: "Volvo FH", odometerKm: 100_000, ...more });
  const truck = await vehicle("TX 48-2201");
  const driver = await admin.members.create({ displayName: "Driver A", role: "driver" });

  /** The body of an expense of fuel from Cash, now. */
  const entry = (amountCents: number, more: Given<"entries"> = {}) => ({
    ...{
      type: "expense" as const,
      amountCents,
      categoryId: category.fuel,
      accountId: cash.id,
      occurredAt: new Date().toISOString(),
    },
    ...more,
  });
  const stops = [
    { place: "Dallas", kind: "load" as const },
    { place: "Memphis", kind: "unload" as const },
  ];

  return {
    ...{ id, admin, category, cash, truck, driver, vehicle, entry },
    account: (name: string, more: Given<"accounts"> = {}) => admin.accounts.create({ name, kind: "bank", ...more }),
    /** A petty-cash account that is authorized to Driver A. */
    float: (openingBalanceCents = 0) =>
      admin.accounts.create({ name: "Float", kind: "petty_cash", openingBalanceCents, authorizedDriverId: driver.id }),
    order: (freightCents: number | null, more: Given<"orders"> = {}) =>
      admin.orders.create({
        customer: "Northgate Steel",
        vehicleId: truck.id,
        driverMemberId: driver.id,
        stops,
        freightCents,
        ...more,
      }),
    spend: (amountCents: number, more: Given<"entries"> = {}) => admin.entries.create(entry(amountCents, more)),
    receive: (amountCents: number, more: Given<"entries"> = {}) =>
      admin.entries.create(entry(amountCents, { type: "income", categoryId: category.freight, ...more })),
    balanceOf: async (account: { id: string }) => (await admin.accounts.get({ id: account.id })).balanceCents,
    /** A new login in the fleet. `memberId` gives it to a member who is already there, such as `driver.id`. */
    async join(role: Role, memberId?: string) {
      const client = await signUp(url, `The ${role}`, (await admin.invites.create({ role, memberId })).code);
      return { ...client, member: (await client.me.get()).member! };
    },
  };
}

export const noonOf = (day: string) => `${day}T12:00:00.000Z`;
