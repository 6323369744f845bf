import { Audio } from "expo-av";

const FILES = {
  roll: require("@/assets/sounds/roll.wav"),
  tick: require("@/assets/sounds/tick.wav"),
  finish: require("@/assets/sounds/finish.wav"),
};

export type Effect = keyof typeof FILES;

const loaded = new Map<Effect, ReturnType<typeof Audio.Sound.createAsync>>();

/** Plays in the default audio mode, which obeys the silent switch. */
export async function playSound(effect: Effect): Promise<void> {
  try {
    const loading = loaded.get(effect) ?? Audio.Sound.createAsync(FILES[effect]);
    loaded.set(effect, loading);
    await (await loading).sound.replayAsync();
  } catch (error) {
    loaded.delete(effect);
    throw error;
  }
}
