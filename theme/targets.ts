/** What text and marks are drawn on, at rest and while pressed. */
const SURFACES = ["ground", "bar", "card", "wash", "pressed", "washPressed"] as const;

const TEXT = 4.5;
const MARK = 3;

/**
 * Every foreground, the backgrounds it may be drawn on, and the least ratio between them.
 * The palette derives its shades from this list, and the tests check the palette against it.
 */
const TARGETS = [
  { foreground: "text", backgrounds: [...SURFACES, "tray"], minimum: TEXT },
  { foreground: "secondaryText", backgrounds: [...SURFACES, "tray"], minimum: TEXT },
  { foreground: "error", backgrounds: SURFACES, minimum: TEXT },
  { foreground: "accentText", backgrounds: SURFACES, minimum: TEXT },
  // Any colour at all reaches the minimum. The app's own accents are held to more.
  { foreground: "onFill", backgrounds: ["fill"], minimum: TEXT, onOwnAccents: 7 },
  // The share card's gradient and the dice's faces run between `fill` and `fillShaded`.
  { foreground: "onFill", backgrounds: ["fillPressed", "fillShaded"], minimum: TEXT },
  { foreground: "snackbarText", backgrounds: ["snackbar"], minimum: TEXT },
  { foreground: "snackbarAction", backgrounds: ["snackbar"], minimum: TEXT },
  { foreground: "outline", backgrounds: [...SURFACES, "switchThumb"], minimum: MARK },
  { foreground: "switchTrack", backgrounds: [...SURFACES, "switchThumb"], minimum: MARK },
  // Selection borders, the focus ring, and the edge of every filled button, swatch, card and die.
  { foreground: "accentMark", backgrounds: [...SURFACES, "tray"], minimum: MARK },
] as const;

type Target = (typeof TARGETS)[number];

export type CheckedRole = Target["foreground"] | Target["backgrounds"][number];

type Pair = {
  foreground: CheckedRole;
  background: CheckedRole;
  minimum: number;
  onOwnAccents?: number;
};

export const PAIRS: readonly Pair[] = TARGETS.flatMap(({ backgrounds, ...target }) =>
  backgrounds.map((background) => ({ ...target, background })),
);
