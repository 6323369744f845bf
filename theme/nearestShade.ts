import { lightnessOf, shadesOf } from "./color";
import { ratioOfLuminances, relativeLuminance } from "./contrast";

type Demand = { against: string; minimum: number };

const STEPS = 255;

/** The shade of `color` closest to it in lightness that meets every demand: itself, if it does. */
export function nearestShade(color: string, demands: readonly Demand[]): string {
  const others = demands.map(({ against, minimum }) => [relativeLuminance(against), minimum]);
  const passes = (shade: string): boolean => {
    const luminance = relativeLuminance(shade);
    return others.every(([other, minimum]) => ratioOfLuminances(luminance, other) >= minimum);
  };
  if (passes(color)) return color;

  const shadeAt = shadesOf(color);
  const own = lightnessOf(color);
  for (let step = 1; step <= STEPS; step++) {
    const shade = [shadeAt(own - step / STEPS), shadeAt(own + step / STEPS)].find(passes);
    if (shade) return shade;
  }
  throw new Error(`No shade of ${color} meets its contrast targets`);
}
