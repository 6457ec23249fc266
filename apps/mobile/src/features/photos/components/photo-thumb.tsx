import type { ReactNode } from "react";
import { useRecordPhotos, type WithPhotos } from "../hooks/use-record-photos";
import { PhotoStrip } from "./photo-strip";

type Props = { record: WithPhotos };

/** A record's first photo, sent or not. It is a button, so it stands beside a row's own and not inside it. */
export function PhotoThumb({ record }: Props): ReactNode {
  return <PhotoStrip key={record.id} stacked side={36} photos={useRecordPhotos(record)} />;
}
