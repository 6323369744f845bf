import { uniformBelow, type WordSource } from "./random";
import { countSlots, isGap, slotAtRank, type Slots } from "./slots";

const LARGE_POOL = 1_000_000;

/** Below one pick in this many, a shuffle keeps only the positions that it has disturbed. */
const SPARSE_RATIO = 8;

/** Partial Fisher–Yates, in place: the first `count` items become a uniform ordered sample. */
export function shuffle<T>(words: WordSource, items: T[], count: number = items.length): T[] {
  const size = items.length;
  for (let index = 0, end = Math.min(count, size - 1); index < end; index++) {
    const other = index + uniformBelow(words, size - index);
    const item = items[other];
    items[other] = items[index];
    items[index] = item;
  }
  return items;
}

/** The same shuffle of 0 to `size - 1`, with no list of them. */
function shuffleSparsely(words: WordSource, size: number, count: number): number[] {
  const swapped = new Map<number, number>();
  const ranks = [];
  for (let index = 0; index < count; index++) {
    const other = index + uniformBelow(words, size - index);
    ranks.push(swapped.get(other) ?? other);
    swapped.set(other, swapped.get(index) ?? index);
  }
  return ranks;
}

function shuffleDensely(words: WordSource, size: number, count: number): number[] {
  const ranks = new Array<number>(size);
  for (let rank = 0; rank < size; rank++) ranks[rank] = rank;
  return shuffle(words, ranks, count).slice(0, count);
}

/** Shuffles the ranks of the open slots, and looks up the slot of each rank drawn. */
export function sampleByRank(words: WordSource, slots: Slots, count: number): number[] {
  const size = countSlots(slots);
  const ranks = (count * SPARSE_RATIO < size ? shuffleSparsely : shuffleDensely)(
    words,
    size,
    count,
  );
  return size === slots.total ? ranks : ranks.map((rank) => slotAtRank(slots, rank));
}

/** Picks among all slots, and picks again when one is closed or already taken. */
export function sampleByRejection(words: WordSource, slots: Slots, count: number): number[] {
  const { total } = slots;
  const hasGaps = slots.gaps.length > 0;
  const picks = new Set<number>();
  while (picks.size < count) {
    const slot = uniformBelow(words, total);
    if (!hasGaps || !isGap(slots, slot)) picks.add(slot);
  }
  return Array.from(picks);
}

/** `count` different open slots, in the order drawn. Every ordered sample is equally likely. */
export function sample(words: WordSource, slots: Slots, count: number): number[] {
  if (count > countSlots(slots)) throw new RangeError("Too few slots to draw from");
  const pastHalf = (slots.gaps.length + count) * 2 > slots.total;
  const method = slots.total > LARGE_POOL && !pastHalf ? sampleByRejection : sampleByRank;
  return method(words, slots, count);
}
