import { lightnessOf, shadesOf } from "./color";
import { BLACK, flatten, textColorOn } from "./contrast";
import { nearestShade } from "./nearestShade";
import { PAIRS, type CheckedRole } from "./targets";
import { NEUTRALS, SCRIM, type Mode } from "./tokens";

/** Roles that carry no meaning, and so have no target. */
type Decoration = "hairline" | "trayWall" | "shadow" | "scrim";

export type Palette = Record<CheckedRole | Decoration, string> & { mode: Mode };

const WASH_OPACITY = 0.14;
const PRESS_OPACITY = 0.07;
const HAIRLINE_OPACITY = 0.14;
const PRESS_SHIFT = 0.09;
const SHADED_SHARE = 0.36;

function shifted(color: string, change: number): string {
  return shadesOf(color)(lightnessOf(color) + change);
}

/** A pressed fill moves away from its text, which gains contrast, unless it has nowhere to go. */
function pressedFill(fill: string, onFill: string): string {
  const away = onFill === BLACK ? PRESS_SHIFT : -PRESS_SHIFT;
  const lightness = lightnessOf(fill) + away;
  return shifted(fill, lightness >= 0 && lightness <= 1 ? away : -away);
}

function derivePalette(accent: string, mode: Mode): Palette {
  const { text, secondaryText, error, ...neutrals } = NEUTRALS[mode];
  const wash = flatten(accent, WASH_OPACITY, neutrals.card);
  const onFill = textColorOn(accent);
  const fixed = {
    ...neutrals,
    wash,
    pressed: flatten(text, PRESS_OPACITY, neutrals.card),
    washPressed: flatten(text, PRESS_OPACITY, wash),
    snackbar: text,
    fill: accent,
    onFill,
  };

  /** The shade of `wanted` that meets every target between `role` and the fixed colours. */
  const derive = (role: CheckedRole, wanted: string): string => {
    const demands = PAIRS.filter(
      (pair) => pair.foreground === role || pair.background === role,
    ).map(({ foreground, background, minimum }) => ({
      against: fixed[(foreground === role ? background : foreground) as keyof typeof fixed],
      minimum,
    }));
    return nearestShade(wanted, demands);
  };

  return {
    ...fixed,
    mode,
    text: derive("text", text),
    secondaryText: derive("secondaryText", secondaryText),
    error: derive("error", error),
    outline: derive("outline", flatten(secondaryText, 0.5, neutrals.card)),
    accentText: derive("accentText", accent),
    accentMark: derive("accentMark", accent),
    switchTrack: derive("switchTrack", accent),
    fillPressed: derive("fillPressed", pressedFill(accent, onFill)),
    fillShaded: derive("fillShaded", shifted(accent, -SHADED_SHARE * lightnessOf(accent))),
    snackbarText: derive("snackbarText", neutrals.ground),
    snackbarAction: derive("snackbarAction", accent),
    hairline: flatten(text, HAIRLINE_OPACITY, neutrals.card),
    shadow: BLACK,
    scrim: SCRIM,
  };
}

const palettes = new Map<string, Palette>();

/** Every colour of the app, for any accent. The fill is the accent as given; the rest is derived. */
export function paletteFor(accent: string, mode: Mode): Palette {
  const key = `${accent} ${mode}`;
  const palette = palettes.get(key) ?? derivePalette(accent, mode);
  palettes.set(key, palette);
  return palette;
}
