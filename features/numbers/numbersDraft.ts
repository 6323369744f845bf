import { sliceOf, type Blocks } from "@/core/blocks";
import type { NumberConfig } from "@/core/numbers/config";
import { effectiveExclusions } from "@/core/numbers/pool";
import { readExclusions, readWholeNumber } from "@/core/numbers/text";
import { checkRules, type PoolRequest } from "@/core/outcome";
import { orRefusal, Refusal } from "@/core/refusal";
import { grouped, listed } from "@/core/wording";
import type { Drafts } from "@/data/drafts";

type Draft = Drafts["numbers"];
type Request = Extract<PoolRequest, { kind: "number" }>;

const MOST_LISTED = 12;

let lastRead: { text: string; numbers: Blocks<number> } | undefined;

/** Typing in another field does not read 20,000 exclusions again. */
export function exclusionsIn(text: string): Blocks<number> {
  if (lastRead?.text !== text) lastRead = { text, numbers: readExclusions(text) };
  return lastRead.numbers;
}

export function numbersRequest(draft: Draft): Request {
  const read = (field: "min" | "max" | "count" | "multipleOf" | "padWidth"): number =>
    readWholeNumber(draft[field], field);
  const rules = {
    min: read("min"),
    max: read("max"),
    count: read("count"),
    filter: draft.filter,
    multipleOf: draft.filter === "multiple" ? read("multipleOf") : null,
    excluded: exclusionsIn(draft.excluded),
    padWidth: draft.padWidth.trim() === "" ? 0 : read("padWidth"),
    urn: draft.urn,
  };
  return { kind: "number", rules };
}

/** The pool that the draft describes, whatever its count and padding say, or null if none yet. */
export function numbersPool(draft: Draft): Request | null {
  const request = orRefusal(() => {
    const candidate = numbersRequest({ ...draft, count: "1", padWidth: "0" });
    checkRules(candidate);
    return candidate;
  });
  return request instanceof Refusal ? null : request;
}

/** What the form understood: "Excluding 3: 7, 12, 40". */
export function describeExclusions(rules: NumberConfig): string | null {
  if (rules.excluded.length === 0) return null;
  const effective = effectiveExclusions(rules);
  const idle = rules.excluded.length - effective.length;
  const which =
    effective.length > 0 ? `: ${listed(effective.slice(0, MOST_LISTED), effective.length)}` : "";
  return `Excluding ${grouped(effective.length)}${which}${idle > 0 ? ` (${grouped(idle)} not in the pool)` : ""}`;
}

export function numbersDraftOf(rules: NumberConfig): Partial<Draft> {
  return {
    min: String(rules.min),
    max: String(rules.max),
    count: String(rules.count),
    filter: rules.filter,
    ...(rules.multipleOf !== null && { multipleOf: String(rules.multipleOf) }),
    excluded: sliceOf(rules.excluded).join(", "),
    padWidth: String(rules.padWidth),
    urn: rules.urn,
  };
}
