import { routes, type Day, type RecurringExpense } from "@waytally/shared";
import { useToday } from "@/hooks";
import { useApiList } from "@/hooks/api";

export const isDue = ({ ended, dueDate }: RecurringExpense, today: Day): boolean => !ended && dueDate <= today;

/** The recurring expenses with an instalment to book, the oldest first. None for a driver. */
export function useDueRecurring(): RecurringExpense[] {
  const today = useToday();
  const { data = [] } = useApiList(routes.recurring.list, {});
  return data.filter((expense) => isDue(expense, today));
}
