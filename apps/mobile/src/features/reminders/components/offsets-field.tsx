import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { routes, shiftDay, type Day } from "@waytally/shared";
import * as z from "zod";
import { FormSheet, NumberField, useApiForm, useField, type FieldProps } from "@/components/form";
import { Chip, ChipRow, FieldFrame, PillButton } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";

const USUAL_OFFSETS = [30, 14, 7, 3, 1, 0];
const otherOffset = z.object({ days: routes.reminders.create.input.shape.offsetsDays.element });

function OtherOffsetSheet({ onAdd, onClose }: { onAdd: (days: number) => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    check: otherOffset,
    defaultValues: { days: null },
    submit: async ({ days }) => onAdd(days),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t("reminders.form.warn")} saveLabel={t("common.add")} onClose={onClose}>
      <NumberField autoFocus form={form} name="days" label={t("reminders.form.daysBefore")} />
    </FormSheet>
  );
}

/** The days ahead on which a reminder speaks up. */
export function OffsetsField<Values extends FieldValues>({
  form,
  name,
  label,
  dueDate,
}: FieldProps<Values> & { dueDate: Day | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange, error } = useField<number[], Values>(form, name);
  const [adding, setAdding] = useState(false);
  const furthestFirst = (days: number[]) => [...new Set(days)].sort((a, b) => b - a);
  const add = (days: number) => onChange(furthestFirst([...value, days]));
  const warnedOn = dueDate && dotted(...furthestFirst(value).map((days) => format.day(shiftDay(dueDate, -days))));
  const hint = warnedOn ? t("reminders.form.warnHint", { days: warnedOn }) : undefined;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipRow wrap>
        {furthestFirst([...USUAL_OFFSETS, ...value]).map((days) => (
          <Chip
            key={days}
            label={days === 0 ? t("reminders.form.onTheDay") : t("common.days", { count: days })}
            selected={value.includes(days)}
            onPress={() => (value.includes(days) ? onChange(value.filter((other) => other !== days)) : add(days))}
          />
        ))}
        <PillButton icon="add" label={t("reminders.form.otherOffset")} onPress={() => setAdding(true)} />
      </ChipRow>
      {adding && <OtherOffsetSheet onAdd={add} onClose={() => setAdding(false)} />}
    </FieldFrame>
  );
}
