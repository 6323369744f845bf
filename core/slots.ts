/**
 * The positions 0 to `total - 1` of a pool, less the sorted `gaps`. This describes a billion
 * values in the space of the few that are gone.
 */
export type Slots = { readonly total: number; readonly gaps: Uint32Array };

export function allSlots(total: number): Slots {
  return { total, gaps: new Uint32Array(0) };
}

export function countSlots({ total, gaps }: Slots): number {
  return total - gaps.length;
}

/** How many leading gaps pass `test`, which must hold for a prefix of them. */
function leadingGaps(gaps: Uint32Array, test: (index: number) => boolean): number {
  let low = 0;
  let high = gaps.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function gapsBelow(gaps: Uint32Array, slot: number): number {
  return leadingGaps(gaps, (index) => gaps[index] < slot);
}

export function isGap({ gaps }: Slots, slot: number): boolean {
  return gaps[gapsBelow(gaps, slot)] === slot;
}

/** The slot that has `rank` open slots before it. */
export function slotAtRank({ gaps }: Slots, rank: number): number {
  return rank + leadingGaps(gaps, (index) => gaps[index] - index <= rank);
}

/** Closes the given slots. Repeats and slots that are closed already change nothing. */
export function withoutSlots({ total, gaps }: Slots, closing: readonly number[]): Slots {
  const merged = new Uint32Array(gaps.length + closing.length);
  let copied = 0;
  let size = 0;
  for (const slot of Uint32Array.from(closing).sort()) {
    const before = copied < gaps.length ? gapsBelow(gaps, slot) : copied;
    if (before > copied) merged.set(gaps.subarray(copied, before), size);
    size += before - copied;
    copied = before;
    if (gaps[copied] !== slot && merged[size - 1] !== slot) merged[size++] = slot;
  }
  merged.set(gaps.subarray(copied), size);
  return { total, gaps: merged.subarray(0, size + gaps.length - copied) };
}
