/** Red, green and blue, each from 0 to 255. */
type Rgb = readonly [number, number, number];

export function toRgb(color: string): Rgb {
  if (!/^#[0-9a-f]{6}$/i.test(color)) throw new Error(`Not a #RRGGBB colour: ${color}`);
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function fromRgb([red, green, blue]: readonly number[]): string {
  const value = (Math.round(red) << 16) | (Math.round(green) << 8) | Math.round(blue);
  return `#${value.toString(16).padStart(6, "0").toUpperCase()}`;
}

/** HSL lightness, from 0 for black to 1 for white. */
export function lightnessOf(color: string): number {
  const rgb = toRgb(color);
  return (Math.max(...rgb) + Math.min(...rgb)) / 510;
}

/** Every shade of a colour, by lightness. They all keep its HSL hue and saturation. */
export function shadesOf(color: string): (lightness: number) => string {
  const rgb = toRgb(color);
  const own = lightnessOf(color);
  const room = (lightness: number): number => Math.min(lightness, 1 - lightness);
  return (wanted) => {
    const lightness = Math.max(0, Math.min(1, wanted));
    const spread = room(own) === 0 ? 0 : room(lightness) / room(own);
    return fromRgb(rgb.map((channel) => lightness * 255 + (channel - own * 255) * spread));
  };
}
