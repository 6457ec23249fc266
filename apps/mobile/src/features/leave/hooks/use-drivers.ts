import type { Option } from "@/components/ui";
import { useLookups } from "@/hooks/api";

/** The active drivers, as a picker offers them. */
export function useDriverOptions(): Option[] {
  const { members } = useLookups();
  return members
    .filter(({ role, active }) => role === "driver" && active)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
}
