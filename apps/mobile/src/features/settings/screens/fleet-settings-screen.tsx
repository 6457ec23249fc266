import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function FleetSettingsScreen(): ReactNode {
  return <Screen title="FleetSettings" />;
}
