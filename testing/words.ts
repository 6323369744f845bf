import { MersenneTwister19937 } from "random-js";

/** A repeatable word source. */
export function seededWords(seed) {
  const engine = MersenneTwister19937.seed(seed);
  return { nextWord: () => engine.next() >>> 0 };
}

/** Yields exactly these words, then throws. */
export function scriptedWords(words) {
  const rest = [...words];
  return {
    rest,
    nextWord() {
      if (rest.length === 0) throw new Error("The script has no more words");
      return rest.shift();
    },
  };
}
