import type * as v from "valibot";

import { DAMAGED } from "../storage/damage";
import type { Change, Records } from "../storage/records";

export type SingleRepo<T> = {
  /** The stored value, or the initial one if there is none or it is damaged. */
  load: () => Promise<T>;
  change: (value: T) => Change;
  save: (value: T) => Promise<void>;
};

/** A record that exists once: the settings, the unlock, a form's draft. */
export function createSingleRepo<T>(
  records: Records,
  name: string,
  schema: v.GenericSchema<unknown, T>,
  initial: T,
): SingleRepo<T> {
  const change = (value: T): Change => [name, value];
  return {
    change,
    save: (value) => records.overwrite(change(value)),
    async load() {
      const value = await records.load(name, schema);
      return value === null || value === DAMAGED ? initial : value;
    },
  };
}
