import type { Instant } from "@waytally/shared";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

export function useWhoAndWhen(): (memberId: string, at: Instant) => { who: string; when: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberById } = useLookups();
  return (memberId, at) => ({
    who: memberById.get(memberId)?.displayName ?? t("history.formerMember"),
    when: format.dateTime(at),
  });
}
