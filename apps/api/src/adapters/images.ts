import { MAX_PHOTO_PIXELS } from "@waytally/shared";
import pLimit from "p-limit";
import sharp from "sharp";
import { Refusal } from "../utils/refusal";

const FULL_EDGE = 2400;
const THUMB_EDGE = 240;
/** A progressive picture is decoded whole, at up to eight bytes a pixel, however small its file. */
const MAX_PROGRESSIVE_PIXELS = 25_000_000;

// Only what cameras write is decoded: libvips would also take SVG, TIFF and more.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"] });
sharp.cache(false);

/** Bounds the memory of decoding, and leaves threads for password hashes and files. */
const decoders = pLimit(2);

/** An upright JPEG with no metadata, so no location, and its thumbnail. */
export function cleanPhoto(bytes: Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  return decoders(async () => {
    try {
      const { width, height, isProgressive } = await sharp(bytes, { limitInputPixels: false }).metadata();
      const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PHOTO_PIXELS;
      if (width * height > maxPixels) throw new Refusal("photo_too_large", "photos");
      const full = await sharp(bytes, { autoOrient: true, failOn: "truncated" })
        .resize(FULL_EDGE, FULL_EDGE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality: 82 })
        .toBuffer();
      return { full, thumb: await sharp(full).resize(THUMB_EDGE, THUMB_EDGE).jpeg({ quality: 70 }).toBuffer() };
    } catch (cause) {
      throw cause instanceof Refusal ? cause : new Refusal("photo_unreadable", "photos", { cause });
    }
  });
}
