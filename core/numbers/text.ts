import { toBlocks, type Blocks } from "../blocks";
import { MAX_EXCLUSIONS, MAX_MAGNITUDE } from "../limits";
import { Refusal } from "../refusal";
import { shortened } from "../wording";
import { TOO_MANY_EXCLUSIONS } from "./config";

/** Longer text than this is refused unread. */
const LONGEST_EXCLUSIONS = 20 * MAX_EXCLUSIONS;

const PLAIN = /^[+-]?\d+$/;
const IN_GROUPS_OF_THREE = /^[+-]?[1-9]\d{0,2}([,.\s])\d{3}(\1\d{3})*$/;

/** Phone keypads also type a true minus sign, and Arabic, Persian or full-width digits. */
function toAscii(text: string): string {
  return text
    .replace(/\u2212/g, "-")
    .replace(
      /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g,
      (digit) => `${digit.charCodeAt(0) % 16}`,
    );
}

function notWhole(text: string, field: string): Refusal {
  return new Refusal(`“${shortened(text, 24)}” is not a whole number`, field);
}

/** Reads a typed whole number. `1,000`, `1 000` and `1.000` are all one thousand. */
export function readWholeNumber(typed: string, field: string): number {
  const text = toAscii(typed.trim());
  if (text === "") throw new Refusal("Enter a whole number", field);
  if (!PLAIN.test(text) && !IN_GROUPS_OF_THREE.test(text)) throw notWhole(text, field);
  // Adding zero turns -0 into 0.
  return Number(text.replace(/[,.\s]/g, "")) + 0;
}

/** Reads the different numbers in a typed list, less those that no range can hold. */
export function readExclusions(typed: string): Blocks<number> {
  if (typed.length > LONGEST_EXCLUSIONS) throw new Refusal(TOO_MANY_EXCLUSIONS, "excluded");
  const numbers = new Set<number>();
  for (const token of toAscii(typed).split(/[\s,;，、；]+/)) {
    if (token === "") continue;
    if (!PLAIN.test(token)) throw notWhole(token, "excluded");
    const value = Number(token) + 0;
    if (Math.abs(value) <= MAX_MAGNITUDE) numbers.add(value);
    if (numbers.size > MAX_EXCLUSIONS) throw new Refusal(TOO_MANY_EXCLUSIONS, "excluded");
  }
  return toBlocks(Array.from(numbers));
}

/** Leading zeros go after the sign, and never cut a number. */
export function padNumber(value: number, width: number): string {
  return (value < 0 ? "-" : "") + String(Math.abs(value)).padStart(width, "0");
}
