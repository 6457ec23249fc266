import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { layout, makeStyles, radius, space } from "@/theme";
import { ERASE } from "../keypad-text";

type Props = {
  /** Three rows in place of four, for a short screen. */
  compact?: boolean;
  onKey: (key: string) => void;
};

export function Keypad({ compact, onKey }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalSign } = useFormat();
  const rows = compact
    ? [[..."123", ERASE], [..."456", decimalSign], [..."7890"]]
    : [[..."123"], [..."456"], [..."789"], [decimalSign, "0", ERASE]];
  return (
    <View role="group" aria-label={t("entries.keypad")} style={styles.pad}>
      {rows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            // Whoever has a Tab key also has digits.
            <Tap
              key={key}
              tabIndex={-1}
              aria-label={key === ERASE ? t("entries.erase") : undefined}
              onPress={() => onKey(key)}
              style={styles.key}
            >
              {key === ERASE ? (
                <Icon name="backspace-outline" size={22} />
              ) : (
                <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.digit}>
                  {key}
                </Text>
              )}
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pad: { gap: space.xs },
  row: { flexDirection: "row", gap: 6 },
  key: {
    flex: 1,
    minHeight: layout.touch,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  digit: { fontSize: 21, userSelect: "none" },
}));
