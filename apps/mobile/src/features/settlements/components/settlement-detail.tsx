import { routes, type Settlement } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  Amount,
  Button,
  Card,
  confirm,
  DetailRow,
  Divider,
  HeroCard,
  ListRow,
  Pair,
  QueryScreen,
  Screen,
  toast,
} from "@/components/ui";
import { RecordHistory } from "@/features/history";
import { useFormat } from "@/hooks";
import { useApiMutation, useApiQuery, useDownload, useLookups } from "@/hooks/api";
import { useLanguage, useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useTermsText } from "../hooks/use-terms-text";
import { CashCard } from "./cash-card";

type Props = { id: string; onUndone: () => void };

function Actions({ settlement, onUndone }: { settlement: Settlement; onUndone: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const pdf = useDownload(routes.settlements.pdf);
  const remove = useApiMutation(routes.settlements.remove);
  const { id, from, to } = settlement;

  const share = () =>
    pdf
      .mutateAsync({ input: { id, language }, name: `${t("settlements.one")} ${from} ${to}.pdf` })
      .catch(toast.failure);
  const undo = async () => {
    const question = { title: t("settlements.undo.title"), message: t("settlements.undo.message") };
    if (!(await confirm({ ...question, confirmLabel: t("settlements.undo.confirm"), danger: true }))) return;
    await remove.mutateAsync({ id }).then(() => {
      toast.success(t("settlements.undo.done"));
      onUndone();
    }, toast.failure);
  };
  return (
    <Pair>
      <Button
        variant="neutral"
        icon="arrow-undo-outline"
        label={t("common.undo")}
        loading={remove.isPending}
        onPress={undo}
      />
      <Button icon="share-outline" label={t("common.sharePdf")} loading={pdf.isPending} onPress={share} />
    </Pair>
  );
}

function Figures({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const termsText = useTermsText();
  const { navigate } = useNavigation();
  const { driverMemberId, cash, trips, payCents, keptCents, returnCents, payEntryId, returnTransferId } = settlement;
  const leftCents = cash.heldCents - keptCents - returnCents;
  const handedOver = t(returnCents < 0 ? "settlements.out.done" : "settlements.back.done");
  const openTransfer = returnTransferId ? () => navigate("TransferEdit", { id: returnTransferId }) : undefined;

  return (
    <>
      <HeroCard
        label={dotted(t("settlements.pay"), payCents > 0 && termsText(settlement, trips))}
        cents={payCents}
        onPress={payEntryId ? () => navigate("EntryEdit", { id: payEntryId }) : undefined}
        foot={[
          { label: handedOver, cents: Math.abs(returnCents), onPress: openTransfer },
          {
            label: t(leftCents < 0 ? "settlements.cash.owed" : "settlements.cash.left"),
            cents: Math.abs(leftCents),
            accent: leftCents !== 0,
          },
        ]}
      />
      <CashCard driverMemberId={driverMemberId} period={settlement} cash={cash}>
        {keptCents !== 0 && (
          <DetailRow label={t("settlements.cash.kept")}>
            <Amount kind="flow" variant="body" cents={-keptCents} />
          </DetailRow>
        )}
        {returnCents !== 0 && (
          <DetailRow label={handedOver}>
            <Amount kind="flow" variant="body" cents={-returnCents} />
          </DetailRow>
        )}
        <Divider />
        <DetailRow label={t("settlements.cash.after")}>
          <Amount cents={leftCents} />
        </DetailRow>
      </CashCard>
      {trips.length > 0 && (
        <Card flush title={t("settlements.trips.paid")} aside={t("settlements.trips.count", { count: trips.length })}>
          {trips.map(({ id, route, orderNo, day, freightCents }) => (
            <ListRow
              key={id}
              chevron
              title={route}
              subtitle={dotted(orderNo, format.day(day))}
              trailing={<Amount variant="body" cents={freightCents} />}
              onPress={() => navigate("OrderDetail", { id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}

export function SettlementDetail({ id, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberById } = useLookups();
  const query = useApiQuery(routes.settlements.get, { id });
  return (
    <QueryScreen query={query} title={t("settlements.one")}>
      {(settlement) => (
        <Screen
          title={memberById.get(settlement.driverMemberId)?.displayName ?? t("common.driver")}
          subtitle={dotted(t("settlements.one"), format.range(settlement))}
          onRefresh={query.refetch}
          footer={<Actions settlement={settlement} onUndone={onUndone} />}
        >
          <Figures settlement={settlement} />
          <RecordHistory recordId={id} />
        </Screen>
      )}
    </QueryScreen>
  );
}
