import { routes, type Customer, type CustomerStatement, type DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Amount,
  Card,
  CardNote,
  DetailRow,
  Divider,
  ListRow,
  PillButton,
  QueryState,
  RangePicker,
  Row,
  Spinner,
  Stack,
  Text,
  toast,
  type IconName,
} from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiQuery, useDownload } from "@/hooks/api";
import { useLanguage, useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { space } from "@/theme";

/** The PDF holds them all. */
const MOST_LINES_SHOWN = 200;

type Props = { customer: Customer; period: DayRange; onPeriodChange: (period: DayRange) => void };

export function StatementCard({ customer: { id, name }, period, onPeriodChange }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Another period's figures must not stand under this one's name.
  const statement = useApiQuery(routes.statements.customer, { id, ...period }, { keepPrevious: false });
  const pdf = useDownload(routes.statements.customerPdf);
  const print = () =>
    pdf.mutate(
      {
        input: { id, ...period, language },
        name: `${t("customers.statement.title")} ${name} ${period.from} ${period.to}.pdf`,
      },
      { onError: toast.failure },
    );

  return (
    <Card flush title={t("customers.statement.title")}>
      <Row wrap justify="space-between" style={styles.inset}>
        <RangePicker value={period} onChange={onPeriodChange} />
        <PillButton icon="share-outline" label={t("common.sharePdf")} loading={pdf.isPending} onPress={print} />
      </Row>
      <QueryState query={statement} skeleton={<Spinner />}>
        {({ openingCents, lines, closingCents }) => (
          <>
            <DetailRow label={t("common.openingBalance")}>
              <Amount cents={openingCents} />
            </DetailRow>
            <Divider />
            {lines.length > MOST_LINES_SHOWN && (
              <CardNote>{t("customers.statement.earlier", { count: lines.length - MOST_LINES_SHOWN })}</CardNote>
            )}
            {lines.length === 0 && <CardNote>{t("customers.statement.empty")}</CardNote>}
            {lines.slice(-MOST_LINES_SHOWN).map((line, index) => (
              <StatementRow key={index} line={line} customerId={id} />
            ))}
            <Divider />
            <DetailRow label={t("customers.statement.closing")}>
              <Amount variant="subheading" cents={closingCents} />
            </DetailRow>
          </>
        )}
      </QueryState>
    </Card>
  );
}

type Line = CustomerStatement["lines"][number];

const icons: Partial<Record<Line["kind"], IconName>> = {
  order: "document-text-outline",
  payment: "cash-outline",
  refund: "return-down-back-outline",
};

function StatementRow({ line, customerId }: { line: Line; customerId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, reference, orderId, entryId } = line;
  const open = () => {
    if (entryId && orderId) navigation.navigate("EntryEdit", { id: entryId });
    else if (entryId) navigation.navigate("PaymentEdit", { customerId, id: entryId });
    else if (orderId) navigation.navigate("OrderDetail", { id: orderId });
  };
  const title =
    kind === "order"
      ? reference
      : kind === "payment" || kind === "refund"
        ? t(`customers.statement.${kind}`)
        : t(`common.adjustmentReason.${kind}`);
  return (
    <ListRow
      icon={icons[kind] ?? "options-outline"}
      tone={kind === "payment" ? "positive" : "neutral"}
      title={title}
      subtitle={
        <Text variant="caption" color="muted" numberOfLines={2}>
          {dotted(format.day(line.day), kind === "order" ? line.detail : reference)}
        </Text>
      }
      trailing={
        <Stack gap="none" align="flex-end">
          <Amount kind="flow" color="text" cents={line.amountCents} />
          <Amount variant="caption" color="muted" cents={line.balanceCents} />
        </Stack>
      }
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  inset: { rowGap: 0, paddingHorizontal: space.lg },
});
