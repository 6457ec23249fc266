import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function CustomerDetailScreen(): ReactNode {
  return <Screen title="CustomerDetail" />;
}
