import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function OrdersScreen(): ReactNode {
  return <Screen title="Orders" />;
}
