import {hash} from 'node:crypto';

/** The same seed always gives the same throws. */
export const createDice = (seed: string) => {
  let throws = 0;
  const fraction = () =>
    hash('md5', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (odds: number) => fraction() < odds,
    /** From 0 to 1, most often near the middle. */
    bell: () => (fraction() + fraction() + fraction()) / 3,
    oneOf: <Item>(items: readonly Item[]) =>
      items[between(0, items.length - 1)] as Item,
  };
};

export type Dice = ReturnType<typeof createDice>;
