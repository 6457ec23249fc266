export const roles = ["admin", "bookkeeper", "driver"] as const;
export type Role = (typeof roles)[number];

const office = ["admin", "bookkeeper"] as const;
const admins = ["admin"] as const;

/** What each role may do. Which rows a driver reaches is a second matter, decided by the store's scope. */
const grants = {
  "records.read": roles,
  "entries.write": roles,
  "orders.advance": roles,
  "odometer.write": roles,
  "leave.file": roles,
  "books.read": office,
  "books.write": office,
  "orders.write": office,
  "vehicles.manage": office,
  "leave.oversee": office,
  "orders.stepBack": admins,
  "books.close": admins,
  "leave.decide": admins,
  "fleet.manage": admins,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof grants;

export function can(role: Role, permission: Permission): boolean {
  const allowed: readonly Role[] = grants[permission];
  return allowed.includes(role);
}
