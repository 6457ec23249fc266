import { ageBandDays, type AgeBand } from "@waytally/shared";
import { useToday } from "@/hooks";
import { useNavigation } from "@/navigation";

export type OrderSum = AgeBand | "unreceivedCents" | "overpaidCents";

/** Opens the orders behind a figure of the receivables: one customer's, or everyone's. */
export function useOpenOwed(): (sum: OrderSum, customerId?: string) => void {
  const navigation = useNavigation();
  const days = { ...ageBandDays(useToday()), unreceivedCents: {} };
  return (sum, customerId) =>
    navigation.navigate("OrdersDrill", {
      ...(customerId && { customerId }),
      ...(sum === "overpaidCents" ? { overpaid: true } : { unpaid: true, ...days[sum] }),
    });
}
