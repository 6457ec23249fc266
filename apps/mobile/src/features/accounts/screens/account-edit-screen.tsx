import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function AccountEditScreen(): ReactNode {
  return <Screen title="AccountEdit" />;
}
