import { routes, type Entry, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, Row, Stack, Text, toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import type { PhotoTarget } from "@/services/outbox";
import { outbox } from "@/store/outbox-store";
import { useRecordPhotos, type WithPhotos } from "../hooks/use-record-photos";
import type { Photo } from "../photo";
import { AddPhotoButton } from "./add-photo-button";
import { PhotoStrip } from "./photo-strip";

type Props = {
  of: PhotoTarget["of"];
  record: WithPhotos & { orderNo: string | null };
  mayAdd: boolean;
  mayRemove: boolean;
};

/** Adding works offline. Removing a photo that has been sent needs the network. */
function PhotoCard({ of, record, mayAdd, mayRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const photos = useRecordPhotos(record);
  const removeSent = useApiMutation(of === "order" ? routes.photos.removeFromOrder : routes.photos.removeFromEntry);
  const unsent = photos.filter((photo) => !photo.path).length;
  if (photos.length === 0 && !mayAdd) return null;

  const add = (photoId: string): Promise<void> =>
    outbox().addPhotos({ of, recordId: record.id, orderNo: record.orderNo }, [photoId]);
  const remove = ({ id, path }: Photo): void => {
    const removal = path ? removeSent.mutateAsync({ id: record.id, photoId: id }) : outbox().removePhoto(record.id, id);
    removal.catch(toast.failure);
  };

  return (
    <Card title={t(`photos.${of}.title`)} aside={unsent > 0 ? t("photos.unsent", { count: unsent }) : undefined}>
      <Row wrap>
        <PhotoStrip photos={photos} onRemove={mayRemove ? remove : undefined} />
        {photos.length === 0 && (
          <Stack grow>
            <Text variant="small" color="muted">
              {t(`photos.${of}.hint`)}
            </Text>
          </Stack>
        )}
        {mayAdd && <AddPhotoButton count={photos.length} onKept={add} />}
      </Row>
    </Card>
  );
}

/** An order's proof of delivery. */
export function OrderPhotos({ order }: { order: Pick<Order, "id" | "orderNo" | "photoPaths"> }): ReactNode {
  return <PhotoCard of="order" record={order} mayAdd mayRemove />;
}

/** The receipts of an entry that cannot be edited. One that turns up after the month was closed can still be added. */
export function EntryPhotos({ entry, mayAdd }: { entry: Entry; mayAdd: boolean }): ReactNode {
  return <PhotoCard of="entry" record={entry} mayAdd={mayAdd} mayRemove={false} />;
}
