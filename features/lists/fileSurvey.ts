import { rowsOf, type Delimiter } from "@/core/names/rows";

import { hasEmail, isData, isHeading, isNameHeading, withoutEmails } from "./cellKinds";

type Row = readonly string[];

/** How to turn a file's rows into names. */
export type ImportChoice = {
  /** A column's index, each row as one name, or each cell as one. */
  take: number | "rows" | "cells";
  dropsTop: boolean;
  dropsEmails: boolean;
};

export type FileSurvey = {
  /** Null for a plain list. */
  delimiter: Delimiter;
  /** The labels of a table's filled columns, by index. */
  columns: Map<number, string>;
  /** The filled rows at the top that may be a title or a heading. */
  top: Row[];
  hasEmails: boolean;
  suggestion: ImportChoice;
};

const SAMPLE_ROWS = 500;
const MOST_TOP_ROWS = 5;
const MOST_COLUMNS = 40;

/** On a tie the earlier wins: a comma is the likeliest to stand inside a name. */
const DELIMITERS = ["\t", ";", ","] as const;

export const filledCells = (row: Row): string[] => row.filter((cell) => cell !== "");
const isWide = (row: Row): boolean => filledCells(row).length > 1;
const isFilled = (row: Row): boolean => row.some((cell) => cell !== "");

/** The first filled rows. */
function sampleOf(text: string, delimiter: Delimiter): Row[] {
  const rows = [];
  for (const row of rowsOf(text, delimiter)) {
    if (isFilled(row)) rows.push(row);
    if (rows.length === SAMPLE_ROWS) break;
  }
  return rows;
}

function sharesColumns(rows: readonly Row[]): boolean {
  const wide = rows.filter(isWide).length;
  return (
    wide > 1 ||
    (wide === 1 && rows.length > 1 && rows.every((row) => row.length === rows[0].length))
  );
}

function findTable(text: string): { delimiter: Delimiter; rows: Row[] } | undefined {
  return DELIMITERS.filter((delimiter) => text.includes(delimiter))
    .map((delimiter) => ({ delimiter, rows: sampleOf(text, delimiter) }))
    .filter(({ rows }) => sharesColumns(rows))
    .sort((a, b) => b.rows.filter(isWide).length - a.rows.filter(isWide).length)[0];
}

/** The shape of a cell with its numbers taken out, so that "Player 1" is like "Player 2". */
const patternOf = (cell: string = ""): string => cell.replace(/\d+/g, "0");

/** Whether a row has a heading's word in a cell that is unlike the one under it. */
function readsAsHeading(row: Row, next: Row | undefined): boolean {
  return row.some(
    (cell, at) =>
      isHeading(cell) && !(/\d/.test(cell) && patternOf(cell) === patternOf(next?.[at])),
  );
}

/** A plain list's leading titles, and all down to a short heading such as "Full name". */
function topOfList(rows: readonly Row[]): Row[] {
  let count = 0;
  rows.slice(0, MOST_TOP_ROWS).forEach((row, at) => {
    const cells = filledCells(row);
    const mayBeTop =
      at === count || (isNameHeading(cells[0]) && cells.join(" ").split(" ").length <= 2);
    const isOnlyLine = rows.length === 1 && !cells.every(isHeading);
    const endsSeries = at > 0 && patternOf(cells[0]) === patternOf(filledCells(rows[at - 1])[0]);
    if (mayBeTop && !isOnlyLine && !endsSeries && readsAsHeading(row, rows[at + 1])) count = at + 1;
  });
  return rows.slice(0, count);
}

function isMostlyData(rows: readonly Row[], column: number): boolean {
  const cells = filledCells(rows.map((row) => row[column] ?? ""));
  return cells.filter(isData).length * 2 > cells.length;
}

function surveyTable(delimiter: Delimiter, rows: readonly Row[], hasEmails: boolean): FileSurvey {
  const firstWide = rows.findIndex(isWide);
  // Narrow rows count as titles only above a body of wide ones.
  const isSparse =
    rows.filter(isWide).length * 2 < rows.length - firstWide || firstWide > MOST_TOP_ROWS;
  const titles = isSparse ? 0 : firstWide;
  const headingAt = rows.slice(titles, MOST_TOP_ROWS + 1).findIndex((row, at) => {
    const below = rows.slice(titles + at + 1);
    const topsData =
      at === 0 &&
      row.some((cell, column) => cell !== "" && !isData(cell) && isMostlyData(below, column));
    return !row.some(hasEmail) && (topsData || readsAsHeading(row, below[0])) && !row.some(isData);
  });
  const topCount = titles + headingAt + 1;
  const heading = headingAt < 0 ? [] : rows[topCount - 1];
  const body = rows.slice(topCount);

  const columns = new Map<number, string>();
  for (let column = 0; column < MOST_COLUMNS; column++) {
    const example = body.find((row) => row[column])?.[column];
    if (example) columns.set(column, heading[column] || example);
  }
  const wordy = Array.from(columns.keys()).filter((column) => !isMostlyData(body, column));
  const named = wordy.filter((column) => isNameHeading(heading[column] ?? ""));
  const isSplitName =
    named.length > 1 &&
    body.every((row) => row.every((cell, at) => named.includes(at) || !cell || hasEmail(cell)));
  const isRagged = heading.length === 0 && body.some((row) => row.length !== body[0].length);
  const take = isSplitName ? "rows" : isRagged ? "cells" : (named[0] ?? wordy[0] ?? "cells");

  // A heading in words that are not known here can still be left out by hand.
  const top = rows.slice(0, Math.max(topCount, 1));
  return {
    delimiter,
    columns,
    top,
    hasEmails,
    suggestion: { take, dropsTop: topCount > 0, dropsEmails: wordy.length > 0 },
  };
}

/** What is ambiguous in a file, and the likeliest reading of it. */
export function surveyFile(text: string): FileSurvey {
  const hasEmails = hasEmail(text);
  const table = findTable(text);
  if (table) return surveyTable(table.delimiter, table.rows, hasEmails);

  const rows = sampleOf(text, null);
  const top = topOfList(rows);
  const hasNames = rows
    .slice(top.length)
    .flat()
    .some((cell) => withoutEmails(cell) !== "");
  const suggestion = { take: "cells", dropsTop: top.length > 0, dropsEmails: hasNames } as const;
  return { delimiter: null, columns: new Map(), top, hasEmails, suggestion };
}

export function needsQuestion({ delimiter, top, hasEmails }: FileSurvey): boolean {
  return delimiter !== null || top.length > 0 || hasEmails;
}
