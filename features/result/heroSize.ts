import { TYPE } from "@/theme/tokens";

/** A heavy glyph's width as a share of the font size. Ideographs and emoji take a whole square. */
const NARROW_GLYPH = 0.68;
const FIRST_WIDE_CODE = 0x2600;
const MOST_LINES = 3;

function widthOf(text: string): number {
  return Array.from(text).reduce(
    (sum, glyph) => sum + (glyph.charCodeAt(0) >= FIRST_WIDE_CODE ? 1.1 : NARROW_GLYPH),
    0,
  );
}

/** The largest size at which a value fits `width` in a few lines, with no word or number broken. */
export function heroSize(value: string, width: number): number {
  const widest = Math.max(...value.split(" ").map(widthOf), widthOf(value) / MOST_LINES);
  return Math.max(Math.min(TYPE.hero.fontSize, width / widest), TYPE.heading.fontSize);
}
