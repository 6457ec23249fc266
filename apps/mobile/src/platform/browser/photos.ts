import { createStore, del, get, keys, set } from "idb-keyval";
import { fittedSize, JPEG_QUALITY } from "../photo-size";
import { pickPhotos } from "../pick-photos";
import type { PhotoFiles } from "../types";

const store = createStore("waytally-photos", "files");
const shown = new Map<string, string>();

async function toJpeg(uri: string): Promise<Blob> {
  const picture = new Image();
  picture.src = uri;
  await picture.decode();
  const { width, height } = fittedSize(picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The picture is too large to draw.");
  // JPEG would turn a screenshot's transparent ground black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(picture, 0, 0, width, height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

async function fileOf(id: string): Promise<File | null> {
  const bytes = await get<ArrayBuffer>(id, store);
  return bytes ? new File([bytes], `${id}.jpg`, { type: "image/jpeg" }) : null;
}

export const photos: PhotoFiles = {
  pick: pickPhotos,
  async keep(id, pickedUri) {
    try {
      // Bytes, since Safari's private windows refuse to store a Blob.
      await set(id, await (await toJpeg(pickedUri)).arrayBuffer(), store);
    } finally {
      URL.revokeObjectURL(pickedUri);
    }
  },
  list: () => keys<string>(store),
  async uri(id) {
    const file = await fileOf(id);
    if (file && !shown.has(id)) shown.set(id, URL.createObjectURL(file));
    return shown.get(id) ?? null;
  },
  part: fileOf,
  // Its address stays good, as a screen may still be showing the photo that was just sent.
  remove: (id) => del(id, store),
  async forgetViewed() {
    for (const uri of shown.values()) URL.revokeObjectURL(uri);
    shown.clear();
  },
};
