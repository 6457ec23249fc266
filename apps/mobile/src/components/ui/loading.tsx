import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "@/i18n";
import { makeStyles, radius, space, useTheme } from "@/theme";
import { Row, Stack } from "./stack";

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={useTheme().colors.primary} style={useStyles().spinner} />
  );
}

/** The outline of a list, while it loads. */
export function Skeleton({ rows = 4, hero }: { rows?: number; hero?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t("common.loading")}>
      {hero && <View style={styles.hero} />}
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md" style={[styles.row, { opacity: 1 - row / (rows + 1) }]}>
          <View style={styles.tile} />
          <Stack grow gap="sm">
            <View style={[styles.line, { width: row % 2 ? "50%" : "65%" }]} />
            <View style={styles.line} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  spinner: { flexGrow: 1, padding: space.lg },
  hero: { height: 84, borderRadius: radius.lg, backgroundColor: colors.border },
  row: {
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tile: { width: 36, height: 36, borderRadius: radius.sm, backgroundColor: colors.band },
  line: { width: "35%", height: 10, borderRadius: radius.pill, backgroundColor: colors.band },
}));
