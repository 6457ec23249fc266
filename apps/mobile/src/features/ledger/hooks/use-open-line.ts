import { monthOf, type LedgerLine } from "@waytally/shared";
import { useCallback } from "react";
import { useLookups } from "@/hooks/api";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";

/** A transfer has no screen but its form, which a driver may not open. */
export function useMayOpen(line: LedgerLine): boolean {
  return useCan()("books.write") || line.type !== "transfer";
}

/** Opens a line in the form that made it. */
export function useOpenLine(): (line: LedgerLine) => void {
  const navigation = useNavigation();
  const { closedMonths } = useLookups();
  const office = useCan()("books.write");
  return useCallback(
    (line) => {
      const { id } = line;
      if (line.type === "transfer") {
        if (office) navigation.navigate("TransferEdit", { id });
      } else if (office && line.customerId && !line.refund && !closedMonths.has(monthOf(line.day))) {
        navigation.navigate("PaymentEdit", { id, customerId: line.customerId });
      } else navigation.navigate("EntryEdit", { id });
    },
    [navigation, office, closedMonths],
  );
}
