import { create } from "zustand";

import type { UrnScope } from "@/core/urn";

import type { Repos } from "../database";
import type { UrnState } from "../repositories/urnsRepo";
import { db } from "./db";

/** The urns that have been read. One that is missing here is unknown, not full. */
export const useUrns = create<Partial<Record<UrnScope, UrnState>>>(() => ({}));

export async function refreshUrn({ urns }: Repos, scope: UrnScope): Promise<void> {
  const state = await urns.load(scope);
  useUrns.setState((known) => ({ ...known, [scope]: state }));
}

export function loadUrn(scope: UrnScope): Promise<void> {
  return db.run((repos) => refreshUrn(repos, scope));
}

export function resetUrn(scope: UrnScope): Promise<void> {
  return db.run(async (repos) => {
    await repos.urns.reset(scope);
    await refreshUrn(repos, scope);
  });
}
