import { create } from "zustand";

import type { Draw } from "@/core/draw";
import type { DrawRequest } from "@/core/outcome";
import { scopeOf, usesUrn } from "@/core/urn";
import { secureWords } from "@/platform/random";

import { commitDraw, requestToRepeat, type DrawOptions, type UrnChoice } from "../commitDraw";
import type { Repos } from "../database";
import { db } from "./db";
import { noteNewDraw } from "./history";
import { refreshUrn } from "./urns";

/** Saving can be faster than a double tap, whose second half must not make a second draw. */
const DOUBLE_TAP_MS = 350;

export const useDrawing = create<{ isBusy: boolean }>(() => ({ isBusy: false }));

/** A saved draw; "poolChanged" if an urn stood in the way; null if another draw did. */
type Attempt = Draw | "poolChanged" | null;

async function oneAtATime(task: () => Promise<Attempt>): Promise<Attempt> {
  if (useDrawing.getState().isBusy) return null;
  useDrawing.setState({ isBusy: true });
  const release = (): void => useDrawing.setState({ isBusy: false });
  let made: Attempt = null;
  try {
    return (made = await task());
  } finally {
    if (made && made !== "poolChanged") setTimeout(release, DOUBLE_TAP_MS);
    else release();
  }
}

async function commit(repos: Repos, request: DrawRequest, options?: DrawOptions): Promise<Attempt> {
  const draw = await commitDraw(repos, secureWords(), request, options);
  if (draw === "poolChanged") return draw;
  noteNewDraw(draw);
  if (usesUrn(request)) await refreshUrn(repos, scopeOf(request));
  return draw;
}

/** Makes a draw, first asking `choose` if its urn's pool has changed. A null answer cancels. */
export function requestDraw(
  request: DrawRequest,
  choose: () => Promise<UrnChoice | null>,
): Promise<Attempt> {
  return oneAtATime(async () => {
    const attempt = await db.run((repos) => commit(repos, request));
    const choice = attempt === "poolChanged" ? await choose() : null;
    return choice ? db.run((repos) => commit(repos, request, { choice })) : attempt;
  });
}

/** Draws again by an earlier draw's rules and title. */
export function repeatDraw(earlier: Draw): Promise<Attempt> {
  return oneAtATime(() =>
    db.run(async (repos) => {
      const request = await requestToRepeat(repos, earlier);
      return request ? commit(repos, request, { title: earlier.title }) : "poolChanged";
    }),
  );
}
