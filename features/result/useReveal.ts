import { useEffect, useState } from "react";

import type { Draw } from "@/core/draw";
import { markRevealed } from "@/data/stores/history";
import { useNumbersDraft, useSettings } from "@/data/stores/saved";
import { announce } from "@/platform/announce";

import { giveFeedback } from "../drawing/feedback";
import type { ResultRows } from "./resultRows";

const STEP_MS = 600;

type Reveal = {
  shown: number;
  isDone: boolean;
  /** False when an old result is only being shown again. */
  isFresh: boolean;
  /** Whether the newest row arrived by itself, and so should be scrolled to. */
  isStepping: boolean;
  showNext: () => void;
  showAll: () => void;
};

function isOneByOne({ kind }: Draw): boolean {
  const chosen = kind === "number" ? useNumbersDraft.getState().revealMode : null;
  return (chosen ?? useSettings.getState().revealMode) === "oneByOne";
}

/** Paces the showing of a draw that is already saved. The caller is keyed by the draw's id. */
export function useReveal(draw: Draw, { count, speak }: ResultRows): Reveal {
  const [{ id, summary, revealed: wasRevealed }] = useState(draw);
  const [step, setStep] = useState<number | "all">(() =>
    wasRevealed || !isOneByOne(draw) ? "all" : 1,
  );
  const shown = step === "all" ? count : Math.min(step, count);
  const isDone = shown === count;
  const words = step === "all" ? summary : speak(shown - 1);

  useEffect(() => {
    if (wasRevealed) return;
    announce(words);
    giveFeedback(isDone ? "finish" : "tick");
    if (isDone) return void markRevealed(id);
    const timer = setTimeout(() => setStep(shown + 1), STEP_MS);
    return () => clearTimeout(timer);
  }, [id, wasRevealed, shown, isDone, words]);

  // Leaving ends the reveal too.
  useEffect(() => () => void markRevealed(id), [id]);

  return {
    shown,
    isDone,
    isFresh: !wasRevealed,
    isStepping: step !== "all" && shown > 1,
    showNext: () => setStep(shown + 1),
    showAll: () => setStep("all"),
  };
}
