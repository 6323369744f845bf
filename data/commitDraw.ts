import { makeDraw, type Draw } from "@/core/draw";
import { checkRules, type DrawRequest, type PoolRequest } from "@/core/outcome";
import type { WordSource } from "@/core/random";
import { Refusal } from "@/core/refusal";
import { poolHasChanged, scopeOf, usesUrn, type UrnSession } from "@/core/urn";

import type { Repos } from "./database";
import { DAMAGED } from "./storage/damage";

/** The user's answer when an urn's pool has changed since its last draw. */
export type UrnChoice = "newSession" | "keepGoing";

export type DrawOptions = { choice?: UrnChoice; title?: string };

export const DAMAGED_URN = "This urn's record is damaged, so what it has drawn is unknown";

async function sessionOf({ urns }: Repos, request: PoolRequest): Promise<UrnSession | null> {
  const state = await urns.load(scopeOf(request));
  if (state === DAMAGED) throw new Refusal(DAMAGED_URN, "urn");
  return state;
}

/**
 * The one way that a draw of any kind is made: validate, draw, save. It gives the draw only once
 * that and its urn are on disk, and gives "poolChanged" if the user must first choose.
 */
export async function commitDraw(
  repos: Repos,
  words: WordSource,
  request: DrawRequest,
  { choice, title }: DrawOptions = {},
): Promise<Draw | "poolChanged"> {
  checkRules(request);
  const inUrn = usesUrn(request);
  const before = inUrn && choice !== "newSession" ? await sessionOf(repos, request) : null;
  if (inUrn && before && !choice && poolHasChanged(before, request)) return "poolChanged";

  const id = await repos.draws.nextId();
  const createdAt = new Date().toISOString();
  const { draw, session } = makeDraw(words, request, { id, createdAt, title, session: before });
  await repos.urns.update(inUrn ? [[scopeOf(request), session]] : [], (urnChanges) =>
    repos.draws.add(draw, urnChanges),
  );
  return draw;
}

/** The request that repeats a draw, or null if its urn session was reset or its pool has changed. */
export async function requestToRepeat(repos: Repos, draw: Draw): Promise<DrawRequest | null> {
  const request = { kind: draw.kind, rules: draw.rules } as DrawRequest;
  if (!usesUrn(request) || draw.sessionId === null) return request;

  const scope = await repos.urns.locate(draw.sessionId, scopeOf(request));
  if (scope === null) return null;
  const moved: PoolRequest =
    request.kind === "name" && scope !== scopeOf(request)
      ? { kind: "name", rules: { ...request.rules, listId: scope.slice("list:".length) } }
      : request;
  const session = await sessionOf(repos, moved);
  return session && !poolHasChanged(session, moved) ? moved : null;
}
