import { ask } from "@/components/dialogs";
import type { UrnChoice } from "@/data/commitDraw";

export function askAboutChangedPool(): Promise<UrnChoice | null> {
  return ask<UrnChoice>({
    title: "The pool has changed",
    message:
      "Keep going leaves out everything that this urn has already drawn. A new session puts it all back in.",
    answers: [
      { value: "keepGoing", label: "Keep going", look: "filled", testID: "urn-keep-going" },
      { value: "newSession", label: "Start new session", testID: "urn-new-session" },
    ],
  });
}
