import { createHash } from "node:crypto";

export type Dice = ReturnType<typeof dice>;

/** Chance that repeats exactly for the same seed. */
export function dice(seed: number) {
  let throws = 0;
  const random = () => createHash("sha1").update(`${seed}/${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    random,
    below,
    chance: (share: number) => random() < share,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
  };
}
