import type { OrderRow } from "../../../repositories/rows";
import type { Draft } from "../job";
import type { Name } from "../name-book";
import type { Direction } from "./directions";
import type { EntryCells } from "./read-entry";

export type EntryDraft = Draft &
  Direction & {
    entry: EntryCells;
    account: Name;
    /** The category, or a transfer's other account. */
    target: Name;
    order: Name;
    vehicle: Name | null;
    driver: Name | null;
    /** An entry that names an order and no vehicle or driver takes the order's. */
    orderLinks: Pick<OrderRow, "vehicleId" | "driverMemberId"> | undefined;
    resembles: { note: string | null; createdBy: string } | null;
  };

export const isRefund = ({ type, incoming }: Direction): boolean =>
  type !== "transfer" && incoming !== (type === "income");

/** The accounts that a transfer goes from and to. */
export const endsOf = ({ incoming, account, target }: EntryDraft): [from: Name, to: Name] =>
  incoming ? [target, account] : [account, target];
