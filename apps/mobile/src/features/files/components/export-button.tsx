import { routes, type InputOf, type Routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { useToday } from "@/hooks";
import { useLanguage, useTranslation } from "@/i18n";
import { useFileDownload } from "../hooks/use-file-download";
import { FormatButton } from "./format-button";

export type ExportKind = "ledger" | "orders" | "periods" | "receivables";

type FilterOf<Kind extends ExportKind> = Omit<InputOf<Routes["exports"][Kind]>, "format" | "language">;
type Props = { [Kind in ExportKind]: { kind: Kind; filter?: FilterOf<Kind> } }[ExportKind];

export function ExportButton({ kind, filter, iconOnly }: Props & { iconOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const download = useFileDownload(routes.exports[kind]);
  const what = t(`files.export.${kind}`);
  return (
    <FormatButton
      label={t("common.export")}
      title={t("files.export.of", { what })}
      icon="share-outline"
      iconOnly={iconOnly}
      busy={download.busy}
      onPick={(format) => download.start({ ...filter, format, language }, `${what} ${today}.${format}`)}
    />
  );
}
