import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { PillButton, toast, type Column } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { getPlatform } from "@/platform";
import { tableCsv } from "../table-csv";

type Props<Row> = { name: string; columns: readonly Column<Row>[]; rows: readonly Row[]; disabled: boolean };

/** The file is written on the device from what is on screen, so it needs no signal. */
export function CsvButton<Row>({ name, columns, rows, disabled }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const { decimalSign } = useFormat();
  const { files } = getPlatform();
  const save = useMutation({
    mutationFn: () =>
      files.saveText({ name: `${name}.csv`, mimeType: "text/csv", text: tableCsv(columns, rows, decimalSign) }),
    onError: toast.failure,
  });
  return (
    <PillButton
      variant="primary"
      icon="share-outline"
      label={t("common.export")}
      disabled={disabled}
      loading={save.isPending}
      onPress={save.mutate}
    />
  );
}
