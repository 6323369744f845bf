import type { ReactElement } from "react";

import { summaryOf, teamName, teamsOf, valuesOf } from "@/core/describe";
import type { Draw } from "@/core/draw";
import { grouped } from "@/core/wording";

import { RollTotal } from "../dice/RollTotal";
import { MEMBERS_PER_CARD, TeamCard } from "./TeamCard";
import { LoneValue, ValueRow } from "./ValueRows";

/** A result of any kind as the rows of a list, which are also the steps of its reveal. */
export type ResultRows = {
  count: number;
  render: (index: number) => ReactElement;
  /** What a screen reader says when the row is revealed. */
  speak: (index: number) => string;
};

function teamRows(teams: readonly string[][]): ResultRows {
  const cards = teams.flatMap((members, team) =>
    Array.from({ length: Math.ceil(members.length / MEMBERS_PER_CARD) }, (_, part) => ({
      team,
      members,
      from: part * MEMBERS_PER_CARD,
    })),
  );
  return {
    count: cards.length,
    render: (index) => <TeamCard {...cards[index]} />,
    speak(index) {
      const { team, members, from } = cards[index];
      return `${teamName(team)}: ${members.slice(from, from + MEMBERS_PER_CARD).join(", ")}`;
    },
  };
}

export function resultRows(draw: Draw): ResultRows {
  if (draw.kind === "team") return teamRows(teamsOf(draw));
  if (draw.kind === "dice") {
    return {
      count: 1,
      render: () => <RollTotal roll={draw} isLarge />,
      speak: () => summaryOf(draw),
    };
  }
  const count = draw.result.length;
  const valueAt = (index: number): string => valuesOf(draw, index, index + 1)[0];
  const caption = `Drawn from ${grouped(draw.poolSize)}`;
  return {
    count,
    render: (index) =>
      count === 1 ? (
        <LoneValue value={valueAt(0)} caption={caption} />
      ) : (
        <ValueRow value={valueAt(index)} index={index} />
      ),
    speak: (index) => (index === 0 && count > 1 ? `First: ${valueAt(0)}` : valueAt(index)),
  };
}
