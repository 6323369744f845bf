/** The only way randomness enters a draw: uniform, independent, unsigned 32-bit words. */
export type WordSource = { nextWord: () => number };

const WORD_VALUES = 2 ** 32;

/**
 * A uniform integer in [0, n), for n from 1 to 2^32.
 *
 * Words at or above floor(2^32 / n) × n would favour the low remainders, so they are redrawn.
 */
export function uniformBelow(words: WordSource, n: number): number {
  for (;;) {
    const word = words.nextWord();
    const value = word % n;
    // `word - value` starts the word's run of n. The run counts only if all of it fits in 2^32.
    if (word - value + n <= WORD_VALUES) return value;
    if (!(n >= 1 && n <= WORD_VALUES)) throw new RangeError(`Cannot draw below ${n}`);
  }
}

const FIRST_BATCH = 64;
/** 65,536 bytes, the most that `getRandomValues` fills in one call. */
const LARGEST_BATCH = 16_384;

/** Serves words from batches that grow with use, so small and large draws both make few calls. */
export function batchedWords(fill: (batch: Uint32Array) => void): WordSource {
  let batch = new Uint32Array(0);
  let size = 0;
  let next = 0;
  return {
    nextWord() {
      if (next === size) {
        const fresh = new Uint32Array(Math.min(size * 4 || FIRST_BATCH, LARGEST_BATCH));
        fill(fresh);
        batch = fresh;
        size = fresh.length;
        next = 0;
      }
      return batch[next++];
    },
  };
}
