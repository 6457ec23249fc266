import { centsToDecimal } from "@waytally/shared";
import type { ReactNode, RefObject } from "react";
import { Platform, TextInput, View } from "react-native";
import { ErrorLine, Icon, Row, Tap, Text, type IconName, type TapProps } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useFleet } from "@/store/session-store";
import { fonts, layout, makeStyles, radius, space, useTheme, useWide } from "@/theme";
import type { AmountControl } from "../hooks/use-amount";

type MarkProps = TapProps & { label: string; icon: IconName; on: boolean };

/** A small control on the navy card, gold while it says something about the amount. */
export function AmountMark({ label, icon, on, ...rest }: MarkProps): ReactNode {
  const styles = useStyles();
  const color = on ? "onAccent" : "onHero";
  return (
    <Tap style={styles.markTarget} face={[styles.mark, on && styles.markOn]} {...rest}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </Tap>
  );
}

type Props = { amount: AmountControl; inputRef: RefObject<TextInput | null>; children: ReactNode };

export function AmountCard({ amount: { typed, type, error, register }, inputRef, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { decimalSign } = useFormat();
  const { currency } = useFleet();
  const wide = useWide();
  const inBrowser = Platform.OS === "web";
  return (
    <>
      <View style={styles.card}>
        <Row>
          <Text variant="label" color="onHeroMuted" maxFontSizeMultiplier={1.2} style={styles.currency}>
            {currency}
          </Text>
          <TextInput
            ref={(input) => {
              inputRef.current = input;
              register(input);
            }}
            aria-label={t("common.amount")}
            aria-invalid={Boolean(error)}
            autoFocus={inBrowser}
            autoComplete="off"
            // On a phone only the keypad below writes here, and the system's stays down.
            readOnly={!inBrowser && !wide}
            inputMode={wide ? "decimal" : "none"}
            maxFontSizeMultiplier={1}
            placeholder={centsToDecimal(0, decimalSign)}
            placeholderTextColor={colors.onHeroMuted}
            value={typed}
            onChangeText={type}
            style={[styles.amount, typed.length > 7 && styles.long]}
          />
        </Row>
        <View style={styles.marks}>{children}</View>
      </View>
      <ErrorLine text={error} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.hero,
  },
  currency: { flexShrink: 0 },
  amount: {
    flex: 1,
    minWidth: 0,
    height: 52,
    padding: 0,
    textAlign: "right",
    fontFamily: fonts.bold,
    fontSize: 42,
    fontVariant: ["tabular-nums"],
    color: colors.onHero,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  long: { fontSize: 32 },
  marks: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -6 },
  markTarget: {
    minHeight: layout.touch,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  mark: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.heroRaised,
  },
  markOn: { backgroundColor: colors.accent },
}));
