import { sumOf } from "./money";

/** Whole percentages that add up to 100, by largest remainder. A part that is not above zero gets 0. */
export function wholePercentages(parts: readonly number[]): number[] {
  const positive = parts.map((part) => BigInt(Math.max(part, 0)));
  const total = positive.reduce((sum, part) => sum + part, BigInt(0));
  if (!total) return parts.map(() => 0);
  const shares = positive
    .map((part) => part * BigInt(100))
    .map((scaled) => ({ percent: Number(scaled / total), remainder: Number(scaled % total) }));
  const spare = 100 - sumOf(shares, (share) => share.percent);
  const roundedUp = [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, spare);
  return shares.map((share) => share.percent + (roundedUp.includes(share) ? 1 : 0));
}
