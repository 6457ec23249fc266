import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function VehicleDetailScreen(): ReactNode {
  return <Screen title="VehicleDetail" />;
}
