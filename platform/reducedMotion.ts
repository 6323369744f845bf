import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Whether the user has asked the system for less motion. */
export const useReducedMotion = create<boolean>(() => false);

/** Call once, before the first screen. */
export async function watchReducedMotion(): Promise<void> {
  const set = (isReduced: boolean): void => useReducedMotion.setState(isReduced, true);
  AccessibilityInfo.addEventListener("reduceMotionChanged", set);
  set(await AccessibilityInfo.isReduceMotionEnabled().catch(() => false));
}
