import { routes, type RecurringExpense } from "@waytally/shared";
import type { ReactNode } from "react";
import { AmountField, DayField, FormScreen, NumberField, SelectField, TextField, useApiForm } from "@/components/form";
import { Pair, useAccountOptions, useCategoryOption, useVehicleOptions } from "@/components/ui";
import { bankAccount } from "@/features/accounts";
import { categoriesToOffer } from "@/features/entries";
import { useCategoryName, useToday } from "@/hooks";
import { useAccounts, useApiMutation, useLookups, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";

type Props = { expense?: RecurringExpense };

export function RecurringForm({ expense }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const categoryOption = useCategoryOption();
  const categoryName = useCategoryName();
  const { categories, categoryById } = useLookups();
  const accounts = useAccounts();
  const accountOptions = useAccountOptions({ keep: expense?.accountId });
  const vehicleOptions = useVehicleOptions({ keep: expense?.vehicleId });
  const save = useSaveRecord(routes.recurring, expense);
  const remove = useApiMutation(routes.recurring.remove);
  const offered = categoriesToOffer(categories, "expense", true);

  const form = useApiForm({
    // On an existing expense, an end before the next instalment is how it is stopped.
    check: routes.recurring.create.input.refine(
      ({ dueDate, lastDate }) => expense || !lastDate || lastDate >= dueDate,
      {
        error: "end_before_start",
        path: ["lastDate"],
      },
    ),
    defaultValues: {
      version: expense?.version,
      title: expense?.title ?? "",
      amountCents: expense?.amountCents ?? null,
      categoryId: expense?.categoryId ?? offered.find(({ key }) => key === "loan")?.id ?? null,
      accountId: expense?.accountId ?? bankAccount(accounts)?.id ?? null,
      vehicleId: expense?.vehicleId ?? null,
      dueDate: expense?.dueDate ?? today,
      repeatMonths: expense?.repeatMonths ?? 1,
      lastDate: expense?.lastDate ?? null,
    },
    submit: save,
    onSaved: useGoBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t(expense ? "recurring.edit" : "recurring.new")}
      remove={
        expense && {
          title: t("common.deleteQuestion", { name: expense.title }),
          message: t("recurring.deleteMessage"),
          run: () => remove.mutateAsync({ id: expense.id }),
        }
      }
    >
      <TextField form={form} name="title" label={t("common.name")} placeholder={t("recurring.form.example")} />
      <Pair min={200}>
        <AmountField form={form} name="amountCents" label={t("common.amount")} />
        <SelectField
          form={form}
          name="categoryId"
          label={t("common.category")}
          valueLabel={categoryName(categoryById.get(expense?.categoryId ?? ""))}
          options={offered.map(categoryOption)}
        />
      </Pair>
      <Pair min={200}>
        <SelectField form={form} name="accountId" label={t("common.paidFrom")} options={accountOptions} />
        <SelectField
          form={form}
          name="vehicleId"
          label={t("common.vehicle")}
          noneLabel={t("common.none")}
          options={vehicleOptions}
        />
      </Pair>
      <Pair min={160}>
        <DayField form={form} name="dueDate" label={t("recurring.form.next")} />
        <NumberField form={form} name="repeatMonths" label={t("common.monthsBetween")} />
      </Pair>
      <DayField form={form} name="lastDate" label={t("recurring.form.last")} hint={t("recurring.form.lastHint")} />
    </FormScreen>
  );
}
