import { cashEffectCents, sumOf } from "@waytally/shared";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { BackHandler, Platform } from "react-native";
import { Amount, IconButton, PillButton, Row, Text } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { makeStyles, radius, space, useSplit } from "@/theme";
import type { Selection } from "../hooks/use-selection";
import { BulkEditSheet } from "./bulk-edit-sheet";

type Props = { selection: Selection };

export function SelectionBar({ selection: { entries, clear } }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const table = useSplit();
  const sheet = useDisclosure();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        clear();
        return true;
      });
      return () => listener.remove();
    }, [clear]),
  );

  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="close" size={20} label={t("ledger.select.stop")} onPress={clear} />
      <Row grow wrap role="status" style={styles.count}>
        <Text variant="strong">{t("ledger.select.count", { count: entries.length })}</Text>
        {entries.length > 0 && <Amount kind="flow" variant="small" cents={sumOf(entries, cashEffectCents)} />}
      </Row>
      {table && (
        <Text variant="caption" color="muted" style={styles.keys}>
          {t("ledger.select.keys")}
        </Text>
      )}
      <PillButton
        variant="primary"
        icon="create-outline"
        label={t("ledger.bulk.open")}
        disabled={entries.length === 0}
        onPress={sheet.open}
      />
      {sheet.visible && <BulkEditSheet entries={entries} onClose={sheet.close} onSaved={clear} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingRight: 6, borderRadius: radius.xl, backgroundColor: colors.band },
  count: { rowGap: 0 },
  keys: { marginRight: space.md },
}));
