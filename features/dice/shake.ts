import type { MotionSample } from "@/platform/motion";

/** In g, gravity included. A brisk walk stays under it. */
const JOLT = 1.8;
/** Readings closer than this are one jolt, such as the ringing of a phone put down on a table. */
const JOLT_SPACING_MS = 120;
const JOLTS_IN_A_SHAKE = 3;
/** A shake is over after this long with no jolt. It spans the gaps of a sensor that gives only 5 Hz. */
const CALM_MS = 900;

/** Gives a function that takes each reading, and is true once in each shake. */
export function createShakeDetector(): (sample: MotionSample) => boolean {
  let lastJoltAt = -Infinity;
  let jolts = 0;
  return ({ x, y, z, at }) => {
    if (Math.hypot(x, y, z) < JOLT || at - lastJoltAt < JOLT_SPACING_MS) return false;
    jolts = at - lastJoltAt > CALM_MS ? 1 : jolts + 1;
    lastJoltAt = at;
    return jolts === JOLTS_IN_A_SHAKE;
  };
}
