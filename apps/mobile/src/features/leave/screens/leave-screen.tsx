import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function LeaveScreen(): ReactNode {
  return <Screen title="Leave" />;
}
