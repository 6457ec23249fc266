import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function AccountsScreen(): ReactNode {
  return <Screen title="Accounts" />;
}
