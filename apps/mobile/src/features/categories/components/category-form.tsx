import { costColumns, entryTypes, routes, type Category, type EntryType } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChipsField, FormScreen, SwitchField, TextField, useApiForm } from "@/components/form";
import { confirm } from "@/components/ui";
import { useCategoryName } from "@/hooks";
import { useApiMutation, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { changesOf } from "@/lib/changes";
import { useGoBack } from "@/navigation";
import { hasErrorCode } from "@/services/api";
import { IconField } from "./icon-field";

type Props = { category?: Category; startType: EntryType };

export function CategoryForm({ category, startType }: Props): ReactNode {
  const { t } = useTranslation();
  const categoryName = useCategoryName();
  const id = useNewId();
  const create = useApiMutation(routes.categories.create);
  const update = useApiMutation(routes.categories.update);
  const remove = useApiMutation(routes.categories.remove);
  // Changes are measured from the name as it reads here, so that a translation is never saved as a new name.
  const shown = category && { ...category, name: categoryName(category) };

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
    submit: (input, { version, hidden }) =>
      shown
        ? update.mutateAsync({ ...changesOf(shown, { ...input, hidden }), id: shown.id, version })
        : create.mutateAsync({ ...input, id }),
    fieldOf: { name_taken: "name" },
    onSaved: useGoBack(),
  });
  const [type, outsideTrading] = useWatch({ control: form.control, name: ["type", "outsideTrading"] });

  const removeOrHide = async ({ id: ownId, name }: Category) => {
    try {
      await remove.mutateAsync({ id: ownId });
    } catch (error) {
      const offer = {
        title: t("categories.inUse.title", { name }),
        message: t("categories.inUse.message"),
        confirmLabel: t("categories.inUse.hide"),
      };
      if (!hasErrorCode(error, "in_use") || shown?.hidden || !(await confirm(offer))) throw error;
      await update.mutateAsync({ id: ownId, hidden: true });
    }
  };

  return (
    <FormScreen
      form={form}
      title={t(shown ? "categories.edit" : "categories.new")}
      remove={shown && { title: t("categories.deleteQuestion", { name: shown.name }), run: () => removeOrHide(shown) }}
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
