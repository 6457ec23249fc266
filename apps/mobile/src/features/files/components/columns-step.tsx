import { importFields, type FileColumn, type ImportField } from "@waytally/shared";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { Banner, Card } from "@/components/ui";
import { useTranslation } from "@/i18n";
import type { Preview } from "../hooks/use-preview";
import { exampleFor, openChoices } from "../steps";
import { Select } from "./select";
import { SourceCard } from "./source-card";

export const columnName = (t: TFunction, columns: FileColumn[], at: number): string =>
  columns[at]?.name || t("files.columns.unnamed", { number: at + 1 });

type Props = { preview: Preview };

export function ColumnsStep({ preview }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, result, options, change } = preview;
  const fields: readonly ImportField[] = importFields[kind];
  const missing = fields.find((field) => field === exampleFor(result, "columns"));
  const fieldIn = (column: number) => fields.find((field) => options.columns?.[field] === column);
  const choices = fields.map((value) => ({ value, label: t(`files.field.${value}`) }));

  const match = (column: number, field: ImportField | null) => {
    const before = fieldIn(column);
    change({ columns: { ...options.columns, ...(before && { [before]: null }), ...(field && { [field]: column }) } });
  };

  if (!missing && openChoices("columns", result) > 0) return <SourceCard preview={preview} />;
  return (
    <>
      {missing && <Banner text={t("files.columns.ask", { field: t(`files.field.${missing}`) })} />}
      <Card title={t("files.columns.inFile")} aside={t("files.columns.meaning")}>
        {result.columns.map(({ samples }, column) => (
          <Select
            key={column}
            label={columnName(t, result.columns, column)}
            detail={samples.join(" · ") || t("files.columns.empty")}
            options={choices}
            noneLabel={t("files.columns.skip")}
            value={fieldIn(column)}
            onPick={(field) => match(column, field)}
          />
        ))}
      </Card>
      <SourceCard preview={preview} />
    </>
  );
}
