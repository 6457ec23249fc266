import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function PaymentEditScreen(): ReactNode {
  return <Screen title="PaymentEdit" />;
}
