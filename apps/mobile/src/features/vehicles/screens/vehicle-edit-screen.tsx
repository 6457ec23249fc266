import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function VehicleEditScreen(): ReactNode {
  return <Screen title="VehicleEdit" />;
}
