import { isContentKey, isIndexKey, referencesIn, type BlockStore } from "./blockStore";
import { READ_BATCH } from "./disk";
import type { Journaled } from "./journal";
import { createQueue, type Queue } from "./queue";

export type Sweeper = {
  /** Removes the blocks that no record leads to. If any read fails, it removes none. */
  sweep: () => Promise<void>;
  /** Spares what a record takes up while a sweep is under way. */
  keep: (references: readonly string[]) => void;
};

type Marking = { unclaimed: Set<string>; toRead: string[]; indexesSeen: Set<string> };

/** Mark and sweep, a batch at a time, so that a draw never waits for all of History to be read. */
export function createSweeper(disk: Journaled, blocks: BlockStore, exclusive: Queue): Sweeper {
  const oneSweepAtATime = createQueue();
  let marking: Marking | null = null;

  function keep(references: readonly string[]): void {
    if (!marking) return;
    for (const key of references) {
      marking.unclaimed.delete(key);
      if (!isIndexKey(key) || marking.indexesSeen.has(key)) continue;
      marking.indexesSeen.add(key);
      marking.toRead.push(key);
    }
  }

  async function begin(): Promise<Marking> {
    await disk.settle();
    const keys = await disk.keys();
    const toRead = keys.filter((key) => !isContentKey(key));
    return (marking = {
      unclaimed: new Set(keys.filter(isContentKey)),
      toRead,
      indexesSeen: new Set(),
    });
  }

  /** Tells whether there is more to do. */
  async function step({ unclaimed, toRead }: Marking): Promise<boolean> {
    const isMarking = toRead.length > 0 && unclaimed.size > 0;
    if (isMarking) keep((await disk.read(toRead.splice(-READ_BATCH))).flatMap(referencesIn));
    else await blocks.discard(Array.from(unclaimed));
    return isMarking;
  }

  async function sweep(): Promise<void> {
    try {
      const progress = await exclusive(begin);
      while (await exclusive(() => step(progress)));
    } finally {
      marking = null;
    }
  }

  return { keep, sweep: () => oneSweepAtATime(sweep) };
}
