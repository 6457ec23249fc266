import type { DueState } from "@waytally/shared";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui";
import { useTranslation } from "@/i18n";

export const urgencyTones = { overdue: "negative", soon: "warning", later: undefined } as const;

type Props = Pick<DueState, "urgency">;

export function DueBadge({ urgency }: Props): ReactNode {
  const { t } = useTranslation();
  return urgency !== "later" && <Badge label={t(`reminders.urgency.${urgency}`)} tone={urgencyTones[urgency]} />;
}
