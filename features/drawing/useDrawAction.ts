import { useState } from "react";
import { Keyboard } from "react-native";

import type { Draw } from "@/core/draw";
import type { DrawRequest } from "@/core/outcome";
import { Refusal } from "@/core/refusal";
import { requestDraw } from "@/data/stores/drawing";

import { askAboutChangedPool } from "../urn/askAboutChangedPool";

export type DrawAction = {
  start: () => Promise<void>;
  /** Why the last try failed, if the cause lies in this field. With no field: if it lies in none. */
  errorAt: (field?: string) => Error | null;
};

/** Turns a form's draft into a saved draw. An error stands until the draft changes. */
export function useDrawAction<D>(
  draft: D,
  toRequest: (draft: D) => DrawRequest,
  onSaved: (draw: Draw) => void,
): DrawAction {
  const [failure, setFailure] = useState<{ draft: D; error: Error } | null>(null);

  async function start(): Promise<void> {
    setFailure(null);
    try {
      const request = toRequest(draft);
      Keyboard.dismiss();
      const made = await requestDraw(request, askAboutChangedPool);
      if (made && made !== "poolChanged") onSaved(made);
    } catch (error) {
      setFailure({ draft, error: error as Error });
    }
  }

  const error = failure?.draft === draft ? failure.error : null;
  const cause = error instanceof Refusal ? error.field : undefined;
  return { start, errorAt: (field) => (field === cause ? error : null) };
}
