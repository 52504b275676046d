import { randomLcg } from 'd3-random';

export interface Random {
  /** `max` is exclusive. */
  getFloat(min: number, max: number): number;
  /** Both ends are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  /** Repeat an item in `items` to make it more likely. */
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a version 4 UUID. */
  createId(): string;
}

/** The same `seed` always gives the same sequence of values. */
export function createRandom(seed: number): Random {
  const getFraction = randomLcg(seed);

  function getFloat(min: number, max: number): number {
    return min + getFraction() * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getFloat(min, max + 1));
  }

  function getHex(digitCount: number): string {
    return getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty');
    }
    return item;
  }

  return {
    getFloat,
    getInteger,
    pickItem,
    getBoolean: (probability) => getFraction() < probability,
    createId: () =>
      `${getHex(8)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(6)}${getHex(6)}`,
  };
}
