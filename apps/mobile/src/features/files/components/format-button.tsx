import type { TableFormat } from "@waytally/shared";
import type { ReactNode } from "react";
import { IconButton, ListRow, PillButton, Sheet, useAfterDismiss, type IconName } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";

type Props = {
  label: string;
  title: string;
  icon: IconName;
  /** For a crowded header. */
  iconOnly?: boolean;
  busy: boolean;
  onPick: (format: TableFormat) => void;
};

const formats = [
  { format: "xlsx", icon: "grid-outline" },
  { format: "csv", icon: "document-text-outline" },
] as const;

/** A button that asks whether a table is wanted as XLSX or as CSV. */
export function FormatButton({ label, title, icon, iconOnly, busy, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { run, onDismiss } = useAfterDismiss();
  const pick = (format: TableFormat) => {
    sheet.close();
    run(() => onPick(format));
  };

  return (
    <>
      {iconOnly ? (
        <IconButton label={title} icon={icon} loading={busy} onPress={sheet.open} />
      ) : (
        <PillButton label={label} aria-label={title} icon={icon} loading={busy} onPress={sheet.open} />
      )}
      <Sheet flush visible={sheet.visible} title={title} onClose={sheet.close} onDismiss={onDismiss}>
        {formats.map(({ format, icon: glyph }) => (
          <ListRow
            key={format}
            icon={glyph}
            title={t(`files.format.${format}`)}
            subtitle={t(`files.format.${format}Hint`)}
            onPress={() => pick(format)}
          />
        ))}
      </Sheet>
    </>
  );
}
