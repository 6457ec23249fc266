import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function MaintenanceEditScreen(): ReactNode {
  return <Screen title="MaintenanceEdit" />;
}
