import { useState, type ReactNode } from "react";
import { useTranslation } from "@/i18n";
import type { Photo } from "../photo";
import { PhotoTile } from "./photo-tile";
import { PhotoViewer } from "./photo-viewer";

type Props = {
  photos: readonly Photo[];
  side?: number;
  /** Shows only the first, with the count, where a row has no room for more. */
  stacked?: boolean;
  onRemove?: (photo: Photo) => void;
};

/** Thumbnails that open the viewer. They are laid out by the row that holds them. */
export function PhotoStrip({ photos, side = 64, stacked, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  const total = photos.length;
  return (
    <>
      {photos.slice(0, stacked ? 1 : total).map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          side={side}
          count={stacked ? total : 1}
          label={t("photos.numbered", { number: index + 1, total })}
          onPress={() => setOpened(index)}
        />
      ))}
      {opened !== null && (
        <PhotoViewer photos={photos} startAt={opened} onClose={() => setOpened(null)} onRemove={onRemove} />
      )}
    </>
  );
}
