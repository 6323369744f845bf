import { Refusal } from "@/core/refusal";
import { scopeOfList, type UrnScope, type UrnSession } from "@/core/urn";

import { DAMAGED_URN } from "./commitDraw";
import type { Repos } from "./database";
import type { Drafts } from "./drafts";
import type { SavedList } from "./repositories/listsRepo";
import { DAMAGED } from "./storage/damage";

/**
 * Saves the Names form as a new list, in one write with the form and its urn. The session of
 * unsaved names moves to the list. Another list's session is copied, since that list keeps its own.
 */
export async function saveNamesAsList(
  { urns, lists, drafts }: Repos,
  draft: Drafts["names"],
  list: SavedList,
): Promise<void> {
  const from = scopeOfList(draft.listId);
  const session = await urns.load(from);
  if (session === DAMAGED) throw new Refusal(`${DAMAGED_URN}. Reset it first.`);

  const sessions: [UrnScope, UrnSession | null][] = [];
  if (session && from === "names") sessions.push([scopeOfList(list.id), session], [from, null]);
  else if (session) sessions.push([scopeOfList(list.id), { ...session, id: list.id }]);

  const form = drafts.names.change({ ...draft, listId: list.id });
  await urns.update(sessions, (urnChanges) => lists.save(list, [...urnChanges, form]));
}
