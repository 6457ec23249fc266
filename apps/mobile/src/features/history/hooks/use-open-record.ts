import type { Change } from "@waytally/shared";
import { useNavigation } from "@/navigation";

/** The way to the record of which this is the latest change, if it can still be seen. */
export function useOpenRecord(latest: Change | undefined): (() => void) | undefined {
  const { navigate } = useNavigation();
  if (!latest) return undefined;
  const { kind, recordId: id, after } = latest;
  if (!after) return kind === "entry" ? () => navigate("DeletedEntries") : undefined;
  return {
    entry: () => navigate("EntryEdit", { id }),
    transfer: () => navigate("TransferEdit", { id }),
    order: () => navigate("OrderDetail", { id }),
    adjustment: () => navigate("OrderDetail", { id: String(after.orderId) }),
    account: () => navigate("AccountStatement", { id }),
    category: () => navigate("CategoryEdit", { id }),
    customer: () => navigate("CustomerDetail", { id }),
    settlement: () => navigate("SettlementDetail", { id }),
    month: () => navigate("ClosedMonths"),
    import: () => navigate("ImportHistory"),
  }[kind];
}
