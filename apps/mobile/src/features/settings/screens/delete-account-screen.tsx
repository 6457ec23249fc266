import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function DeleteAccountScreen(): ReactNode {
  return <Screen title="DeleteAccount" />;
}
