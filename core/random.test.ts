import { scriptedWords, seededWords } from "@/testing/words";

import { batchedWords, uniformBelow } from "./random";

const limitOf = (n) => Math.floor(2 ** 32 / n) * n;

test.each([
  3,
  6,
  10,
  20,
  100,
  20_000,
  999_999_937,
  999_999_999,
  1_000_000_000,
  1_999_999_999,
  2 ** 32 - 1,
])("below %i, the word under the limit is taken and the limit is redrawn", (n) => {
  const taken = scriptedWords([limitOf(n) - 1, 1]);
  expect([uniformBelow(taken, n), taken.rest]).toEqual([n - 1, [1]]);

  const redrawn = scriptedWords([limitOf(n), 2 ** 32 - 1, 1]);
  expect([uniformBelow(redrawn, n), redrawn.rest]).toEqual([1, []]);
});

test.each([1, 2, 8, 2 ** 31, 2 ** 32])("below %i, which divides 2^32, no word is redrawn", (n) => {
  expect(uniformBelow(scriptedWords([2 ** 32 - 1]), n)).toBe(n - 1);
});

test.each([0, NaN, 2 ** 32 + 1])("there is nothing to draw below %d", (n) => {
  expect(() => uniformBelow(seededWords(1), n)).toThrow(RangeError);
});

describe.each([999_999_999, 1_999_999_999])("chi-square over %i values", (n) => {
  const BINS = 50;
  const SAMPLES = 100_000;
  /** Exceeded by chance once in a thousand, with 49 degrees of freedom. */
  const CRITICAL = 85.35;

  function chiSquare(draw) {
    const words = seededWords(2027);
    const counts = Array(BINS).fill(0);
    for (let sample = 0; sample < SAMPLES; sample++) counts[Math.floor((draw(words) / n) * BINS)]++;
    return counts.reduce((sum, count) => sum + (count - SAMPLES / BINS) ** 2 / (SAMPLES / BINS), 0);
  }

  test("rejection passes", () => {
    expect(chiSquare((words) => uniformBelow(words, n))).toBeLessThan(CRITICAL);
  });

  test("plain modulo fails", () => {
    expect(chiSquare((words) => words.nextWord() % n)).toBeGreaterThan(CRITICAL);
  });
});

test("batches give each word once, and never ask for over 65,536 bytes", () => {
  let next = 0;
  const sizes = [];
  const words = batchedWords((batch) => {
    sizes.push(batch.byteLength);
    batch.forEach((_, at) => (batch[at] = next++));
  });
  expect(Array.from({ length: 50_000 }, words.nextWord).every((word, at) => word === at)).toBe(
    true,
  );
  expect(Math.max(...sizes)).toBe(65_536);
});

test("a batch that could not be filled is never served", () => {
  const words = batchedWords(() => {
    throw new Error("No entropy");
  });
  expect(words.nextWord).toThrow("No entropy");
  expect(words.nextWord).toThrow("No entropy");
});
