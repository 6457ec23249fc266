import { routes, type Order } from "@waytally/shared";
import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, CardNote, PillButton, Row, Spinner, Text } from "@/components/ui";
import { LedgerRow } from "@/features/ledger";
import { useLinesWithUnsent } from "@/features/sync";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { space } from "@/theme";

type Props = { order: Order };

export function EntriesCard({ order: { id: orderId } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = useMemo(() => ({ orderId }), [orderId]);
  const ledger = useApiPages(routes.ledger.list, filter);
  const lines = useLinesWithUnsent(ledger.items, filter);
  return (
    <Card flush title={t("common.entries")}>
      {lines.map((line) => (
        <LedgerRow showDate key={line.id} line={line} orderId={orderId} />
      ))}
      {ledger.data && lines.length === 0 && <CardNote>{t("orders.noEntries")}</CardNote>}
      {/* One line, so that with no signal the proof of delivery below stays within reach. */}
      {!ledger.data &&
        (ledger.isFetching ? (
          <Spinner />
        ) : (
          <Row justify="space-between" style={styles.failed}>
            <Text variant="small" color="muted">
              {t("orders.entriesNotLoaded")}
            </Text>
            <PillButton label={t("common.retry")} onPress={() => ledger.refetch()} />
          </Row>
        ))}
      {ledger.hasNextPage && (
        <Button variant="text" label={t("common.seeAll")} onPress={() => navigation.navigate("LedgerDrill", filter)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  failed: { paddingHorizontal: space.lg },
});
