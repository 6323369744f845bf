import { create } from "zustand";

import type { Blocks } from "@/core/blocks";
import { toHex } from "@/core/digest";
import { scopeOfList } from "@/core/urn";
import { secureWords } from "@/platform/random";

import type { ListShelf, SavedList } from "../repositories/listsRepo";
import { saveNamesAsList } from "../saveNamesAsList";
import { db, sweepNow } from "./db";
import { useNamesDraft } from "./saved";
import { refreshUrn } from "./urns";

/** The lists that have been read: all of them once `isComplete`. */
export const useLists = create<ListShelf & { isComplete: boolean }>(() => ({
  lists: [],
  damagedIds: [],
  isComplete: false,
}));

export function findList(id: string | null): SavedList | undefined {
  return useLists.getState().lists.find((list) => list.id === id);
}

export function noteList(list: SavedList): void {
  useLists.setState(({ lists }) => ({
    lists: [...lists.filter(({ id }) => id !== list.id), list],
  }));
}

export function loadLists(): Promise<void> {
  return db.run(async ({ lists }) => {
    if (useLists.getState().isComplete) return;
    useLists.setState({ ...(await lists.loadAll()), isComplete: true });
  });
}

function stamped(id: string | null, name: string, items: Blocks<string>): SavedList {
  const words = secureWords();
  const listId = id ?? toHex([words.nextWord(), words.nextWord()]);
  return { id: listId, name, items, updatedAt: new Date().toISOString() };
}

/** Replaces the list with this id or, given null, makes a new one. */
export function saveList(
  id: string | null,
  name: string,
  items: Blocks<string>,
): Promise<SavedList> {
  return db.run(async ({ lists }) => {
    const list = stamped(id, name, items);
    await lists.save(list);
    noteList(list);
    return list;
  });
}

export function saveNamesFormAsList(name: string, items: Blocks<string>): Promise<void> {
  return db.run(async (repos) => {
    const draft = useNamesDraft.getState();
    const list = stamped(null, name, items);
    await saveNamesAsList(repos, draft, list);
    noteList(list);
    useNamesDraft.setState({ listId: list.id });
    await refreshUrn(repos, scopeOfList(draft.listId));
  });
}

export async function deleteList(id: string): Promise<void> {
  await db.run(async (repos) => {
    await repos.lists.remove(id);
    useLists.setState(({ lists, damagedIds }) => ({
      lists: lists.filter((list) => list.id !== id),
      damagedIds: damagedIds.filter((other) => other !== id),
    }));
    // The Names form may still be drawing from this list's urn, which must not refill under it.
    if (useNamesDraft.getState().listId === id) return;
    await repos.urns.remove(scopeOfList(id));
    await refreshUrn(repos, scopeOfList(id));
  });
  await sweepNow();
}
