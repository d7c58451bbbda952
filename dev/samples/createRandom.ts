export interface Random {
  /** Returns a number from 0 up to, but excluding, 1. */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

/** A linear congruential generator: the same `seed` gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = seed;
  const getFraction = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  return { getFraction, pickItem: (items) => items[Math.floor(getFraction() * items.length)] };
}
