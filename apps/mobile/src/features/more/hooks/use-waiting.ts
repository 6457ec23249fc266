import { routes } from "@waytally/shared";
import { useDueRecurring } from "@/features/recurring";
import { useApiList } from "@/hooks/api";
import { useCan } from "@/store/session-store";

/** What waits for this user to act, behind the rows of More. */
export function useWaiting(): { leave: number; recurring: number } {
  const decides = useCan()("leave.decide");
  const requests = useApiList(routes.leave.list, decides ? { status: "pending" } : null);
  return { leave: requests.data?.length ?? 0, recurring: useDueRecurring().length };
}

/** Reminders are counted on the Vehicles tab, and unsent items have a banner of their own. */
export function useMoreCount(): number {
  const { leave, recurring } = useWaiting();
  return leave + recurring;
}
