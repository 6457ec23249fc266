import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function OrderDetailScreen(): ReactNode {
  return <Screen title="OrderDetail" />;
}
