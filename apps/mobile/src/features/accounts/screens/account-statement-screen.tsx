import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function AccountStatementScreen(): ReactNode {
  return <Screen title="AccountStatement" />;
}
