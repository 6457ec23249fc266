import { agenda, routes, type AgendaItem } from "@waytally/shared";
import { useMemo } from "react";
import { useToday } from "@/hooks";
import { useApiList, useLookups } from "@/hooks/api";
import { useCan } from "@/store/session-store";

type Agenda = {
  /** Open reminders and calculated maintenance, the most urgent first. A driver gets only the maintenance. */
  items: AgendaItem[];
  /** Those that are overdue or within their warning. */
  due: AgendaItem[];
  /** Both the reminders and the vehicles have loaded. */
  ready: boolean;
};

export function useAgenda(): Agenda {
  const { vehicles, ready } = useLookups();
  const { data: reminders } = useApiList(routes.reminders.list, { done: false }, { essential: true });
  const today = useToday();
  return useMemo(() => {
    const items = agenda(reminders ?? [], vehicles, today);
    return { items, due: items.filter((item) => item.urgency !== "later"), ready: ready && reminders !== undefined };
  }, [reminders, vehicles, today, ready]);
}

/** The count for a badge. Keeping trucks serviced and insured is the office's job, so a driver's is 0. */
export function useDueCount(): number {
  const { due } = useAgenda();
  return useCan()("vehicles.manage") ? due.length : 0;
}
