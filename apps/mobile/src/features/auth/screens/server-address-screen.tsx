import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ServerAddressScreen(): ReactNode {
  return <Screen title="ServerAddress" />;
}
