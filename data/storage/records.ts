import type * as v from "valibot";

import type { Entry, KeyValueStore } from "@/platform/storage";

import { createBlockStore, referencesIn } from "./blockStore";
import { checked, DAMAGED, latestGeneration, nameOfKey, type Damaged } from "./damage";
import { createDisk } from "./disk";
import { withJournal, type Journaled } from "./journal";
import { createQueue, type Queue } from "./queue";
import { createSweeper, type Sweeper } from "./sweeper";

export type Change = readonly [name: string, record: unknown];

type Schema<T> = v.GenericSchema<unknown, T>;

export type StorageEvents = {
  /** The named record is on disk but cannot be understood. It stays there as it is. */
  onDamage: (name: string) => void;
  /** Some blocks may no longer be needed, so a sweep is worth its time. */
  onLitter: () => void;
};

/** Validated records by name. Everything but `sweep` must run inside `exclusive`. */
export type Records = Pick<Journaled, "recover" | "read"> & {
  exclusive: Queue;
  sweep: Sweeper["sweep"];
  names: (prefix: string) => Promise<string[]>;
  /** Null if there is no such record. A failed read throws. */
  load: <T>(name: string, schema: Schema<T>) => Promise<T | Damaged | null>;
  /** Saves all of the changes or none. A record that may exist must have been loaded first. */
  save: (changes: readonly Change[]) => Promise<void>;
  /** A cheaper save of one record, for where it does not matter if a failed one took effect. */
  overwrite: (change: Change) => Promise<void>;
  /** For records that are never replaced when damaged, and so have one key each. */
  remove: (names: readonly string[]) => Promise<void>;
  /** Removes a record and any damaged ones that it replaced. */
  erase: (name: string) => Promise<void>;
};

export function createRecords(store: KeyValueStore, events: StorageEvents): Records {
  const rawDisk = createDisk(store);
  const disk = withJournal(rawDisk, events.onDamage);
  const blocks = createBlockStore(rawDisk);
  const exclusive = createQueue();
  const sweeper = createSweeper(disk, blocks, exclusive);
  /** Where each loaded or saved record lives, and the blocks that it holds on to. */
  const homes = new Map<string, { key: string; references: string[] }>();

  async function load<T>(name: string, schema: Schema<T>): Promise<T | Damaged | null> {
    const { text, key, nextKey } = await latestGeneration(disk, name);
    const record = text === null ? null : checked(await blocks.unpack(text), schema);
    homes.set(name, { key: record === DAMAGED ? nextKey : key, references: referencesIn(text) });
    if (record === DAMAGED) events.onDamage(name);
    return record;
  }

  function noteSaved(name: string, [key, text]: Entry): void {
    const references = referencesIn(text);
    const kept = new Set(references);
    if (homes.get(name)?.references.some((block) => !kept.has(block))) events.onLitter();
    homes.set(name, { key, references });
  }

  async function put(changes: readonly Change[], write: Journaled["write"]): Promise<void> {
    try {
      const entries: Entry[] = [];
      for (const [name, record] of changes) {
        const text = await blocks.pack(record);
        sweeper.keep(referencesIn(text));
        entries.push([homes.get(name)?.key ?? name, text]);
      }
      await write(entries);
      changes.forEach(([name], at) => noteSaved(name, entries[at]));
    } catch (error) {
      events.onLitter();
      throw error;
    }
  }

  async function remove(keys: readonly string[]): Promise<void> {
    await disk.remove(keys);
    keys.forEach((key) => homes.delete(nameOfKey(key)));
  }

  return {
    exclusive,
    load,
    save: (changes) => put(changes, disk.write),
    overwrite: (change) => put([change], ([entry]) => disk.overwrite(entry)),
    recover: disk.recover,
    read: disk.read,
    sweep: sweeper.sweep,
    remove,
    erase: async (name) => remove((await disk.keys()).filter((key) => nameOfKey(key) === name)),
    async names(prefix) {
      const keys = (await disk.keys()).filter((key) => key.startsWith(prefix));
      return Array.from(new Set(keys.map(nameOfKey)));
    },
  };
}
