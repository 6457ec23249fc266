import { cashEffectCents, monthOf, type Entry } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  Banner,
  Card,
  categoryGlyph,
  DetailRow,
  HeroCard,
  PlateChip,
  Screen,
  Text,
  type IconName,
} from "@/components/ui";
import { RecordHistory } from "@/features/history";
import { EntryPhotos } from "@/features/photos";
import { useCategoryName, useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useFleet } from "@/store/session-store";
import { useFuelText } from "../hooks/use-fuel-text";
import { AllocationsCard } from "./allocations-card";

type Props = {
  entry: Entry;
  /** The user could change it, were its month not closed. */
  own: boolean;
};

export function EntryView({ entry, own }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const { currency } = useFleet();
  const { categoryById, accountById, vehicleById, memberById } = useLookups();
  const fuelText = useFuelText(entry);
  const category = categoryById.get(entry.categoryId);
  const plate = vehicleById.get(entry.vehicleId ?? "")?.plate;
  const fact = (icon: IconName, label: string, value: ReactNode): ReactNode =>
    value ? (
      <DetailRow icon={icon} label={label}>
        {value}
      </DetailRow>
    ) : null;

  return (
    <Screen leading="close" width="form" title={t("entries.viewTitle")}>
      <HeroCard
        label={dotted(t(`common.${entry.type}`), entry.refund && t("common.refund"), currency)}
        text={format.signed(cashEffectCents(entry))}
      />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        text={
          own ? t("entries.locked.closed", { month: format.month(monthOf(entry.day)) }) : t("entries.locked.notOwn")
        }
      />
      <Card flush>
        {fact(categoryGlyph(category), t("common.category"), categoryName(category))}
        {fact("wallet-outline", t("common.account"), accountById.get(entry.accountId)?.name)}
        {fact("time-outline", t("entries.part.when"), format.dateTime(entry.occurredAt))}
        {fact("document-text-outline", t("common.order"), entry.orderNo)}
        {fact("truck-outline", t("common.vehicle"), plate && <PlateChip plate={plate} />)}
        {fact("person-outline", t("common.driver"), memberById.get(entry.driverMemberId ?? "")?.displayName)}
        {fact("speedometer-outline", t("entries.part.fuel"), fuelText)}
      </Card>
      {entry.note ? (
        <Card title={t("common.note")}>
          <Text>{entry.note}</Text>
        </Card>
      ) : null}
      <AllocationsCard entry={entry} />
      <EntryPhotos entry={entry} mayAdd={own} />
      <RecordHistory recordId={entry.id} />
    </Screen>
  );
}
