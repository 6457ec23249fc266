import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function VehicleCostsScreen(): ReactNode {
  return <Screen title="VehicleCosts" />;
}
