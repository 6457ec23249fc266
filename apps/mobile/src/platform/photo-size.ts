/** At this size the small print of a till receipt stays legible, and a photo is a few hundred kilobytes. */
const LONGEST_SIDE = 2000;
/** A long screenshot or a narrow receipt would lose its text if only its length counted. */
const NARROWEST_SIDE = 1000;

export const JPEG_QUALITY = 0.75;

type Size = { width: number; height: number };

export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.max(LONGEST_SIDE / Math.max(width, height), NARROWEST_SIDE / Math.min(width, height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
