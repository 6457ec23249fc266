import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Row, Stack, Text, Wordmark } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { makeStyles, radius, space } from "@/theme";
import { RoadScene } from "./road-scene";

/** The navy head of a signed-out screen on a phone. */
export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.navy}>
      <Stack gap="none" style={styles.headerWords}>
        <Wordmark variant="figure" />
        <Text color="onHeroMuted">{t("auth.brand.tagline")}</Text>
      </Stack>
      <RoadScene width={width} />
    </View>
  );
}

const promises = ["orders", "books", "offline"] as const;
const PANEL_SHARE = 0.46;
const WIDEST_PANEL = 760;

/** The navy half of a signed-out screen at the desk. */
export function BrandPanel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = Math.min(Math.round(useWindowDimensions().width * PANEL_SHARE), WIDEST_PANEL);
  return (
    <View style={[styles.navy, { width }]}>
      <Stack gap="xxl" style={styles.panelWords}>
        <Wordmark />
        <Stack gap="xl" style={styles.pitch}>
          <Text variant="figure" color="onHero">
            {t("auth.brand.tagline")}
          </Text>
          <Stack>
            {promises.map((promise) => (
              <Row key={promise} gap="md" align="stretch">
                <View style={styles.stroke} />
                <Text color="onHeroMuted">{t(`auth.brand.${promise}`)}</Text>
              </Row>
            ))}
          </Stack>
        </Stack>
      </Stack>
      <RoadScene width={width} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  navy: { overflow: "hidden", backgroundColor: colors.hero },
  // The drawing's upper left is empty sky, which the words may share.
  headerWords: { zIndex: 1, marginBottom: -space.md, paddingHorizontal: space.edge, paddingTop: space.xl },
  panelWords: { flexGrow: 1, padding: space.xxl + space.lg },
  pitch: { marginVertical: "auto" },
  stroke: { width: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
