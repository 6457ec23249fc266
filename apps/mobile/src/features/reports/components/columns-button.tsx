import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, CheckRow, Pair, PillButton, Sheet } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { space } from "@/theme";

type Props = {
  /** The first one always stays. */
  columns: readonly { key: string; title: string }[];
  visible: readonly string[];
  onChange: (visible: string[]) => void;
};

export function ColumnsButton({ columns, visible, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const keys = columns.map(({ key }) => key);
  return (
    <>
      <PillButton icon="options-outline" label={t("reports.columns.title")} onPress={sheet.open} />
      <Sheet
        flush
        title={t("reports.columns.title")}
        visible={sheet.visible}
        onClose={sheet.close}
        footer={<Button label={t("common.done")} onPress={sheet.close} />}
      >
        <View style={styles.shortcuts}>
          <Pair>
            <PillButton label={t("common.selectAll")} onPress={() => onChange(keys)} />
            <PillButton label={t("common.selectNone")} onPress={() => onChange(keys.slice(0, 1))} />
          </Pair>
        </View>
        {columns.map(({ key, title }, index) => (
          <CheckRow
            key={key}
            label={title}
            value={visible.includes(key)}
            disabled={index === 0}
            trailing={index === 0 && t("reports.columns.always")}
            onChange={(ticked) => onChange(keys.filter((other) => (other === key ? ticked : visible.includes(other))))}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ shortcuts: { paddingHorizontal: space.lg } });
