import { costColumns, entryTypes, routes, type Category, type EntryType } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChipsField, FormScreen, SwitchField, TextField, useApiForm, useRemoveOrHide } from "@/components/form";
import { useCategoryName } from "@/hooks";
import { useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { IconField } from "./icon-field";

type Props = { category?: Category; startType: EntryType };

export function CategoryForm({ category, startType }: Props): ReactNode {
  const { t } = useTranslation();
  const categoryName = useCategoryName();
  // Changes are measured from the name as it reads here, so that a translation is never saved as a new name.
  const shown = category && { ...category, name: categoryName(category) };
  const save = useSaveRecord(routes.categories, shown);
  const removeOrHide = useRemoveOrHide("categories");

  const form = useApiForm({
    check: routes.categories.create,
    defaultValues: {
      version: shown?.version,
      name: shown?.name ?? "",
      type: startType,
      icon: shown?.icon ?? "other",
      costColumn: shown?.costColumn ?? "other",
      outsideTrading: shown?.outsideTrading ?? false,
      hidden: shown?.hidden ?? false,
    },
    submit: (input, values) => save(input, values, { hidden: values.hidden }),
    fieldOf: { name_taken: "name" },
    onSaved: useGoBack(),
  });
  const [type, outsideTrading] = useWatch({ control: form.control, name: ["type", "outsideTrading"] });

  return (
    <FormScreen
      form={form}
      title={t(shown ? "categories.edit" : "categories.new")}
      remove={shown && { title: t("common.deleteQuestion", { name: shown.name }), run: () => removeOrHide(shown) }}
    >
      {!shown?.key && (
        <ChipsField
          segmented
          form={form}
          name="type"
          label={t("common.type")}
          options={entryTypes.map((value) => ({ value, label: t(`common.${value}`) }))}
        />
      )}
      <TextField
        form={form}
        name="name"
        label={t("common.name")}
        hint={shown?.key ? t("categories.builtInHint") : undefined}
      />
      <IconField form={form} name="icon" label={t("categories.icon")} />
      {type === "expense" && !outsideTrading && (
        <ChipsField
          form={form}
          name="costColumn"
          label={t("categories.column")}
          hint={t("categories.columnHint")}
          options={costColumns.map((value) => ({ value, label: t(`common.costColumn.${value}`) }))}
        />
      )}
      <SwitchField
        form={form}
        name="outsideTrading"
        label={t("categories.outside")}
        hint={t(`categories.outsideHint.${type}`)}
      />
      {shown && <SwitchField form={form} name="hidden" label={t("common.hidden")} hint={t("categories.hiddenHint")} />}
    </FormScreen>
  );
}
