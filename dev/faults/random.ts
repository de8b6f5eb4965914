import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { JumpableRandomGenerator } from 'pure-rand/types/JumpableRandomGenerator';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickBoolean: (truePercent: number) => boolean;
  pickItem: <const Item>(items: readonly Item[]) => Item;
  /** Removes a random item from `items` and returns it. */
  removeItem: <Item>(items: Item[]) => Item;
  /** Returns an independent generator, so that the choices of one task do not depend on the timing of another. */
  forkGenerator: () => Random;
}

function wrapGenerator(generator: JumpableRandomGenerator): Random {
  const pickIndex = (items: readonly unknown[]): number => uniformInt(generator, 0, items.length - 1);
  return {
    pickInteger: (min, max) => uniformInt(generator, min, max),
    pickBoolean: (truePercent) => uniformInt(generator, 0, 99) < truePercent,
    pickItem: <Item>(items: readonly Item[]) => items[pickIndex(items)] as Item,
    removeItem: <Item>(items: Item[]) => items.splice(pickIndex(items), 1)[0] as Item,
    forkGenerator: () => createRandom(generator.next()),
  };
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first values of similar seeds are similar.
  generator.jump();
  return wrapGenerator(generator);
}

/** Returns a function that samples `items` without replacement, and starts again when none is left. */
export function createSampler<Item>(random: Random, items: readonly Item[]): () => Item {
  let remainingItems: Item[] = [];
  return () => {
    if (remainingItems.length === 0) {
      remainingItems = [...items];
    }
    return random.removeItem(remainingItems);
  };
}
