import { reminderKinds, routes, type Reminder } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  ChipsField,
  DayField,
  DistanceField,
  FormScreen,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  useApiForm,
} from "@/components/form";
import { Pair, PillButton, useVehicleOptions } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiMutation, useLookups, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { useMarkDone } from "../hooks/use-mark-done";
import { askForNotifications } from "../hooks/use-notification-permission";
import { kindGlyphs } from "../kind-glyphs";
import { OffsetsField } from "./offsets-field";

const repeats = ["never", "months", "days"] as const;

const blank = {
  ...{ title: "", kind: "insurance", dueDate: null, dueOdometerKm: null, offsetsDays: [30, 7, 1] },
  ...{ repeatDays: null, repeatMonths: null, repeatKm: null, done: false, version: undefined },
};

type Props = { reminder?: Reminder; vehicleId?: string };

export function ReminderForm({ reminder, vehicleId: startVehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const markDone = useMarkDone();
  const { vehicleById } = useLookups();
  const vehicleOptions = useVehicleOptions({ keep: reminder?.vehicleId ?? startVehicleId });
  const save = useSaveRecord(routes.reminders, reminder);
  const remove = useApiMutation(routes.reminders.remove);
  const kinds = reminderKinds.map((value) => ({ value, label: t(`reminders.kind.${value}`), icon: kindGlyphs[value] }));
  const titleOf = (kind: string) => (kind === "custom" ? undefined : kinds.find(({ value }) => value === kind)?.label);

  const form = useApiForm({
    check: routes.reminders.create,
    defaultValues: {
      ...(reminder ?? { ...blank, vehicleId: startVehicleId ?? null }),
      repeat: reminder?.repeatMonths ? "months" : reminder?.repeatDays ? "days" : "never",
    },
    prepare: ({ repeat, ...values }) => ({
      ...values,
      title: values.title || titleOf(values.kind),
      // An interval that was chosen and left empty is sent as 0, which the form then points at.
      repeatDays: repeat === "days" ? (values.repeatDays ?? 0) : null,
      repeatMonths: repeat === "months" ? (values.repeatMonths ?? 0) : null,
      ...(!values.vehicleId && { dueOdometerKm: null, repeatKm: null }),
    }),
    submit: (input, values) => save(input, values, { done: values.done }),
    onSaved() {
      goBack();
      void askForNotifications();
    },
  });
  const [kind, repeat, vehicleId, dueDate] = useWatch({
    control: form.control,
    name: ["kind", "repeat", "vehicleId", "dueDate"],
  });
  const vehicle = vehicleById.get(vehicleId ?? "");

  return (
    <FormScreen
      form={form}
      title={t(reminder ? "reminders.one" : "reminders.new")}
      actions={
        reminder &&
        !reminder.done &&
        !form.dirty && (
          <PillButton
            icon="checkmark"
            label={t("reminders.markDone")}
            onPress={() => void markDone(reminder).then((done) => done && goBack())}
          />
        )
      }
      remove={
        reminder && { title: t("reminders.form.deleteQuestion"), run: () => remove.mutateAsync({ id: reminder.id }) }
      }
    >
      <ChipsField form={form} name="kind" label={t("common.type")} options={kinds} />
      <TextField form={form} name="title" label={t("reminders.form.title")} placeholder={titleOf(kind)} />
      <SelectField
        form={form}
        name="vehicleId"
        label={t("common.vehicle")}
        noneLabel={t("reminders.form.wholeFleet")}
        options={vehicleOptions}
      />
      <DayField form={form} name="dueDate" label={t("reminders.form.dueDate")} />
      <ChipsField
        segmented
        form={form}
        name="repeat"
        label={t("reminders.form.repeat")}
        options={repeats.map((value) => ({ value, label: t(`reminders.form.repeats.${value}`) }))}
      />
      {repeat === "months" && <NumberField form={form} name="repeatMonths" label={t("common.monthsBetween")} />}
      {repeat === "days" && <NumberField form={form} name="repeatDays" label={t("common.daysBetween")} />}
      {vehicle && (
        <Pair>
          <DistanceField
            form={form}
            name="dueOdometerKm"
            label={t("reminders.form.dueOdometer")}
            hint={t("reminders.form.odometerNow", { distance: format.distance(vehicle.odometerKm) })}
          />
          <DistanceField
            form={form}
            name="repeatKm"
            label={t("reminders.form.everyDistance")}
            placeholder={t("common.optional")}
          />
        </Pair>
      )}
      <OffsetsField form={form} name="offsetsDays" label={t("reminders.form.warn")} dueDate={dueDate} />
      {reminder?.done && <SwitchField form={form} name="done" label={t("common.done")} />}
    </FormScreen>
  );
}
