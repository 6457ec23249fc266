import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function OutboxScreen(): ReactNode {
  return <Screen title="Outbox" />;
}
