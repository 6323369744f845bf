/**
 * A key-value store in memory. `sabotage(keys)` is asked before each change: it gives nothing to
 * let it through, or the keys that reach the disk before the call fails.
 */
export function memoryStore(disk = new Map()) {
  async function change(keys, apply) {
    const landed = store.sabotage?.(keys);
    (landed ?? keys).forEach(apply);
    if (landed) throw new Error("The disk failed");
  }

  const store = {
    disk,
    sabotage: null,
    keysRead: 0,
    read: async (keys) => (
      (store.keysRead += keys.length),
      keys.map((key) => disk.get(key) ?? null)
    ),
    keys: async () => ((store.keysRead += disk.size), [...disk.keys()]),
    remove: (keys) => change(keys, (key) => disk.delete(key)),
    write(entries) {
      const values = new Map(entries);
      return change([...values.keys()], (key) => disk.set(key, values.get(key)));
    },
    size: () => [...disk].reduce((sum, [key, value]) => sum + key.length + value.length, 0),
  };
  return store;
}
