import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

export type Entry = readonly [key: string, value: string];

/** Each key is written whole or not at all. A call with several keys promises no more than that. */
export type KeyValueStore = {
  read: (keys: readonly string[]) => Promise<(string | null)[]>;
  write: (entries: readonly Entry[]) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
  keys: () => Promise<readonly string[]>;
};

/**
 * iOS keeps values of up to 1,024 characters in one manifest that every such write rewrites, and
 * can lose a value that shrinks below that size. Padded past it, each value has its own atomic file.
 */
const SHORTEST_VALUE = Platform.OS === "ios" ? 1025 : 0;

export const storage: KeyValueStore = {
  read: async (keys) => {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key)?.trimEnd() ?? null);
  },
  write: (entries) =>
    AsyncStorage.multiSet(entries.map(([key, value]) => [key, value.padEnd(SHORTEST_VALUE)])),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
