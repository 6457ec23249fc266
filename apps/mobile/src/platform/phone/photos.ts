import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { fittedSize, JPEG_QUALITY } from "../photo-size";
import { pickPhotos } from "../pick-photos";
import type { PhotoFiles } from "../types";

// iOS moves the documents folder with each update, so only a photo's id is ever stored, never its path.
function folder(): Directory {
  const directory = new Directory(Paths.document, "unsent-photos");
  directory.create({ idempotent: true });
  return directory;
}

const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

export const photos: PhotoFiles = {
  pick: pickPhotos,
  async keep(id, pickedUri) {
    const context = ImageManipulator.manipulate(pickedUri);
    // Decoded pictures are tens of megabytes each, too much to leave for the garbage collector.
    const held: { release(): void }[] = [context];
    try {
      const upright = await context.renderAsync();
      held.push(upright);
      const fitted = await context.resize(fittedSize(upright)).renderAsync();
      held.push(fitted);
      const { uri } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      await new File(uri).move(fileOf(id));
    } finally {
      for (const native of held) native.release();
    }
  },
  list: async () =>
    folder()
      .list()
      .map((file) => file.name.replace(/\.jpg$/, "")),
  async uri(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  async part(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, name: file.name, type: "image/jpeg" } : null;
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
  // expo-image keeps them on disk.
  view: async (source) => source,
  async forgetViewed() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
