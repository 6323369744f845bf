import { hsl, wcagContrast } from "culori";
import * as fc from "fast-check";

import { ACCENTS } from "./accents";
import { lightnessOf, shadesOf } from "./color";
import { flatten } from "./contrast";
import { nearestShade } from "./nearestShade";
import { paletteFor } from "./palette";
import { PAIRS } from "./targets";

const MODES = ["light", "dark"];
const COMBINATIONS = Object.keys(ACCENTS).flatMap((key) => MODES.map((mode) => [key, mode]));

/** Measured with culori, so that a fault in the check cannot hide a fault in the palette. */
function failuresOf(palette, isOwnAccent) {
  const gradient = Array.from({ length: 65 }, (_, step) =>
    flatten(palette.fillShaded, step / 64, palette.fill),
  );
  return [
    ...PAIRS.filter(
      ({ foreground, background, minimum, onOwnAccents }) =>
        wcagContrast(palette[foreground], palette[background]) <
        ((isOwnAccent && onOwnAccents) || minimum),
    ),
    ...gradient.filter((color) => wcagContrast(palette.onFill, color) < 4.5),
  ];
}

test("there are 18 combinations", () => {
  expect(COMBINATIONS).toHaveLength(18);
});

describe.each(COMBINATIONS)("%s, %s", (key, mode) => {
  const palette = paletteFor(ACCENTS[key], mode);

  test("meets every target, at every point of its gradient too", () => {
    expect(failuresOf(palette, true)).toEqual([]);
  });

  test("keeps the accent as its fill, and its hue in every shade", () => {
    expect(palette.fill).toBe(ACCENTS[key]);
    expect(palette.fillPressed).not.toBe(palette.fill);
    for (const role of [
      "accentText",
      "accentMark",
      "switchTrack",
      "fillPressed",
      "fillShaded",
      "snackbarAction",
    ]) {
      expect(Math.abs(hsl(palette[role]).h - hsl(palette.fill).h)).toBeLessThan(2);
    }
  });
});

test("any accent at all meets every target", () => {
  const accent = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);
  const examples = ["#000000", "#FFFFFF", "#757575", "#767676", "#FFFF00", "#0000FF"].flatMap(
    (color) => MODES.map((mode) => [color, mode]),
  );
  fc.assert(
    fc.property(accent, fc.constantFrom(...MODES), (color, mode) => {
      expect(failuresOf(paletteFor(color, mode), false)).toEqual([]);
    }),
    { seed: 2027, numRuns: 600, examples },
  );
});

test("a shade moves no further than it must", () => {
  const onPaper = [{ against: "#F5EFE3", minimum: 4.5 }];
  const shade = nearestShade(ACCENTS.yellow, onPaper);
  const oneStepBack = shadesOf(ACCENTS.yellow)(lightnessOf(shade) + 1.5 / 255);
  expect(wcagContrast(shade, "#F5EFE3")).toBeGreaterThanOrEqual(4.5);
  expect(wcagContrast(oneStepBack, "#F5EFE3")).toBeLessThan(4.5);
  expect(nearestShade(ACCENTS.blue, onPaper)).toBe(ACCENTS.blue);
});

test("targets that no shade can meet are an error", () => {
  expect(() => nearestShade(ACCENTS.red, [{ against: "#777777", minimum: 7 }])).toThrow("No shade");
});
