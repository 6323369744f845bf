/** 64 bits that tell contents apart. Not cryptographic, and part of the stored format. */
type Digest = readonly [number, number];

const { imul } = Math;

function avalanche(state: number): number {
  state = imul(state ^ (state >>> 16), 0x85ebca6b);
  state = imul(state ^ (state >>> 13), 0xc2b2ae35);
  return (state ^ (state >>> 16)) >>> 0;
}

export function digestOf(text: string): Digest {
  let high = 0x243f6a88;
  let low = 0x13198a2e;
  for (let index = 0, end = text.length; index < end; index++) {
    high = imul(high ^ text.charCodeAt(index), 0x9e3779b1);
    low = imul(low ^ (high >>> 15), 0x27d4eb2f) + high;
  }
  return [avalanche(high ^ avalanche(low)), avalanche(low ^ text.length)];
}

/** Combines digests so that their order does not matter, but their repeats do. */
export function sumOfDigests(digests: readonly Digest[]): Digest {
  let high = 0;
  let low = 0;
  for (const digest of digests) {
    high = (high + digest[0]) >>> 0;
    low = (low + digest[1]) >>> 0;
  }
  return [high, low];
}

/** Sixteen hexadecimal digits. */
export function toHex(digest: Digest): string {
  return digest.map((half) => half.toString(16).padStart(8, "0")).join("");
}
