import { randomLcg } from 'd3-random';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

export interface Random {
  /** `max` is exclusive. */
  getFloat(min: number, max: number): number;
  /** Both ends are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  /** Repeat an item in `items` to make it more likely. */
  pickItem<Item>(items: readonly Item[]): Item;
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
    createId: () => UUID_TEMPLATE.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
