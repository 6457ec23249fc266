import { routes, type Order } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, Row, Stack, Text, toast } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { outbox } from "@/store/outbox-store";
import { useRecordPhotos } from "../hooks/use-record-photos";
import type { Photo } from "../photo";
import { AddPhotoButton } from "./add-photo-button";
import { PhotoStrip } from "./photo-strip";

type Props = { order: Pick<Order, "id" | "orderNo" | "photoPaths"> };

/** An order's proof of delivery. Adding works offline; removing a photo that was sent needs the network. */
export function OrderPhotos({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const photos = useRecordPhotos(order);
  const removeSent = useApiMutation(routes.photos.removeFromOrder);
  const unsent = photos.filter((photo) => !photo.path).length;

  const add = (photoId: string): Promise<void> =>
    outbox().addPhotos({ of: "order", recordId: order.id, orderNo: order.orderNo }, [photoId]);
  const remove = ({ id, path }: Photo): void => {
    const removal = path ? removeSent.mutateAsync({ id: order.id, photoId: id }) : outbox().removePhoto(order.id, id);
    removal.catch((error: unknown) => toast.error(errorText(error)));
  };

  return (
    <Card title={t("photos.proof")} aside={unsent > 0 ? t("photos.unsent", { count: unsent }) : undefined}>
      <Row wrap>
        <PhotoStrip photos={photos} onRemove={remove} />
        {photos.length === 0 && (
          <Stack grow>
            <Text variant="small" color="muted">
              {t("photos.proofHint")}
            </Text>
          </Stack>
        )}
        <AddPhotoButton count={photos.length} onKept={add} />
      </Row>
    </Card>
  );
}
