import * as v from "valibot";

import { REVEAL_MODES } from "@/core/draw";

const THEME_CHOICES = ["light", "dark", "system"] as const;

export const settingsSchema = v.object({
  theme: v.picklist(THEME_CHOICES),
  /** A key of the theme's accents, which alone lists them. */
  accent: v.string(),
  revealMode: v.picklist(REVEAL_MODES),
  vibration: v.boolean(),
  sound: v.boolean(),
  shakeToRoll: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  accent: "yellow",
  revealMode: "oneByOne",
  vibration: true,
  sound: true,
  shakeToRoll: true,
};
