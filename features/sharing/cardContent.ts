import { arithmeticOf, teamName, teamsOf, totalOf, valuesOf } from "@/core/describe";
import type { Draw } from "@/core/draw";
import { grouped, listed, shortened } from "@/core/wording";

export type CardContent =
  | { hero: string; caption: string }
  | { rows: { lead: string; text: string }[]; lines: number; more: string };

const MOST_VALUES = 8;
const MOST_TEAMS = 5;
/** The characters that two lines of a team's row hold. */
const TEAM_ROW_LENGTH = 52;

function moreThan(shown: number, total: number): string {
  return total > shown ? `+${grouped(total - shown)} more` : "";
}

function membersThatFit(members: readonly string[]): string {
  const names = members.slice(0, TEAM_ROW_LENGTH).map((name) => shortened(name, 24));
  while (names.length > 1 && listed(names, members.length).length > TEAM_ROW_LENGTH) names.pop();
  return listed(names, members.length);
}

/** As much of a result as the fixed-size card can hold. */
export function cardContent(draw: Draw): CardContent {
  if (draw.kind === "dice") {
    const faces = draw.result.map(({ value }) => value).join(" · ");
    return { hero: String(totalOf(draw)), caption: `${faces}\n${arithmeticOf(draw)}` };
  }
  if (draw.kind === "team") {
    const teams = teamsOf(draw);
    const rows = teams
      .slice(0, MOST_TEAMS)
      .map((members, index) => ({ lead: teamName(index), text: membersThatFit(members) }));
    return { rows, lines: 2, more: moreThan(MOST_TEAMS, teams.length) };
  }
  const values = valuesOf(draw, 0, MOST_VALUES);
  if (draw.result.length === 1) return { hero: shortened(values[0], 80), caption: "" };
  const rows = values.map((value, index) => ({ lead: `${index + 1}`, text: shortened(value, 28) }));
  return { rows, lines: 1, more: moreThan(MOST_VALUES, draw.result.length) };
}
