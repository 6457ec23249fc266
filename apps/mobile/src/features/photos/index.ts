export { AddPhotoButton } from "./components/add-photo-button";
export { OrderPhotos } from "./components/order-photos";
export { PhotoStrip } from "./components/photo-strip";
export { PhotoThumb } from "./components/photo-thumb";
export { useRecordPhotos } from "./hooks/use-record-photos";
export { unsentPhoto, type Photo } from "./photo";
