import { routes } from "@waytally/shared";
import { useLocales } from "expo-localization";
import type { ReactNode } from "react";
import { SaveBar, useApiForm } from "@/components/form";
import { useFormat } from "@/hooks";
import { useApiMutation, useNewId } from "@/hooks/api";
import { useLanguage, useTranslation } from "@/i18n";
import { likelySettings } from "../regions";
import { FleetNameField, RegionFields, type FleetValues } from "./fleet-fields";

export function CreateFleetForm(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [locale] = useLocales();
  // With no fleet yet, this is the device's zone.
  const { timeZone } = useFormat();
  const id = useNewId();
  const create = useApiMutation(routes.fleets.create);
  const defaultValues: FleetValues = { name: "", ...likelySettings(timeZone, locale) };
  const form = useApiForm({
    check: routes.fleets.create,
    defaultValues,
    submit: (input) => create.mutateAsync({ ...input, id, language }),
  });
  return (
    <>
      <FleetNameField form={form} />
      <RegionFields form={form} />
      <SaveBar form={form} saveLabel={t("settings.fleet.create")} />
    </>
  );
}
