import { collectNames, type Reading } from "@/core/names/reader";
import { rowsOf } from "@/core/names/rows";

import { withoutEmails } from "./cellKinds";
import { filledCells, type FileSurvey, type ImportChoice } from "./fileSurvey";

function* chosenCells(
  text: string,
  { delimiter, top }: FileSurvey,
  choice: ImportChoice,
): Generator<string[]> {
  const { take, dropsTop, dropsEmails } = choice;
  let toDrop = dropsTop ? top.length : 0;
  // Exports that were joined end to end repeat their heading.
  const heading = dropsTop ? top.at(-1)?.join("\n") : undefined;
  for (const row of rowsOf(text, delimiter)) {
    if (toDrop > 0) {
      if (filledCells(row).length > 0) toDrop--;
      continue;
    }
    if (heading !== undefined && row.join("\n") === heading) continue;
    const picked = typeof take === "number" ? [row[take] ?? ""] : row;
    const cells = dropsEmails ? picked.map(withoutEmails) : picked;
    yield take === "rows" ? [filledCells(cells).join(" ")] : cells;
  }
}

export function namesInFile(text: string, survey: FileSurvey, choice: ImportChoice): Reading {
  return collectNames(chosenCells(text, survey, choice));
}
