import type { AgendaItem, Due, DueState } from "@waytally/shared";
import { useMemo } from "react";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";

export type DueWords = {
  title(item: AgendaItem): string;
  /** "30 May or 110,000 km" */
  when(due: Due): string;
  /** "In 5 days · 1,200 km to go" */
  howFar(state: Pick<DueState, "daysLeft" | "kmLeft">): string;
};

export function useDueWords(): DueWords {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const days = (left: number): string =>
      left === 0
        ? t("common.dueToday")
        : t(left < 0 ? "reminders.daysOver" : "reminders.daysLeft", { count: Math.abs(left) });
    const distance = (left: number): string =>
      t(left < 0 ? "reminders.distanceOver" : "reminders.distanceLeft", { distance: format.distance(Math.abs(left)) });
    return {
      title: (item) => item.reminder?.title ?? t("reminders.kind.maintenance"),
      when({ dueDate, dueOdometerKm }) {
        if (dueDate === null) return format.distance(dueOdometerKm);
        const day = format.day(dueDate);
        return dueOdometerKm === null
          ? day
          : t("reminders.dayOrDistance", { day, distance: format.distance(dueOdometerKm) });
      },
      howFar({ daysLeft, kmLeft }) {
        // Once one limit is passed, what is left of the other no longer matters.
        const passed = Math.min(daysLeft ?? 0, kmLeft ?? 0) < 0;
        const told = (left: number | null): left is number => left !== null && left < 0 === passed;
        return dotted(told(daysLeft) && days(daysLeft), told(kmLeft) && distance(kmLeft));
      },
    };
  }, [t, format]);
}
