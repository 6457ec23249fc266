import { balanceBases, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormScreen, RadioField, useApiForm } from "@/components/form";
import { toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { changesOf } from "@/lib/changes";
import { useGoBack } from "@/navigation";
import { useFleet } from "@/store/session-store";
import { FleetNameField, RegionFields, type FleetValues } from "../components/fleet-fields";

export function FleetSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, createdAt, ...settings } = useFleet();
  const update = useApiMutation(routes.fleets.update);
  const defaultValues: FleetValues = settings;
  const form = useApiForm({
    check: routes.fleets.create,
    defaultValues,
    submit: (input, { version }) => update.mutateAsync({ ...changesOf(settings, input), id, version }),
    onSaved() {
      toast.success(t("common.saved"));
      goBack();
    },
  });
  const bases = balanceBases.map((value) => ({
    value,
    label: t(`settings.fleet.bases.${value}.name`),
    detail: t(`settings.fleet.bases.${value}.meaning`),
  }));

  return (
    <FormScreen form={form} title={t("settings.fleet.title")}>
      <FleetNameField form={form} />
      <RadioField form={form} name="balanceBasis" label={t("settings.fleet.basis")} options={bases} />
      <RegionFields existing form={form} />
    </FormScreen>
  );
}
