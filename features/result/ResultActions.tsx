import { useState, type ReactElement } from "react";

import { Footer } from "@/components/Footer";
import { Message } from "@/components/Message";
import type { Draw } from "@/core/draw";
import { Refusal } from "@/core/refusal";
import { messageOf } from "@/data/stores/faults";

import { DrawButton } from "../drawing/DrawButton";
import { FORM_OF_KIND } from "../navigation/routes";
import { ShareButtons } from "../sharing/ShareButtons";
import { useDrawAgain } from "./useDrawAgain";

function explain(error: unknown, { kind }: Draw): string {
  const isUrn = error instanceof Refusal && error.field === "urn";
  return isUrn
    ? `${error.message}. Reset the urn on the ${FORM_OF_KIND[kind]} tab.`
    : messageOf(error);
}

/** What can be done with a result once all of it is shown. */
export function ResultActions({ draw }: { draw: Draw }): ReactElement {
  const drawAgain = useDrawAgain(draw);
  const [error, setError] = useState<string | null>(null);
  return (
    <Footer>
      <ShareButtons draw={draw} />
      <Message text={error} />
      <DrawButton
        label="Draw again"
        onPress={() => drawAgain().catch((cause) => setError(explain(cause, draw)))}
        testID="result-again"
      />
    </Footer>
  );
}
