export { AddPhotoButton } from "./components/add-photo-button";
export { EntryPhotos, OrderPhotos } from "./components/photo-cards";
export { PhotoStrip } from "./components/photo-strip";
export { PhotoThumb } from "./components/photo-thumb";
export { useRecordPhotos } from "./hooks/use-record-photos";
export { unsentPhoto, type Photo } from "./photo";
