import { ageBands, type AgeBand, type Owed } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Amount, Card, ProgressBar, Row, Tap, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { radius, space, type ColorName } from "@/theme";
import { useOpenOwed } from "../hooks/use-open-owed";

type Props = { owed: Owed };

const bandColors: Record<AgeBand, ColorName> = {
  upTo30Cents: "primary",
  upTo60Cents: "accent",
  upTo90Cents: "warning",
  over90Cents: "negative",
};

export function AgeingCard({ owed }: Props): ReactNode {
  const { t } = useTranslation();
  const open = useOpenOwed();
  return (
    <Card flush grow>
      <Row wrap gap="none" style={styles.bands}>
        {ageBands.map((band) => (
          <Tap key={band} style={styles.band} onPress={owed[band] > 0 ? () => open(band) : undefined}>
            <Text variant="caption" color="muted">
              {t(`customers.age.${band}`)}
            </Text>
            <Amount cents={owed[band]} color={owed[band] > 0 ? "text" : "muted"} />
            <View aria-hidden>
              <ProgressBar
                share={owed[band] / owed.unreceivedCents}
                color={bandColors[band]}
                label={t(`customers.age.${band}`)}
              />
            </View>
          </Tap>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bands: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  band: { minWidth: "50%", flexGrow: 1, gap: 2, padding: space.sm, borderRadius: radius.sm },
});
