import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function DevicesScreen(): ReactNode {
  return <Screen title="Devices" />;
}
