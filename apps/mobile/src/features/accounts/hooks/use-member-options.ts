import type { Option } from "@/components/ui";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

/** The drivers first. An owner may drive too, and someone who has left may still have to be settled with. */
export function useMemberOptions({ withFormer = false } = {}): Option[] {
  const { t } = useTranslation();
  const { members } = useLookups();
  return members
    .filter(({ active }) => active || withFormer)
    .sort((a, b) => Number(b.active) - Number(a.active) || Number(b.role === "driver") - Number(a.role === "driver"))
    .map(({ id, displayName, role, active }) => ({
      value: id,
      label: displayName,
      detail: t(active ? `common.role.${role}` : "accounts.formerMember"),
    }));
}
