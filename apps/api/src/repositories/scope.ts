import type { AccountRow, EntryRow, LeaveRow, MemberRow, OrderRow, TransferRow } from "./rows";
import type { Where } from "./table";

export type DriverScope = { memberId: string; accountIds: string[] };

/** Whose rows a set of repositories reaches: one fleet's and, for a driver, only their own among those. */
export type Scope = { fleetId: string; driver: DriverScope | null };

type Reach = {
  members: Where<MemberRow>;
  leave: Where<LeaveRow>;
  orders: Where<OrderRow>;
  accounts: Where<AccountRow>;
  entries: Where<EntryRow>;
  transfers: Where<TransferRow>;
};

/** The rows in reach, for each table in which a driver may read some rows and not others. */
export function reachOf({ driver }: Scope): Partial<Reach> {
  if (!driver) return {};
  const me = driver.memberId;
  const myAccounts = { in: driver.accountIds };
  return {
    members: { id: me },
    leave: { driverMemberId: me },
    orders: { driverMemberId: me },
    accounts: { authorizedDriverId: me },
    entries: { any: [{ createdBy: me }, { accountId: myAccounts, driverMemberId: me }] },
    transfers: { any: [{ fromAccountId: myAccounts }, { toAccountId: myAccounts }] },
  };
}
