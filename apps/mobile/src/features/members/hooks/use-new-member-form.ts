import { routes, type Member, type Role } from "@waytally/shared";
import { useApiForm, type ApiForm } from "@/components/form";
import { useApiMutation, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { pettyCashName } from "@/lib/petty-cash-name";

export type MemberValues = { version?: number; displayName: string; phone: string; role: Role; pettyCash?: boolean };

/** Adds a member with no login and, for a driver, the petty-cash account without which they can book nothing. */
export function useNewMemberForm(onSaved: (member: Member) => void, displayName = ""): ApiForm<MemberValues> {
  const { t } = useTranslation();
  const id = useNewId();
  const accountId = useNewId();
  const create = useApiMutation(routes.members.create);
  const update = useApiMutation(routes.members.update);
  const openAccount = useApiMutation(routes.accounts.create);
  const defaultValues: MemberValues = { displayName, phone: "", role: "driver", pettyCash: true };

  return useApiForm({
    check: routes.members.create,
    defaultValues,
    async submit(input, { pettyCash }) {
      // If only the account failed last time, the member exists, and takes whatever has been typed since.
      const member = await (create.isSuccess ? update : create).mutateAsync({ ...input, id });
      if (pettyCash && member.role === "driver") {
        const name = pettyCashName(t, member.displayName);
        await openAccount.mutateAsync({ id: accountId, name, kind: "petty_cash", authorizedDriverId: id });
      }
      return member;
    },
    onSaved,
  });
}
