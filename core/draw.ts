import * as v from "valibot";

import { NO_BLOCKS } from "./blocks";
import { defaultTitle, summaryOf } from "./describe";
import { decide, outcomeSchemas, poolOf, type DrawRequest, type Outcome } from "./outcome";
import type { WordSource } from "./random";
import { timestampSchema, wholeNumber } from "./schemas";
import { usesUrn, type UrnSession } from "./urn";

export const REVEAL_MODES = ["oneByOne", "all"] as const;
export type RevealMode = (typeof REVEAL_MODES)[number];

/** What a History row shows: the part of a draw that needs none of its lists. */
export const drawHeadingSchema = v.object({
  /** The draw's place in History. It only rises, whatever the clock does. */
  id: v.string(),
  kind: v.picklist(["number", "name", "team", "dice"]),
  title: v.string(),
  summary: v.string(),
  createdAt: timestampSchema,
  sessionId: v.nullable(v.string()),
  /** The draw's number within its urn session. */
  call: v.nullable(wholeNumber(1, Infinity)),
  revealed: v.boolean(),
  /** How often a launch has reopened the draw to finish its reveal. */
  reopenings: wholeNumber(0, 9),
});

export type DrawHeading = v.InferOutput<typeof drawHeadingSchema>;
export type Draw = DrawHeading & Outcome;

export const drawSchema = v.variant(
  "kind",
  outcomeSchemas.map(({ entries }) => v.object({ ...drawHeadingSchema.entries, ...entries })),
) as v.GenericSchema<unknown, Draw>;

type Occasion = {
  id: string;
  createdAt: string;
  title?: string;
  /** The urn session to continue. With none, a request for an urn starts one. */
  session: UrnSession | null;
};

/** A new draw and, for an urn, the session as it stands afterwards. */
export function makeDraw(
  words: WordSource,
  request: DrawRequest,
  { id, createdAt, title, session: before }: Occasion,
): { draw: Draw; session: UrnSession | null } {
  const inUrn = usesUrn(request);
  const { outcome, drawn } = decide(words, request, inUrn ? (before?.drawn ?? NO_BLOCKS) : null);
  const session =
    inUrn && drawn
      ? {
          id: before?.id ?? id,
          kind: request.kind,
          configHash: poolOf(request).hash(),
          drawn,
          calls: (before?.calls ?? 0) + 1,
          createdAt: before?.createdAt ?? createdAt,
        }
      : null;
  const draw = {
    id,
    title: title ?? defaultTitle(request),
    summary: summaryOf(outcome),
    createdAt,
    sessionId: session?.id ?? null,
    call: session?.calls ?? null,
    revealed: false,
    reopenings: 0,
    ...outcome,
  };
  return { draw, session };
}
