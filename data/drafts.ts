import * as v from "valibot";

import { NO_BLOCKS } from "@/core/blocks";
import { dicePickSchema } from "@/core/dice";
import { REVEAL_MODES } from "@/core/draw";
import { NUMBER_FILTERS } from "@/core/numbers/config";
import { entriesSchema } from "@/core/schemas";
import { TEAM_MODES } from "@/core/teams";

// A draft holds fields as they were typed, so that even a wrong value survives a restart.

const rosterSchema = v.object({
  /** Names that are already chips. Those in `text` count too, and follow them. */
  entries: entriesSchema,
  text: v.string(),
  single: v.string(),
  /** The saved list that the names came from. */
  listId: v.nullable(v.string()),
});

export type Roster = v.InferOutput<typeof rosterSchema>;

export const EMPTY_ROSTER: Roster = { entries: NO_BLOCKS, text: "", single: "", listId: null };

const schemas = {
  numbers: v.object({
    min: v.string(),
    max: v.string(),
    count: v.string(),
    filter: v.picklist(NUMBER_FILTERS),
    multipleOf: v.string(),
    excluded: v.string(),
    padWidth: v.string(),
    urn: v.boolean(),
    /** Null follows the setting. */
    revealMode: v.nullable(v.picklist(REVEAL_MODES)),
  }),
  names: v.object({
    ...rosterSchema.entries,
    allowDuplicates: v.boolean(),
    count: v.string(),
    urn: v.boolean(),
  }),
  teams: v.object({ ...rosterSchema.entries, mode: v.picklist(TEAM_MODES), value: v.string() }),
  dice: dicePickSchema,
  list: v.object({ ...rosterSchema.entries, name: v.string(), isOpen: v.boolean() }),
};

export type Drafts = { [K in keyof typeof schemas]: v.InferOutput<(typeof schemas)[K]> };

export const DRAFT_SCHEMAS: { [K in keyof Drafts]: v.GenericSchema<unknown, Drafts[K]> } = schemas;

export const INITIAL_DRAFTS: Drafts = {
  numbers: {
    min: "1",
    max: "100",
    count: "1",
    filter: "none",
    multipleOf: "5",
    excluded: "",
    padWidth: "0",
    urn: false,
    revealMode: null,
  },
  names: { ...EMPTY_ROSTER, allowDuplicates: false, count: "1", urn: false },
  teams: { ...EMPTY_ROSTER, mode: "teams", value: "2" },
  dice: { dice: [], modifier: 0 },
  list: { ...EMPTY_ROSTER, name: "", isOpen: false },
};
