import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function SignUpScreen(): ReactNode {
  return <Screen title="SignUp" />;
}
