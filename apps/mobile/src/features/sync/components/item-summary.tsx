import type { ReactNode } from "react";
import { Badge, ListRow, StatusBadge } from "@/components/ui";
import { PhotoStrip, unsentPhoto } from "@/features/photos";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { dotted } from "@/lib/dotted";
import type { OutboxItem } from "@/services/outbox";
import { DraftRow } from "./draft-row";

const thumbnails = (ids: string[]): ReactNode =>
  ids.length > 0 && <PhotoStrip stacked side={36} photos={ids.map(unsentPhoto)} />;

type Props = { item: OutboxItem };

/** What an item is. Pressing it opens the record that it is about. */
export function ItemSummary({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  if (item.kind === "entry") {
    if (item.deleted)
      return <DraftRow entry={item} badge={<Badge tone="negative" label={t("sync.item.deletion")} />} />;
    return (
      <DraftRow
        entry={item}
        action={thumbnails(item.photoIds)}
        onPress={() => navigation.navigate("EntryEdit", { id: item.id })}
      />
    );
  }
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
