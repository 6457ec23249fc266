import { cashEffectCents, sumOf } from "@waytally/shared";
import type { ReactNode } from "react";
import { Banner, Card, EmptyState, HeroCard, Screen, Skeleton, Text } from "@/components/ui";
import { useErrorText, useFormat } from "@/hooks";
import { useOnline } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { sendOutboxNow, useOutbox } from "@/store/outbox-store";
import { ItemSummary } from "../components/item-summary";
import { RefusedCard } from "../components/refused-card";

function HoldUp(): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const heldUpBy = useOutbox((state) => state.heldUpBy);
  const action = { label: t("sync.sendNow"), onPress: sendOutboxNow };
  if (!online) return <Banner icon="cloud-offline-outline" text={t("sync.waitsForSignal")} action={action} />;
  if (heldUpBy) return <Banner text={t("sync.heldUp", { reason: errorText(heldUpBy) })} action={action} />;
  return <Banner tone="info" icon="cloud-upload-outline" text={t("sync.sending")} />;
}

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { loaded, items } = useOutbox();
  const waiting = items.filter((item) => !item.refusal);
  const drafts = items.flatMap((item) => (item.kind === "entry" && !item.deleted ? item.draft : []));
  const net = {
    label: t("sync.entryCount", { count: drafts.length }),
    text: format.signed(sumOf(drafts, cashEffectCents)),
    accent: true,
  };

  return (
    <Screen title={t("sync.title")} width="form" onRefresh={sendOutboxNow}>
      {!loaded && <Skeleton hero />}
      {loaded && items.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="positive"
          title={t("sync.empty.title")}
          message={t("sync.empty.message")}
        />
      )}
      {items.length > 0 && (
        <HeroCard label={t("sync.notSent")} text={format.number(items.length)} side={drafts.length > 0 ? [net] : []} />
      )}
      {waiting.length < items.length && (
        <Text role="heading" aria-level={2} variant="subheading">
          {t("sync.needsAttention")}
        </Text>
      )}
      {items.map((item) => item.refusal && <RefusedCard key={item.id} item={item} refusal={item.refusal} />)}
      {waiting.length > 0 && (
        <>
          <HoldUp />
          <Card flush title={t("sync.waiting")}>
            {waiting.map((item) => (
              <ItemSummary key={item.id} item={item} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
