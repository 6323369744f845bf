import * as v from "valibot";

import { countSchema, entriesSchema } from "../schemas";

export const nameConfigSchema = v.object({
  entries: v.pipe(
    entriesSchema,
    v.check((names) => names.length > 0, "Add at least one name"),
  ),
  allowDuplicates: v.boolean(),
  count: countSchema,
  urn: v.boolean(),
  listId: v.nullable(v.string()),
});

export type NameConfig = v.InferOutput<typeof nameConfigSchema>;
