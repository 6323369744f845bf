// Synthesises the three effects in assets/sounds/.
import { mkdirSync, writeFileSync } from "node:fs";

const RATE = 22_050;

/** Each strike is [start in seconds, pitch in hertz, seconds to fade, loudness]. */
const clack = (start, pitch, loudness) =>
  [1, 1.73, 2.91].map((overtone) => [start, pitch * overtone, 0.009, loudness / 3]);

const EFFECTS = {
  tick: [[0, 880, 0.025, 0.4]],
  finish: [523, 659, 784, 1047].map((pitch, note) => [note * 0.07, pitch, 0.11, 0.24]),
  roll: [0.53, 0.58, 0.66, 0.88, 0.95, 1.1, 1.2, 1.33, 1.41, 1.52, 1.58].flatMap((start, bounce) =>
    clack(start, 900 + ((bounce * 370) % 700), 0.8 * 0.84 ** bounce),
  ),
};

function samplesOf(strikes) {
  const seconds = Math.max(...strikes.map(([start, , fade]) => start + 6 * fade));
  return Int16Array.from({ length: Math.ceil(seconds * RATE) }, (_, index) => {
    const level = strikes.reduce((sum, [start, pitch, fade, loudness]) => {
      const time = index / RATE - start;
      return time < 0
        ? sum
        : sum + loudness * Math.exp(-time / fade) * Math.sin(2 * Math.PI * pitch * time);
    }, 0);
    return level * 32_767;
  });
}

/** Mono, 16-bit PCM. */
function wavOf(samples) {
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from("RIFF"),
    words(36 + samples.byteLength),
    Buffer.from("WAVEfmt "),
    words(16, 1 | (1 << 16), RATE, 2 * RATE, 2 | (16 << 16)),
    Buffer.from("data"),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}

mkdirSync("assets/sounds", { recursive: true });
for (const [name, strikes] of Object.entries(EFFECTS))
  writeFileSync(`assets/sounds/${name}.wav`, wavOf(samplesOf(strikes)));
