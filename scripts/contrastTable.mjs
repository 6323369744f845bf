// Writes the table in docs/contrast.md from the palette. With --check, fails if it is out of date.
import { readFileSync, writeFileSync } from "node:fs";

import { loadSource } from "./loadSource.mjs";

const { ACCENTS } = loadSource("theme/accents.ts");
const { contrastRatio, describeTextOn, formatRatio } = loadSource("theme/contrast.ts");
const { paletteFor } = loadSource("theme/palette.ts");
const { PAIRS } = loadSource("theme/targets.ts");

const PAGE = "docs/contrast.md";
const TABLE = /(?<=<!-- prettier-ignore-start -->\n)[^]*(?=<!-- prettier-ignore-end -->)/;

function weakest(palette, role) {
  const ratios = PAIRS.filter(({ foreground }) => foreground === role).map(({ background }) =>
    contrastRatio(palette[role], palette[background]),
  );
  return `\`${palette[role]}\` ${formatRatio(Math.min(...ratios))}`;
}

const rows = Object.entries(ACCENTS).map(([key, fill]) => [
  `${key} \`${fill}\``,
  describeTextOn(fill),
  ...["light", "dark"].flatMap((mode) =>
    ["accentText", "accentMark"].map((role) => weakest(paletteFor(fill, mode), role)),
  ),
]);
const heading = [
  "Accent",
  "On the fill",
  "Light: as text",
  "Light: as a mark",
  "Dark: as text",
  "Dark: as a mark",
];
const table = [heading, heading.map(() => "---"), ...rows]
  .map((cells) => `| ${cells.join(" | ")} |\n`)
  .join("");

const page = readFileSync(PAGE, "utf8");
if (!process.argv.includes("--check")) writeFileSync(PAGE, page.replace(TABLE, table));
else if (page.match(TABLE)[0] !== table)
  throw new Error(`${PAGE} is out of date. Run: npm run docs`);
