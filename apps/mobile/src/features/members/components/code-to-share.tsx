import { useMutation } from "@tanstack/react-query";
import type { Instant } from "@waytally/shared";
import type { ReactNode } from "react";
import { Banner, Button, IconButton, Pair, Row, Stack, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { getPlatform } from "@/platform";
import { layout, makeStyles, radius, space } from "@/theme";

type Props = {
  label: string;
  code: string;
  link: string;
  expiresAt: Instant;
  /** The code, the link and what to do with them, ready to send. */
  message: string;
};

export function CodeToShare({ label, code, link, expiresAt, message }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { text } = getPlatform();
  const pass = useMutation({
    async mutationFn(what: "code" | "link" | "message") {
      if (what === "message") return text.share(message);
      await text.copy(what === "code" ? code : link);
      return "copied";
    },
  });

  return (
    <Stack>
      <Stack gap="xs" style={styles.card}>
        <Text variant="caption" color="onHeroMuted" align="center">
          {label}
        </Text>
        <Text selectable variant="figure" color="onHero" align="center" maxFontSizeMultiplier={1}>
          {code}
        </Text>
        <Text variant="caption" color="onHeroAccent" align="center">
          {t("members.code.until", { when: format.dateTime(expiresAt) })}
        </Text>
      </Stack>
      <Row gap="none" justify="space-between" style={styles.link}>
        <Text selectable variant="small" style={styles.address}>
          {link}
        </Text>
        <IconButton
          icon="copy-outline"
          size={19}
          color="primary"
          label={t("members.code.copyLink")}
          onPress={() => pass.mutate("link")}
        />
      </Row>
      {/* A toast would show behind the sheet that this stands in. */}
      {pass.isSuccess && pass.data === "copied" && (
        <Banner tone="positive" text={t(`members.code.copied.${pass.variables}`)} />
      )}
      {pass.isError && <Banner tone="negative" text={t("members.code.failed")} />}
      <Pair>
        <Button variant="secondary" label={t("members.code.copyCode")} onPress={() => pass.mutate("code")} />
        <Button icon="share-outline" label={t("common.share")} onPress={() => pass.mutate("message")} />
      </Pair>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.hero,
  },
  link: { minHeight: layout.touch, paddingLeft: space.md, borderRadius: radius.md, backgroundColor: colors.band },
  address: { paddingVertical: space.sm },
}));
