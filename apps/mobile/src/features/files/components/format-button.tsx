import type { TableFormat } from "@waytally/shared";
import { useRef, type ReactNode } from "react";
import { Platform } from "react-native";
import { IconButton, ListRow, PillButton, Sheet, type IconName } from "@/components/ui";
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
  const picked = useRef<TableFormat>(undefined);

  const handOver = () => {
    if (picked.current) onPick(picked.current);
    picked.current = undefined;
  };
  const pick = (format: TableFormat) => {
    picked.current = format;
    sheet.close();
    // iOS cannot open its share sheet while this one is still leaving.
    if (Platform.OS !== "ios") handOver();
  };

  return (
    <>
      {iconOnly ? (
        <IconButton label={title} icon={icon} loading={busy} onPress={sheet.open} />
      ) : (
        <PillButton label={label} aria-label={title} icon={icon} loading={busy} onPress={sheet.open} />
      )}
      <Sheet flush visible={sheet.visible} title={title} onClose={sheet.close} onDismiss={handOver}>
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
