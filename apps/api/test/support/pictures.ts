import sharp from "sharp";

export const canvas = (width: number, height: number, background = "#c33") =>
  sharp({ create: { width, height, channels: 3, background } });

export const asFile = (bytes: Uint8Array | string, name = "receipt.jpg") => new File([bytes], name);

/** A small JPEG. Each number gives another. */
export const picture = async (number = 0) =>
  asFile(
    await canvas(40 + number, 30)
      .jpeg()
      .toBuffer(),
  );

export const photoIdOf = (record: { photoPaths: string[] }, at = 0) => record.photoPaths[at].split("/").at(-1)!;
