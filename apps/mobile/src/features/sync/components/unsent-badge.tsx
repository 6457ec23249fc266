import type { ReactNode } from "react";
import { Badge } from "@/components/ui";
import { useTranslation } from "@/i18n";
import type { UnsentState } from "../lines-with-unsent";

type Props = { state: UnsentState | undefined };

export function UnsentBadge({ state }: Props): ReactNode {
  const { t } = useTranslation();
  return state && <Badge tone={state === "refused" ? "negative" : "warning"} label={t(`sync.badge.${state}`)} />;
}
