import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function VehiclesScreen(): ReactNode {
  return <Screen title="Vehicles" />;
}
