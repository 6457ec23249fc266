import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTranslation } from "@/i18n";
import { space, useWide } from "@/theme";
import { IconButton } from "./button";
import { ConfirmHost } from "./confirm";
import { ErrorBoundary } from "./error-boundary";
import { Overlay } from "./overlay";
import { Row, Stack } from "./stack";
import { Text } from "./text";

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** iOS calls it once the sheet has gone. */
  onDismiss?: () => void;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet on a phone, and a dialog at the desk. */
export function Sheet({ title, scroll = true, flush, footer, children, ...overlay }: Props): ReactNode {
  const { t } = useTranslation();
  const padding = flush ? styles.flush : styles.body;
  return (
    <Overlay label={title} place={useWide() ? "dialog" : "sheet"} {...overlay}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <IconButton icon="close" label={t("common.close")} onPress={overlay.onClose} />
      </Row>
      <ErrorBoundary>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fixed, padding]}>{children}</View>
        )}
      </ErrorBoundary>
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
      {overlay.visible && <ConfirmHost />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.edge, paddingRight: space.sm, paddingTop: space.sm },
  body: { gap: space.lg, paddingHorizontal: space.edge, paddingTop: space.xs, paddingBottom: space.edge },
  flush: { paddingHorizontal: space.xs, paddingBottom: space.md },
  fixed: { flexShrink: 1 },
  footer: { paddingHorizontal: space.edge, paddingBottom: space.edge },
});
