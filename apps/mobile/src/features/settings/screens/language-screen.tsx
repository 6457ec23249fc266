import { languages, type Language } from "@waytally/shared";
import type { ReactNode } from "react";
import { RadioCard } from "@/components/form";
import { Screen, Text, type Option } from "@/components/ui";
import { languageNames, useLanguageChoice, useTranslation } from "@/i18n";
import { switchLanguage } from "../switch-language";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const choice = useLanguageChoice();
  const options: Option<Language | "device">[] = [
    { value: "device", label: t("settings.language.device") },
    ...languages.map((value) => ({ value, label: languageNames[value] })),
  ];
  return (
    <Screen title={t("settings.language.title")} width="form">
      <RadioCard
        label={t("settings.language.title")}
        options={options}
        value={choice ?? "device"}
        onChange={(value) => switchLanguage(value === "device" ? null : value)}
      />
      <Text variant="small" color="muted">
        {t("settings.language.note")}
      </Text>
    </Screen>
  );
}
