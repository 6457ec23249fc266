import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function PasswordScreen(): ReactNode {
  return <Screen title="Password" />;
}
