import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ResetPasswordScreen(): ReactNode {
  return <Screen title="ResetPassword" />;
}
