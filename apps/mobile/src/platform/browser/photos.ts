import { createStore, del, get, keys, set } from "idb-keyval";
import { fittedSize, JPEG_QUALITY } from "../photo-size";
import { pickPhotos } from "../pick-photos";
import type { PhotoFiles } from "../types";

const store = createStore("waytally-photos", "files");

const MOST_SHOWN = 200;
/** The server lets no browser store a photo, so those seen lately are held here, the latest last. */
const shown = new Map<string, string>();

async function addressOf(key: string, load: () => Promise<Blob | null>): Promise<string> {
  const content = shown.has(key) ? null : await load();
  const address = shown.get(key) ?? (content && URL.createObjectURL(content));
  if (!address) throw new Error("The photo cannot be had.");
  shown.delete(key);
  shown.set(key, address);
  forgetAllBut(MOST_SHOWN);
  return address;
}

function forgetAllBut(count: number): void {
  for (const [key, address] of shown) {
    if (shown.size <= count) return;
    URL.revokeObjectURL(address);
    shown.delete(key);
  }
}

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
  uri: (id) => addressOf(id, () => fileOf(id)).catch(() => null),
  part: fileOf,
  // Its address stays good, as a screen may still be showing the photo that was just sent.
  remove: (id) => del(id, store),
  view: async ({ uri, headers }) => ({
    uri: await addressOf(uri, () => fetch(uri, { headers }).then((reply) => (reply.ok ? reply.blob() : null))),
  }),
  forgetViewed: async () => forgetAllBut(0),
};
