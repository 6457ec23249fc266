import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function TransferEditScreen(): ReactNode {
  return <Screen title="TransferEdit" />;
}
