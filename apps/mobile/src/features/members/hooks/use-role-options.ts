import { roles, type Role } from "@waytally/shared";
import type { Option } from "@/components/ui";
import { useTranslation } from "@/i18n";

/** From the role that may do least, each with what it allows. */
export function useRoleOptions(): Option<Role>[] {
  const { t } = useTranslation();
  return roles
    .map((value) => ({ value, label: t(`common.role.${value}`), detail: t(`members.roles.${value}`) }))
    .reverse();
}
