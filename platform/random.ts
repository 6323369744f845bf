import { getRandomValues } from "expo-crypto";

import { batchedWords, type WordSource } from "@/core/random";

/** Fresh words from the platform's cryptographic source. If it fails there is no fallback. */
export function secureWords(): WordSource {
  return batchedWords((batch) => {
    try {
      getRandomValues(batch);
    } catch (cause) {
      throw new Error("The device's random source failed, so nothing was drawn.", { cause });
    }
  });
}
