import type { ImportOptions } from "@waytally/shared";
import type { ReactNode } from "react";
import { Banner, Card } from "@/components/ui";
import { useTranslation } from "@/i18n";
import type { Preview } from "../hooks/use-preview";
import { exampleFor } from "../steps";
import { Select } from "./select";

const encodings = [
  ...(["utf-8", "gbk", "windows-1252", "macintosh", "big5"] as const),
  ...(["windows-1250", "windows-1251", "shift_jis", "euc-kr", "utf-16le"] as const),
];
const HEADER_LINES = 40;

type Props = { preview: Preview };

/** Where in the file the table is, and how its text is written. */
export function SourceCard({ preview: { result, options, change, stale } }: Props): ReactNode {
  const { t } = useTranslation();
  const [garbled, sheetInDoubt] = (["encoding", "sheet"] as const).map((key) => exampleFor(result, key) !== undefined);
  const lines = Array.from({ length: Math.max(HEADER_LINES, options.headerLine ?? 0) + 1 }, (_, line) => ({
    value: String(line),
    label: line === 0 ? t("files.source.noHeader") : t("files.line", { line }),
  }));
  // What was chosen for the columns and rows of one table says nothing about another's.
  const readAnew = (source: ImportOptions) =>
    change({ headerLine: undefined, columns: undefined, rules: undefined, lines: undefined, ...source });

  return (
    <Card title={t("files.source.title")}>
      {garbled && <Banner text={t("files.source.encodingAsk")} />}
      {sheetInDoubt && <Banner text={t("files.source.sheetAsk")} />}
      {result.sheets.length === 0 ? (
        <Select
          label={t("files.source.encoding")}
          options={encodings.map((value) => ({ value, label: t(`files.encoding.${value}`) }))}
          value={options.encoding ?? (garbled ? null : "utf-8")}
          onPick={(encoding) => readAnew({ encoding: encoding ?? undefined })}
        />
      ) : (
        <Select
          label={t("files.source.sheet")}
          options={result.sheets.map((value) => ({ value, label: value }))}
          value={sheetInDoubt && !stale ? null : options.sheet}
          onPick={(sheet) => readAnew({ sheet: sheet ?? undefined })}
        />
      )}
      {!garbled && !sheetInDoubt && (
        <Select
          label={t("files.source.header")}
          options={lines}
          value={String(options.headerLine)}
          onPick={(line) => readAnew({ headerLine: Number(line) })}
        />
      )}
    </Card>
  );
}
