export const DIE_SIDES = [4, 6, 8, 10, 12, 20, 100] as const;
export type DieSides = (typeof DIE_SIDES)[number];

/** One die of a saved roll. A D100 is one value from 1 to 100. */
export type RolledDie = { sides: DieSides; value: number };
