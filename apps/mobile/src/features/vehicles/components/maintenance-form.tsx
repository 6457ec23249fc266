import { maintenanceKinds, routes, type MaintenanceRecord, type Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  AmountField,
  ChipsField,
  DayField,
  DistanceField,
  FormScreen,
  NoteField,
  SelectField,
  SwitchField,
  TextField,
  useApiForm,
  useOdometerCheck,
} from "@/components/form";
import { Banner, confirm, OverflowMenu, Pair, toast, useAccountOptions } from "@/components/ui";
import { bankAccount } from "@/features/accounts";
import { useToday } from "@/hooks";
import { useAccounts, useApiMutation, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";

type Props = { vehicle: Vehicle; record?: MaintenanceRecord };

function RemoveMenu({ record, onRemoved }: { record: MaintenanceRecord; onRemoved: () => void }): ReactNode {
  const { t } = useTranslation();
  const remove = useApiMutation(routes.maintenance.remove);
  const item = (label: string, expense: "keep" | "delete") => ({
    label,
    icon: "trash-outline" as const,
    danger: true,
    async onPress() {
      if (
        !(await confirm({
          title: t("vehicles.records.deleteQuestion"),
          message: label,
          confirmLabel: t("common.delete"),
          danger: true,
        }))
      )
        return;
      await remove.mutateAsync({ id: record.id, expense }).then(onRemoved, toast.failure);
    },
  });
  const linked = [item(t("vehicles.records.deleteBoth"), "delete"), item(t("vehicles.records.deleteKeeping"), "keep")];
  return <OverflowMenu items={record.entryId ? linked : [item(t("vehicles.records.delete"), "keep")]} />;
}

export function MaintenanceForm({ vehicle, record }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const goBack = useGoBack();
  const checkOdometer = useOdometerCheck();
  const accounts = useAccounts();
  const accountOptions = useAccountOptions({ keep: record?.expenseAccountId });
  const save = useSaveRecord(routes.maintenance, record);
  const blank = {
    vehicleId: vehicle.id,
    kind: "maintenance" as const,
    date: today,
    odometerKm: vehicle.odometerKm,
    items: "",
    costCents: null,
    version: undefined,
  };

  const form = useApiForm({
    check: routes.maintenance.create,
    defaultValues: {
      ...(record ?? blank),
      note: record?.note ?? "",
      book: !record || record.entryId !== null || record.costCents === 0,
      expenseAccountId: record?.expenseAccountId ?? bankAccount(accounts)?.id ?? null,
    },
    prepare: (values) => ({
      ...values,
      costCents: values.costCents ?? 0,
      expenseAccountId: values.book ? values.expenseAccountId : null,
    }),
    async submit(input, values) {
      // A correction of the vehicle's latest reading has nothing sound to be held against.
      const isNewFigure = input.odometerKm !== record?.odometerKm && vehicle.odometerKm !== record?.odometerKm;
      if (isNewFigure) await checkOdometer(vehicle, { day: input.date, odometerKm: input.odometerKm });
      return save(input, values);
    },
    fieldOf: { month_closed: "date" },
    onSaved: goBack,
  });
  const [kind, book, date, odometerKm] = useWatch({
    control: form.control,
    name: ["kind", "book", "date", "odometerKm"],
  });
  // Left on an earlier service, the latest reading would put off the next one by all that was driven since.
  const readLater = !record && odometerKm === vehicle.odometerKm && date < vehicle.odometerDay;
  const leave = () => {
    form.release();
    goBack();
  };

  return (
    <FormScreen
      form={form}
      title={t("vehicles.records.one")}
      subtitle={vehicle.plate}
      actions={record && <RemoveMenu record={record} onRemoved={leave} />}
    >
      <ChipsField
        segmented
        form={form}
        name="kind"
        label={t("common.type")}
        hint={t(`vehicles.records.kindHint.${kind}`)}
        options={maintenanceKinds.map((value) => ({ value, label: t(`vehicles.records.kind.${value}`) }))}
      />
      <Pair>
        <DayField form={form} name="date" label={t("common.date")} />
        <DistanceField form={form} name="odometerKm" label={t("common.odometer")} />
      </Pair>
      {readLater && <Banner text={t("vehicles.records.readLater")} />}
      <TextField
        form={form}
        name="items"
        label={t("vehicles.records.items")}
        placeholder={t("vehicles.records.itemsExample")}
      />
      <AmountField form={form} name="costCents" label={t("vehicles.economy.cost")} />
      <SwitchField form={form} name="book" label={t("vehicles.records.book")} hint={t("vehicles.records.bookHint")} />
      {book && (
        <SelectField form={form} name="expenseAccountId" label={t("common.paidFrom")} options={accountOptions} />
      )}
      <NoteField form={form} name="note" />
    </FormScreen>
  );
}
