import { sliceOf } from "./blocks";
import { diceNotation, sumOfFaces } from "./dice";
import type { NumberConfig } from "./numbers/config";
import { effectiveExclusions } from "./numbers/pool";
import { padNumber } from "./numbers/text";
import { ticketsOf } from "./names/tickets";
import type { DrawKind, DrawRequest, Outcome } from "./outcome";
import { countTeams, deal } from "./teams";
import { counted, grouped, listed, shortened } from "./wording";

export const KIND_LABELS: Record<DrawKind, string> = {
  number: "Numbers",
  name: "Names",
  team: "Teams",
  dice: "Dice",
};

export type OutcomeOf<K extends DrawKind> = Extract<Outcome, { kind: K }>;

const SUMMARY_VALUES = 6;

export function defaultTitle({ kind, rules }: DrawRequest): string {
  if (kind === "dice") return diceNotation(rules);
  return { number: "Number draw", name: "Name draw", team: "Team draw" }[kind];
}

/** Drawn numbers or names as they are shown, in the order drawn. */
export function valuesOf(
  outcome: OutcomeOf<"number" | "name">,
  start?: number,
  end?: number,
): string[] {
  if (outcome.kind === "name") return sliceOf(outcome.result, start, end);
  return sliceOf(outcome.result, start, end).map((value) =>
    padNumber(value, outcome.rules.padWidth),
  );
}

export function teamsOf({ rules, result }: OutcomeOf<"team">): string[][] {
  return deal(sliceOf(result), countTeams(rules));
}

export function teamName(index: number): string {
  return `Team ${index + 1}`;
}

export function totalOf({ rules, result }: OutcomeOf<"dice">): number {
  return sumOfFaces(result) + rules.modifier;
}

/** "Sum 14, modifier +5". */
export function arithmeticOf({ rules, result }: OutcomeOf<"dice">): string {
  return `Sum ${sumOfFaces(result)}, modifier ${signed(rules.modifier)}`;
}

export function signed(modifier: number): string {
  return modifier > 0 ? `+${modifier}` : String(modifier);
}

/** The result in one line. */
export function summaryOf(outcome: Outcome): string {
  switch (outcome.kind) {
    case "number":
    case "name": {
      const values = valuesOf(outcome, 0, SUMMARY_VALUES).map((value) => shortened(value, 40));
      return listed(values, outcome.result.length);
    }
    case "team":
      return `${grouped(outcome.result.length)} people in ${grouped(countTeams(outcome.rules))} teams`;
    case "dice":
      return `Total ${totalOf(outcome)} (${outcome.result.map(({ value }) => value).join(", ")})`;
  }
}

type Rule = { label: string; value: string };

function numberRules(rules: NumberConfig, mostListed: number): Rule[] {
  const { min, max, filter, multipleOf, padWidth } = rules;
  const filters = { none: "", even: "Even", odd: "Odd", multiple: `Multiples of ${multipleOf}` };
  const excluded = effectiveExclusions(rules);
  return [
    { label: "Range", value: `${grouped(min)} to ${grouped(max)}` },
    { label: "Filter", value: filters[filter] },
    { label: "Excluded", value: listed(excluded.slice(0, mostListed), excluded.length) },
    { label: "Padding", value: padWidth > 0 ? counted(padWidth, "digit") : "" },
  ].filter(({ value }) => value !== "");
}

function drawnFrom({ result, poolSize }: OutcomeOf<"number" | "name">): Rule {
  return { label: "Drawn", value: `${grouped(result.length)} of ${grouped(poolSize)} in the pool` };
}

/** The rules of a draw. They give the number of entrants, never their names. */
export function rulesOf(
  draw: Outcome & { call: number | null },
  mostListed: number = Infinity,
): Rule[] {
  const urn = draw.call === null ? [] : [{ label: "Urn", value: `Call ${grouped(draw.call)}` }];
  switch (draw.kind) {
    case "number":
      return [...numberRules(draw.rules, mostListed), drawnFrom(draw), ...urn];
    case "name": {
      const { entries, allowDuplicates } = draw.rules;
      return [
        { label: "Entrants", value: grouped(ticketsOf(entries, allowDuplicates).count) },
        { label: "Duplicates", value: allowDuplicates ? "Separate tickets" : "Merged" },
        drawnFrom(draw),
        ...urn,
      ];
    }
    case "team": {
      const { participants, mode, value } = draw.rules;
      const split =
        mode === "teams" ? counted(value, "team") : `Teams of at most ${grouped(value)}`;
      return [
        { label: "People", value: grouped(participants.length) },
        { label: "Split", value: split },
      ];
    }
    case "dice":
      return [{ label: "Dice", value: diceNotation(draw.rules) }];
  }
}
