export interface RandomSource {
  /** Returns an integer from 0 to `bound` - 1. */
  nextInteger(bound: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Creates a seeded 32-bit linear congruential generator. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed >>> 0;

  function nextInteger(bound: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  }

  return {
    nextInteger,
    pickItem(items) {
      const item = items[nextInteger(items.length)];
      if (item === undefined) throw new Error('pickItem requires a nonempty array');
      return item;
    },
  };
}
