import { isBlockKey, referencesIn, type BlockStore } from "./blockStore";
import { READ_BATCH } from "./disk";
import type { Journaled } from "./journal";
import { createQueue, type Queue } from "./queue";

export type Sweeper = {
  /** Removes the blocks that no record names. If any read fails, it removes none. */
  sweep: () => Promise<void>;
  /** Spares blocks that a record takes up while a sweep is under way. */
  keep: (blocks: readonly string[]) => void;
};

/** Mark and sweep, a batch at a time, so that a draw never waits for all of History to be read. */
export function createSweeper(disk: Journaled, blocks: BlockStore, exclusive: Queue): Sweeper {
  const oneSweepAtATime = createQueue();
  let unclaimed = new Set<string>();

  const keep: Sweeper["keep"] = (keys) => keys.forEach((key) => unclaimed.delete(key));

  async function sweep(): Promise<void> {
    const records = await exclusive(async () => {
      await disk.settle();
      const keys = await disk.keys();
      unclaimed = new Set(keys.filter(isBlockKey));
      return keys.filter((key) => !isBlockKey(key));
    });
    for (let at = 0; at < records.length && unclaimed.size > 0; at += READ_BATCH) {
      const texts = await exclusive(() => disk.read(records.slice(at, at + READ_BATCH)));
      keep(texts.flatMap(referencesIn));
    }
    await exclusive(() => blocks.discard(Array.from(unclaimed)));
  }

  return { keep, sweep: () => oneSweepAtATime(sweep) };
}
