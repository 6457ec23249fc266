import { field, leaveDays, leaveTypes, routes, type Day } from "@waytally/shared";
import { useEffect, useRef, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChipsField, DayField, FormScreen, NoteField, SelectField, useApiForm } from "@/components/form";
import { Pair, toast } from "@/components/ui";
import { useToday } from "@/hooks";
import { useApiMutation, useLookups, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack, useParams } from "@/navigation";
import { useCan, useMember } from "@/store/session-store";
import { useDriverOptions } from "../hooks/use-drivers";

const request = routes.leave.create.input.extend({ driverMemberId: field.id });

export function LeaveEditScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const goBack = useGoBack();
  const me = useMember();
  const office = useCan()("leave.oversee");
  const drivers = useDriverOptions();
  const { memberById } = useLookups();
  const [{ driverMemberId = null }] = useParams("LeaveEdit");
  const id = useNewId();
  const create = useApiMutation(routes.leave.create);
  const days: Record<"start" | "end", Day | null> = { start: today, end: today };
  const form = useApiForm({
    check: request,
    defaultValues: { driverMemberId: office ? driverMemberId : me.id, type: "personal", reason: "", ...days },
    submit: (input) => create.mutateAsync({ ...input, id }),
    onSaved() {
      toast.success(t("leave.sent"));
      goBack();
    },
  });
  const [start, end] = useWatch({ control: form.control, name: ["start", "end"] });
  const { getValues, setValue } = form;
  const startBefore = useRef(start);
  // A request is for one day until its last day is set. A half-typed first day is null, and moves nothing.
  useEffect(() => {
    if (!start || start === startBefore.current) return;
    if (getValues("end") === startBefore.current) setValue("end", start, { shouldValidate: true });
    startBefore.current = start;
  }, [start, getValues, setValue]);
  const length = start && end && start <= end ? t("common.days", { count: leaveDays({ start, end }) }) : undefined;
  return (
    <FormScreen form={form} title={t("leave.request")} saveLabel={t("leave.send")}>
      {office && (
        <SelectField
          form={form}
          name="driverMemberId"
          label={t("common.driver")}
          options={drivers}
          valueLabel={memberById.get(driverMemberId ?? "")?.displayName}
        />
      )}
      <ChipsField
        segmented
        form={form}
        name="type"
        label={t("common.type")}
        options={leaveTypes.map((value) => ({ value, label: t(`leave.type.${value}`) }))}
      />
      <Pair min={160}>
        <DayField form={form} name="start" label={t("leave.firstDay")} />
        <DayField form={form} name="end" label={t("leave.lastDay")} hint={length} />
      </Pair>
      <NoteField form={form} name="reason" label={t("leave.reason")} />
    </FormScreen>
  );
}
