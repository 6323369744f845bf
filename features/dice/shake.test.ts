import { createShakeDetector } from "./shake";

const wave = (hertz, size, seconds, phase) =>
  size * Math.sin(2 * Math.PI * hertz * seconds + phase);

/** Each trace gives x, y and z in g at a time in seconds. Gravity is along z. */
const shaking = (hertz, from, to) => (time, phase) =>
  time >= from && time < to
    ? [wave(hertz, 2.8, time, phase), wave(hertz, 1, time, phase + 1.5), 1]
    : [0, 0, 1];
const walking = (time, phase) => [
  wave(1, 0.2, time, phase),
  wave(2, 0.25, time, phase),
  1 + wave(2, 0.6, time, phase),
];
const putDown = (time, phase) =>
  time < 2 ? [0, 0, 1] : [0, 0, 1 + wave(30, 4, time, phase) * Math.exp(-(time - 2) / 0.05)];
const bumps = (time) => [0, 0, time % 1.5 < 0.05 ? 3 : 1];

function rolls(trace, rate, phase) {
  const isShake = createShakeDetector();
  const times = Array.from({ length: 10 * rate }, (_, at) => at / rate);
  return times.filter((time) => {
    const [x, y, z] = trace(time, phase);
    return isShake({ x, y, z, at: time * 1000 });
  }).length;
}

describe.each([5, 60])("at %i samples a second", (rate) => {
  const twoShakes = (time, phase) =>
    (time < 5 ? shaking(4, 1, 2.5) : shaking(3.5, 6, 7.5))(time, phase);

  test.each([
    ["a slow shake", shaking(3, 1, 2.5), 1],
    ["a fast shake", shaking(6, 1, 2.5), 1],
    ["a long shake", shaking(4, 1, 9), 1],
    ["two shakes", twoShakes, 2],
    ["lying still", () => [0, 0, 1], 0],
    ["walking", walking, 0],
    ["putting the phone down", putDown, 0],
    ["knocks on the table", bumps, 0],
  ])("%s", (_, trace, expected) => {
    expect([0, 0.7, 1.4, 2.1, 2.8].map((phase) => rolls(trace, rate, phase))).toEqual(
      Array(5).fill(expected),
    );
  });
});
