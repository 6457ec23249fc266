import { cashEffectCents } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Badge, categoryGlyphs, ListRow, PlateChip, StatusBadge } from "@/components/ui";
import { PhotoStrip, unsentPhoto } from "@/features/photos";
import { useCategoryName, useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { dotted } from "@/lib/dotted";
import type { EntryItem, OutboxItem } from "@/services/outbox";

const thumbnails = (ids: string[]): ReactNode =>
  ids.length > 0 && <PhotoStrip stacked side={36} photos={ids.map(unsentPhoto)} />;

function EntrySummary({ item: { id, draft, orderNo, photoIds, deleted } }: { item: EntryItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const { categoryById, accountById, vehicleById } = useLookups();
  const category = categoryById.get(draft.categoryId);
  const plate = vehicleById.get(draft.vehicleId ?? "")?.plate;
  return (
    <ListRow
      icon={categoryGlyphs[category?.icon ?? "other"]}
      title={categoryName(category)}
      tags={deleted ? <Badge tone="negative" label={t("sync.item.deletion")} /> : plate && <PlateChip plate={plate} />}
      subtitle={dotted(format.dateTime(draft.occurredAt), accountById.get(draft.accountId)?.name, orderNo, draft.note)}
      trailing={<Amount kind="flow" cents={cashEffectCents(draft)} />}
      action={thumbnails(photoIds)}
      onPress={deleted ? undefined : () => navigation.navigate("EntryEdit", { id })}
    />
  );
}

type Props = { item: OutboxItem };

/** What an item is. Pressing it opens the record that it is about. */
export function ItemSummary({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  if (item.kind === "entry") return <EntrySummary item={item} />;
  const when = format.dateTime(new Date(item.queuedAt).toISOString());
  if (item.kind === "status") {
    return (
      <ListRow
        icon="document-text-outline"
        title={item.orderNo}
        subtitle={dotted(t("sync.item.status"), when)}
        trailing={<StatusBadge status={item.to} />}
        onPress={() => navigation.navigate("OrderDetail", { id: item.orderId })}
      />
    );
  }
  const id = item.recordId;
  return (
    <ListRow
      icon="camera-outline"
      title={t(`sync.item.photo.${item.of}`)}
      subtitle={dotted(item.orderNo, when)}
      action={thumbnails([item.id])}
      onPress={() =>
        item.of === "order" ? navigation.navigate("OrderDetail", { id }) : navigation.navigate("EntryEdit", { id })
      }
    />
  );
}
