import type { RolledDie } from "@/core/dice";
import type { WordSource } from "@/core/random";

import { simulateThrow, trayFor, type Throw } from "./physics/throw";
import { STEPS_PER_SECOND } from "./physics/world";
import { piecesOf, type Piece } from "./pieces";

/** A saved roll, with the throw that will show it. */
export type Staging = { pieces: Piece[]; thrown: Throw };

export function stage(words: WordSource, dice: readonly RolledDie[], aspect: number): Staging {
  const pieces = piecesOf(dice);
  const solids = pieces.map(({ solid }) => solid);
  return { pieces, thrown: simulateThrow(words, solids, trayFor(pieces.length, aspect)) };
}

export const STEP_MS = 1000 / STEPS_PER_SECOND;

/** The tray with nothing in it. */
export function emptyStaging(aspect: number): Staging {
  return {
    pieces: [],
    thrown: { tray: trayFor(0, aspect), steps: 1, poses: new Float32Array(), restingFaces: [] },
  };
}
