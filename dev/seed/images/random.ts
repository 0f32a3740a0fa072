export type Random = {
  getBetween(min: number, max: number): number;
  /** Returns true with the given `probability`. */
  getChance(probability: number): boolean;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
};

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Creates a Park-Miller generator, so that the same `seed` always draws the same image. */
export function createRandom(seed: number): Random {
  let state = (seed * 2654435761 + 1) % MODULUS;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getBetween: (min, max) => min + getFraction() * (max - min),
    getChance: probability => getFraction() < probability,
    pickItem: items => items[Math.floor(getFraction() * items.length)] ?? items[0],
  };
}
