import { formatMomentWithZone } from "@/core/dates";
import { arithmeticOf, rulesOf, teamName, teamsOf, totalOf, valuesOf } from "@/core/describe";
import type { Draw } from "@/core/draw";

function resultLines(draw: Draw): string[] {
  switch (draw.kind) {
    case "number":
    case "name":
      return valuesOf(draw).map((value, index) => `${index + 1}. ${value}`);
    case "team":
      return teamsOf(draw).map((members, index) => [teamName(index), ...members].join("\n- "));
    case "dice":
      return [
        ...draw.result.map(({ sides, value }) => `D${sides}: ${value}`),
        arithmeticOf(draw),
        `Total ${totalOf(draw)}`,
      ];
  }
}

export function textOf(draw: Draw): string {
  const rules = rulesOf(draw).map(({ label, value }) => `${label}: ${value}`);
  const parts = [[draw.title, formatMomentWithZone(draw.createdAt)], rules, resultLines(draw)];
  return parts.map((lines) => lines.join("\n")).join("\n\n");
}

/** Holds nothing that the user typed, so no title can steer where a file goes. */
export function fileStemOf({ id }: Draw): string {
  return `raffle-draw-${Number(id)}`;
}
