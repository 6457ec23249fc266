import { field, instantAt, routes, type Account, type Day } from "@waytally/shared";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { useApiForm, type ApiForm } from "@/components/form";
import { toast, type QueryLike } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiMutation, useApiQuery, useLookups, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { callApi } from "@/services/api";

type Values = { countedCents: number | null; day: Day | null; categoryId: string | null };
type Check = { form: ApiForm<Values>; countedCents: number | null; books: QueryLike<{ closingCents: number }> | null };

const check = z.object({ countedCents: field.signedCents, day: field.day, categoryId: field.id });

/** Compares a counted balance with the books' at the end of a day, and books the entry that makes them agree. */
export function useBalanceCheck(account: Account, initialDay: Day, onBooked: () => void): Check {
  const { t } = useTranslation();
  const { today, timeZone, amount } = useFormat();
  const { categories, categoryById } = useLookups();
  const entryId = useNewId();
  const book = useApiMutation(routes.entries.create);
  const upTo = (to: Day) => ({ id: account.id, to, limit: 1 });
  const other = categories.find(({ key, hidden }) => key === "other" && !hidden);
  const defaultValues: Values = { countedCents: null, day: initialDay, categoryId: other?.id ?? null };

  const form = useApiForm({
    check,
    defaultValues,
    async submit({ countedCents, day, categoryId }) {
      // Asked afresh, since the missing entry may have been booked meanwhile, by someone else or by an earlier try.
      const { closingCents } = await callApi(routes.statements.account, upTo(day));
      const surplusCents = countedCents - closingCents;
      if (surplusCents === 0) return;
      const type = categoryById.get(categoryId)?.type ?? "expense";
      await book.mutateAsync({
        id: entryId,
        type,
        categoryId,
        amountCents: Math.abs(surplusCents),
        refund: type === "expense" ? surplusCents > 0 : surplusCents < 0,
        accountId: account.id,
        driverMemberId: account.authorizedDriverId,
        occurredAt: day === today ? new Date().toISOString() : instantAt(day, "23:59", timeZone),
        note: t("accounts.check.note", { amount: amount(countedCents) }),
      });
    },
    onSaved() {
      toast.success(t("accounts.check.booked"));
      onBooked();
    },
  });

  const [day, countedCents] = useWatch({ control: form.control, name: ["day", "countedCents"] });
  const books = useApiQuery(routes.statements.account, day ? upTo(day) : null, { keepPrevious: false });
  return { form, countedCents, books: day ? books : null };
}
